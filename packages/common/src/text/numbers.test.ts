import { formatFixed, formatNumber, parseDecimal, parseMoney, roundHalfUp } from './numbers';

test.each([
  ['2,5', 2.5],
  ['2.5', 2.5],
  [' ,5 ', 0.5],
  ['420,', 420],
  ['5 100 000', 5_100_000],
  ['5\u00a0100\u202f000', 5_100_000],
])('parseDecimal reads %j', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', 'abc', '1,2,3', '1e3', '0x10', '2 5', '-'])('parseDecimal refuses %j', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test.each(['5100000', '5 100 000', '5.100.000', '5,100,000', '5 100 000,00'])(
  'parseMoney reads %j',
  (text) => {
    expect(parseMoney(text)).toBe(5_100_000);
  },
);

test.each(['', '1,5', '-100', '5 mln'])('parseMoney refuses %j', (text) => {
  expect(parseMoney(text)).toBeNull();
});

test.each([
  [1.005, 2, 1.01],
  [0.25, 1, 0.3],
  [0.03 * 115, 1, 3.5],
  [-2.5, 0, -3],
  [-0.01, 1, 0],
])('roundHalfUp rounds %d at %d digits to %d', (value, fractionDigits, expected) => {
  expect(roundHalfUp(value, fractionDigits)).toBe(expected);
});

test.each([
  [2.5, '2,5'],
  [100, '100'],
  [5_100_000, '5\u00a0100\u00a0000'],
])('formatNumber writes %d without trailing zeros', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test('formatFixed keeps a trailing zero', () => {
  expect(formatFixed(5, 1)).toBe('5,0');
});
