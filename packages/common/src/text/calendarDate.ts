import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';

/** A day as `YYYY-MM-DD`, with no time zone. String order equals date order. */
export type CalendarDate = string;

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
/** Noon exists on every day, also where daylight saving skips midnight. */
const NOON_HOUR = 12;

function splitCalendarDate(date: CalendarDate): [year: number, monthIndex: number, day: number] {
  return [Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10))];
}

export function isCalendarDate(text: string): boolean {
  return CALENDAR_DATE_PATTERN.test(text) && isExists(...splitCalendarDate(text));
}

/** Returns the day that `instant` falls on in the phone's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns noon of `date` in the phone's time zone. */
export function toLocalDate(date: CalendarDate): Date {
  return new Date(...splitCalendarDate(date), NOON_HOUR);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** Clamps to the last day of a shorter month: 31 January plus one month is 28 February. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalDate(date), monthCount));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(to), toLocalDate(from));
}

/** Counts complete months. Negative when `to` is before `from`. */
export function countMonthsBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInMonths(toLocalDate(to), toLocalDate(from));
}
