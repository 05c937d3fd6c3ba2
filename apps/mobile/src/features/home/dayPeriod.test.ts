import { getDayPeriod } from './dayPeriod';

test.each([
  [3, 'evening'],
  [4, 'morning'],
  [11, 'day'],
  [18, 'evening'],
])('hour %d is in the %s', (hour, expected) => {
  expect(getDayPeriod(new Date(2027, 0, 11, hour))).toBe(expected);
});
