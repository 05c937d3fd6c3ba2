import { getDuePeriod, getNextDueDate, getVaccinationStatus, suggestDueDate } from './rules';

const TODAY = '2027-01-11';

test.each([
  ['2027-01-10', null, 'overdue'],
  ['2027-01-11', null, 'due'],
  ['2027-01-12', null, 'due'],
  ['2027-01-10', '2027-01-11', 'done'],
])('a vaccination due on %s and done on %s is %s', (dueDate, doneDate, expectedStatus) => {
  expect(getVaccinationStatus({ dueDate, doneDate }, TODAY)).toBe(expectedStatus);
});

test('the booster precedes the regular interval', () => {
  const repetition = { boosterAfterDays: 21, repeatIntervalMonths: 6 };

  expect(getNextDueDate(repetition, TODAY)).toBe('2027-02-01');
});

test('an interval that ends in a shorter month takes its last day', () => {
  const repetition = { boosterAfterDays: null, repeatIntervalMonths: 6 };

  expect(getNextDueDate(repetition, '2026-08-31')).toBe('2027-02-28');
});

test('a vaccination without repetition has no next date', () => {
  expect(getNextDueDate({ boosterAfterDays: null, repeatIntervalMonths: null }, TODAY)).toBeNull();
});

test.each([
  ['2027-01-10', 'overdue'],
  ['2027-01-18', 'soon'],
  ['2027-01-19', 'later'],
])('a vaccination due on %s is listed as %s', (dueDate, expectedPeriod) => {
  expect(getDuePeriod(dueDate, TODAY)).toBe(expectedPeriod);
});

test('suggests the day on which a newborn reaches the first-dose age', () => {
  expect(suggestDueDate(TODAY, 90, '2027-01-01')).toBe('2027-04-01');
});

test('suggests a week from today for an adult', () => {
  expect(suggestDueDate(TODAY, 90, '2022-01-01')).toBe('2027-01-18');
});
