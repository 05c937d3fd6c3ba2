import { getNextDueDate, getVaccinationStatus } from './rules';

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
