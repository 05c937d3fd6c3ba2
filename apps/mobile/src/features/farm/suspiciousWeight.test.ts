import { isSuspiciousWeight } from './suspiciousWeight';

const buildWeight = (weighedOn, weightKg) => ({ weighedOn, weightKg });

test.each([
  [buildWeight('2027-01-11', 42), true],
  [buildWeight('2027-01-11', 435), false],
  [buildWeight('2025-01-11', 42), false],
])('after 420 kg on 5 January, %j is suspicious: %s', (weight, expected) => {
  expect(isSuspiciousWeight(buildWeight('2027-01-05', 420), weight)).toBe(expected);
});
