export type DayPeriod = 'morning' | 'day' | 'evening';

/** Farm work starts before dawn, so the morning begins at 04:00. */
export function getDayPeriod(now: Date): DayPeriod {
  const hour = now.getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 11 ? 'morning' : 'day';
}
