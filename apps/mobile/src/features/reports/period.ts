import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  countDaysBetween,
} from '../../text';

/** Both dates are included. */
export interface Period {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const PERIOD_PRESETS = ['last12Months', 'thisMonth', 'thisYear', 'lastYear'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];
export type IntervalUnit = 'day' | 'month' | 'year';

const MAX_DAILY_DAY_COUNT = 31;
const MAX_MONTHLY_DAY_COUNT = 731;

const getMonthStart = (date: CalendarDate) => `${date.slice(0, 7)}-01`;
const getYearStart = (date: CalendarDate) => `${date.slice(0, 4)}-01-01`;

const NEXT_INTERVAL_STARTS: Record<IntervalUnit, (date: CalendarDate) => CalendarDate> = {
  day: (date) => addCalendarDays(date, 1),
  month: (date) => addCalendarMonths(getMonthStart(date), 1),
  year: (date) => addCalendarMonths(getYearStart(date), 12),
};

export function getPresetPeriod(preset: PeriodPreset, today: CalendarDate): Period {
  const lastYearEnd = addCalendarDays(getYearStart(today), -1);
  return {
    last12Months: { startDate: addCalendarMonths(getMonthStart(today), -11), endDate: today },
    thisMonth: { startDate: getMonthStart(today), endDate: today },
    thisYear: { startDate: getYearStart(today), endDate: today },
    lastYear: { startDate: getYearStart(lastYearEnd), endDate: lastYearEnd },
  }[preset];
}

export function getIntervalUnit({ startDate, endDate }: Period): IntervalUnit {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount <= MAX_DAILY_DAY_COUNT) return 'day';
  return dayCount <= MAX_MONTHLY_DAY_COUNT ? 'month' : 'year';
}

/** Splits `period` into calendar days, months or years. The first and the last may be partial. */
export function splitPeriod(period: Period): Period[] {
  const getNextStart = NEXT_INTERVAL_STARTS[getIntervalUnit(period)];
  const intervals: Period[] = [];
  for (
    let startDate = period.startDate;
    startDate <= period.endDate;
    startDate = getNextStart(startDate)
  ) {
    const endDate = addCalendarDays(getNextStart(startDate), -1);
    intervals.push({ startDate, endDate: endDate < period.endDate ? endDate : period.endDate });
  }
  return intervals;
}
