import { isFarAbove, splitAmount } from './amounts';

test.each([
  [5_100_000, '5 millions, 100 thousands'],
  [1_000_000_050, '1 billions, 50 ones'],
  [1_000_000_000_000, '1000 billions'],
])('splits %i into %s', (amountUzs, expectedText) => {
  const parts = splitAmount(amountUzs).map(({ count, scale }) => `${count} ${scale}`);

  expect(parts.join(', ')).toBe(expectedText);
});

test('a bid is far above the price from one and a half times the minimum', () => {
  expect([7_500_000, 7_500_001].map((amountUzs) => isFarAbove(amountUzs, 5_000_000))).toEqual([
    false,
    true,
  ]);
});
