import { estimateWeightKg, getDailyWeights, getRecentChange, getWeightChange } from './rules';

const buildWeight = (weighedOn, weightKg) => ({ weighedOn, weightKg });

test('the tape estimate matches the published example of 35 in by 30 in, 122.5 lb', () => {
  expect(estimateWeightKg('sheep', 35 * 2.54, 30 * 2.54)).toBe(Math.round(122.5 * 0.45359237));
});

test('a horse has its own divisor', () => {
  expect(estimateWeightKg('horse', 175, 160)).toBe(411);
});

test('poultry has no tape estimate', () => {
  expect(estimateWeightKg('poultry', 30, 30)).toBeNull();
});

test('the daily gain is the change over the days between two weights', () => {
  const change = getWeightChange(buildWeight('2027-01-01', 400), buildWeight('2027-01-11', 407.5));

  expect(change).toEqual({ changeKg: 7.5, dayCount: 10, dailyGainG: 750 });
});

test('two weights of one day have no daily gain', () => {
  expect(getWeightChange(buildWeight('2027-01-01', 40), buildWeight('2027-01-01', 41))).toBeNull();
});

test('only the last entry of a day is charted', () => {
  const weights = [buildWeight('2027-01-01', 42), buildWeight('2027-01-01', 420)];

  expect(getDailyWeights(weights)).toEqual([weights[1]]);
});

test('the recent change ignores weights older than about three months', () => {
  const weights = [
    buildWeight('2026-01-05', 300),
    buildWeight('2026-10-06', 402),
    buildWeight('2026-12-01', 412),
    buildWeight('2027-01-05', 420),
  ];

  expect(getRecentChange(weights)).toMatchObject({ changeKg: 18, dayCount: 91 });
});
