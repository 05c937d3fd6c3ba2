import { useSyncExternalStore } from 'react';

import { useServerClock } from '../../session';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Counts down to `deadline` on the server's clock. */
export function useRemainingSeconds(deadline: string): number {
  const clock = useServerClock();
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((Date.parse(deadline) - clock.getTime()) / 1000)),
  );
}
