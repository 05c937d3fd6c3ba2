import { calculateDailyCostUzs, calculateNutrition, calculateTotals } from './totals';

const hay = { feed: 'Hay', feedId: 'hay', kgPerDay: 6, mealsPerDay: 2 };
const scraps = { feed: 'Scraps', kgPerDay: 2, mealsPerDay: 1 };
const compositions = new Map([
  ['hay', { dryMatterPercent: 90, crudeProteinPercent: 20, energyMjPerKg: 10 }],
]);

test('6 kg and 2 kg for 4 animals are 8 a day, 56 a week and 32 for the group', () => {
  expect(calculateTotals([hay, scraps], 4)).toEqual({
    dailyKg: 8,
    weeklyKg: 56,
    groupDailyKg: 32,
    groupWeeklyKg: 224,
  });
});

test('a sum of decimals has no binary representation error', () => {
  expect(calculateTotals([{ kgPerDay: 0.1 }, { kgPerDay: 0.2 }], 1).dailyKg).toBe(0.3);
});

test('protein and energy are shares of the dry matter', () => {
  const { dryMatterKg, proteinKg, energyMj } = calculateNutrition([hay], compositions);

  expect(dryMatterKg?.value).toBeCloseTo(5.4);
  expect(proteinKg?.value).toBeCloseTo(1.08);
  expect(energyMj?.value).toBeCloseTo(54);
});

test('a feed of unknown composition marks the nutrition as incomplete', () => {
  expect(calculateNutrition([hay, scraps], compositions).dryMatterKg?.isComplete).toBe(false);
});

test('a plan of typed feeds has no nutrition', () => {
  expect(calculateNutrition([scraps], compositions).dryMatterKg).toBeNull();
});

test('the cost covers the feeds that have a price', () => {
  const cost = calculateDailyCostUzs([{ ...hay, pricePerKgUzs: 2500 }, scraps]);

  expect(cost).toEqual({ value: 15_000, isComplete: false });
});
