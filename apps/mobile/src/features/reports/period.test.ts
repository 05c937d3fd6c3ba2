import { getPresetPeriod, splitPeriod } from './period';

test.each([
  ['last12Months', '2026-04-01', '2027-03-15'],
  ['thisMonth', '2027-03-01', '2027-03-15'],
  ['thisYear', '2027-01-01', '2027-03-15'],
  ['lastYear', '2026-01-01', '2026-12-31'],
])('%s runs from %s to %s', (preset, startDate, endDate) => {
  expect(getPresetPeriod(preset, '2027-03-15')).toEqual({ startDate, endDate });
});

test('splits a period into calendar months with partial ends', () => {
  expect(splitPeriod({ startDate: '2024-01-31', endDate: '2024-03-10' })).toEqual([
    { startDate: '2024-01-31', endDate: '2024-01-31' },
    { startDate: '2024-02-01', endDate: '2024-02-29' },
    { startDate: '2024-03-01', endDate: '2024-03-10' },
  ]);
});

test('splits one month into days', () => {
  expect(splitPeriod({ startDate: '2026-03-01', endDate: '2026-03-31' })).toHaveLength(31);
});

test('splits more than two years into years', () => {
  expect(splitPeriod({ startDate: '2023-06-01', endDate: '2026-03-31' })).toHaveLength(4);
});
