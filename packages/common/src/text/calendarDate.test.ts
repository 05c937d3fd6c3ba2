import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  countMonthsBetween,
  isCalendarDate,
  toCalendarDate,
} from './calendarDate';

test.each([0, 23])('hour %d of a local day belongs to that day', (hour) => {
  expect(toCalendarDate(new Date(2027, 0, 1, hour, 30))).toBe('2027-01-01');
});

test.each(['2027-02-29', '2027-13-01', '11.01.2027', '2027-01-11T00:00:00Z'])(
  '%j is not a calendar date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

test('adds days across the end of a year', () => {
  expect(addCalendarDays('2026-12-30', 3)).toBe('2027-01-02');
});

test('adding a month stops at the last day of a shorter month', () => {
  expect(addCalendarMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('counts days to an earlier date as negative', () => {
  expect(countDaysBetween('2027-01-11', '2027-01-10')).toBe(-1);
});

test('counts only complete months', () => {
  expect(countMonthsBetween('2026-01-12', '2027-01-11')).toBe(11);
});
