import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

/** Returns the first moment after `now` at which the clock shows the time of day of `time`. */
export function getNextOccurrence(time: Date, now: Date): Date {
  const clockTime = { hours: time.getHours(), minutes: time.getMinutes() };
  const today = set(now, { ...clockTime, seconds: 0, milliseconds: 0 });
  return today > now ? today : addDays(today, 1);
}
