import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services';
import { type CalendarDate, toCalendarDate } from '../text';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToTime(onChange: () => void) {
  const intervalId = setInterval(onChange, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Returns a value derived from the clock, and re-renders the caller when that value changes. */
export function useClockValue<Value extends string | number>(select: (now: Date) => Value): Value {
  const { clock } = useServices();
  const getValue = useCallback(() => select(new Date(clock.getTime())), [clock, select]);
  return useSyncExternalStore(subscribeToTime, getValue);
}

export function useToday(): CalendarDate {
  return useClockValue(toCalendarDate);
}
