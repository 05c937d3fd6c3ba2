import { addCalendarDays, type CalendarDate } from '../../text';

/** How long a product of a treated animal is unfit for use. */
export interface WithdrawalPeriod {
  status: 'period' | 'prohibited' | 'unknown';
  /** Set only when `status` is `period`. May be 0 or fractional: 60 hours is 2.5. */
  days?: number | null;
}

export interface Course {
  /** The day of the first dose. */
  date: CalendarDate;
  /** Days from the first dose to the last, both included. */
  courseDayCount: number;
}

/**
 * A withdrawal key is the last restricted day, or one of these two sentinel dates. Keys sort by
 * strictness, so the strictest of several treatments is their maximum, also in SQL.
 */
export const UNKNOWN_WITHDRAWAL_KEY = '9999-12-30';
export const PROHIBITED_WITHDRAWAL_KEY = '9999-12-31';

export function getLastDoseDate({ date, courseDayCount }: Course): CalendarDate {
  return addCalendarDays(date, courseDayCount - 1);
}

/** Returns the last restricted day, or null when `days` is 0. A part of a day counts as a day. */
export function getWithdrawalEndDate(course: Course, days: number): CalendarDate | null {
  return days > 0 ? addCalendarDays(getLastDoseDate(course), Math.ceil(days)) : null;
}

/** Returns null when `period` restricts nothing. */
export function getWithdrawalKey(course: Course, period: WithdrawalPeriod | null): string | null {
  if (period === null) return null;
  if (period.status === 'prohibited') return PROHIBITED_WITHDRAWAL_KEY;
  if (period.status === 'unknown' || period.days == null) return UNKNOWN_WITHDRAWAL_KEY;
  return getWithdrawalEndDate(course, period.days);
}
