import { getWeightQuality } from './weightQuality';

test.each([
  ['2026-11-12', false, 'measured'],
  ['2026-11-11', false, 'old'],
  ['2027-01-05', true, 'estimated'],
  [null, false, 'undated'],
])('rates a weight of %s (estimated: %s) as %s', (weighedOn, isWeightEstimated, expected) => {
  expect(getWeightQuality({ weighedOn, isWeightEstimated }, '2027-01-11')).toBe(expected);
});
