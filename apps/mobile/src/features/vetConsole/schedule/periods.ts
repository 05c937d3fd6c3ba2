import type { WeeklyPeriod } from '@yaylov/api-client';

/** ISO 8601: Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

export type Weekday = (typeof WEEKDAYS)[number];

/** The same hours on several weekdays, as the vet enters and reads them. Times are `HH:mm`. */
export interface WorkingHours {
  weekdays: Weekday[];
  startTime: string;
  endTime: string;
  slotMinutes: number;
}

function countMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function countSlots({ startTime, endTime, slotMinutes }: WorkingHours): number {
  return Math.max(0, Math.floor((countMinutes(endTime) - countMinutes(startTime)) / slotMinutes));
}

export function formatTimeRange({ startTime, endTime }: WorkingHours): string {
  return `${startTime}–${endTime}`;
}

/** Unique within a schedule. */
export function getHoursKey(hours: WorkingHours): string {
  return `${formatTimeRange(hours)}/${hours.slotMinutes}`;
}

/** Merges periods that differ only in their weekday. The result is ordered by start time. */
export function groupPeriods(periods: readonly WeeklyPeriod[]): WorkingHours[] {
  const hoursByKey = new Map<string, WorkingHours>();
  for (const { weekday, startTime, endTime, slotMinutes } of periods) {
    const times = { startTime: startTime.slice(0, 5), endTime: endTime.slice(0, 5) };
    const candidate: WorkingHours = { weekdays: [], ...times, slotMinutes };
    const hours = hoursByKey.get(getHoursKey(candidate)) ?? candidate;
    hours.weekdays.push(weekday as Weekday);
    hoursByKey.set(getHoursKey(hours), hours);
  }
  return [...hoursByKey.values()].sort(
    (first, second) => countMinutes(first.startTime) - countMinutes(second.startTime),
  );
}

export function expandHours(schedule: readonly WorkingHours[]): WeeklyPeriod[] {
  return schedule.flatMap(({ weekdays, ...times }) =>
    weekdays.map((weekday) => ({ weekday, ...times })),
  );
}

/** Returns the first entry of `schedule` that overlaps `hours`, and a weekday on which it does. */
export function findOverlap(
  hours: WorkingHours,
  schedule: readonly WorkingHours[],
): { other: WorkingHours; weekday: Weekday } | null {
  for (const other of schedule) {
    const weekday = other.weekdays.find((day) => hours.weekdays.includes(day));
    const hasCommonTime = hours.startTime < other.endTime && other.startTime < hours.endTime;
    if (weekday !== undefined && hasCommonTime) return { other, weekday };
  }
  return null;
}
