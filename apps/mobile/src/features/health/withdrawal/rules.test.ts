import { getWithdrawalEndDate } from '../../../database';
import { getApplicableProducts, getStoredPeriods } from './rules';

const singleDose = { date: '2027-01-11', courseDayCount: 1 };

test('counts the period from the day of a single dose', () => {
  expect(getWithdrawalEndDate(singleDose, 7)).toBe('2027-01-18');
});

test("counts the period from the course's last dose", () => {
  expect(getWithdrawalEndDate({ ...singleDose, courseDayCount: 5 }, 7)).toBe('2027-01-22');
});

test('rounds a fractional period up to whole days', () => {
  expect(getWithdrawalEndDate(singleDose, 2.1)).toBe('2027-01-14');
});

test('gives no end date for a period of 0 days', () => {
  expect(getWithdrawalEndDate({ ...singleDose, courseDayCount: 5 }, 0)).toBeNull();
});

test.each([
  ['cattle', 'female', ['milk', 'meat']],
  ['cattle', 'unknown', ['milk', 'meat']],
  ['cattle', 'male', ['meat']],
  ['poultry', 'female', ['egg', 'meat']],
] as const)('lists the products of %s that is %s', (species, sex, expectedProducts) => {
  expect(getApplicableProducts({ species, sex })).toEqual(expectedProducts);
});

test('stores a missing period as unknown', () => {
  expect(getStoredPeriods({}, 'sheep').milkWithdrawal).toEqual({ status: 'unknown', days: null });
});

test('stores no period for a product that the species does not give', () => {
  const periods = getStoredPeriods({ eggWithdrawal: { status: 'prohibited' } }, 'sheep');

  expect(periods.eggWithdrawal).toBeNull();
});
