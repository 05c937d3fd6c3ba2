import { useClockValue } from '../../i18n';
import { useServerClock } from '../../session';

/** The server's time in Unix milliseconds. It re-renders the caller once a minute. */
export function useNow(): number {
  useClockValue((now) => now.getMinutes());
  return useServerClock().getTime();
}
