import type { DailyYield } from '../../database';
import { addCalendarDays, type CalendarDate } from '../../text';

export type YieldProduct = DailyYield['product'];

/** One product of one animal or group. */
export type YieldSource = Pick<DailyYield, 'targetType' | 'targetId' | 'product'>;

export interface DayTotal {
  date: CalendarDate;
  quantity: number;
}

/** Returns the `dayCount` days up to `today`, oldest first. A day without an entry has null. */
export function listRecentDays(
  entries: readonly DayTotal[],
  today: CalendarDate,
  dayCount: number,
): { date: CalendarDate; quantity: number | null }[] {
  const quantities = new Map(entries.map(({ date, quantity }) => [date, quantity]));
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addCalendarDays(today, index + 1 - dayCount);
    return { date, quantity: quantities.get(date) ?? null };
  });
}

/** The average covers recorded days only, so a forgotten day does not lower it. */
export function summarizeDays(days: readonly { quantity: number | null }[]): {
  total: number;
  average: number;
} {
  const quantities = days.flatMap(({ quantity }) => quantity ?? []);
  const total = quantities.reduce((sum, quantity) => sum + quantity, 0);
  return { total, average: total / Math.max(1, quantities.length) };
}
