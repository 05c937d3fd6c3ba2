import { buildDosage, buildMedication } from '../testing/referenceFactories';
import {
  calculateDose,
  calculateFlockWaterDose,
  getCourseDayCount,
  getDosagesForSpecies,
  roundDoseMl,
  splitAcrossSites,
} from './calculateDose';

describe('calculateDose', () => {
  test.each([
    [250, 0.02, 5],
    [420, 0.1, 42],
    [57.5, 0.02, 1.2],
    [35, 0.03, 1.1],
    [2, 0.02, 0.04],
    [0.1, 0.01, 0.001],
  ])('%s kg at %s ml/kg gives %s ml', (weightKg, dosePerKgMl, expectedMl) => {
    expect(calculateDose(buildDosage({ dosePerKgMl }), weightKg)).toEqual({
      status: 'calculated',
      doseMl: expectedMl,
      doseMlUpper: null,
      isCapped: false,
    });
  });

  test('gives both ends of a range', () => {
    const dosage = buildDosage({ dosePerKgMl: 0.03, dosePerKgMlUpper: 0.08 });

    expect(calculateDose(dosage, 420)).toMatchObject({ doseMl: 12.6, doseMlUpper: 33.6 });
  });

  test.each(['per_head', 'per_quarter'])('needs no weight for a %s dose', (doseBasis) => {
    const dosage = buildDosage({ doseBasis, dosePerKgMl: null, doseMl: 2, doseMlUpper: 5 });

    expect(calculateDose(dosage, null)).toMatchObject({ doseMl: 2, doseMlUpper: 5 });
  });

  test.each([null, 0, -5, NaN])('computes no per-kg dose for the weight %s', (weightKg) => {
    expect(calculateDose(buildDosage(), weightKg)).toEqual({ status: 'weightRequired' });
  });

  test('caps the dose at the maximum per animal', () => {
    const dosage = buildDosage({ dosePerKgMlUpper: 0.04, maxMlPerAnimal: 10 });

    expect(calculateDose(dosage, 600)).toMatchObject({
      doseMl: 10,
      doseMlUpper: null,
      isCapped: true,
    });
  });

  test.each([
    [{ minWeightKg: 91 }, 90, { status: 'belowMinWeight', limitKg: 91 }],
    [{ maxWeightKg: 80 }, 81, { status: 'aboveMaxWeight', limitKg: 80 }],
  ])('computes no dose outside the weight limit %o', (limits, weightKg, expected) => {
    expect(calculateDose(buildDosage(limits), weightKg)).toEqual(expected);
  });
});

describe('roundDoseMl', () => {
  test.each([
    [0.25, 0.25],
    [0.45, 0.45],
    [0.46, 0.5],
    [0.125, 0.13],
    [0.0449, 0.045],
    [0.095, 0.1],
  ])('rounds %s ml to %s ml', (exactMl, expectedMl) => {
    expect(roundDoseMl(exactMl)).toBe(expectedMl);
  });

  test('never changes a dose by more than 10%', () => {
    const exactVolumesMl = Array.from({ length: 20_000 }, (_, index) => (index + 1) / 10_000);

    const errors = exactVolumesMl.map((exactMl) => Math.abs(roundDoseMl(exactMl) / exactMl - 1));

    expect(Math.max(...errors)).toBeLessThanOrEqual(0.1 + 1e-9);
  });
});

test('has no dosage for a species that the medication does not list', () => {
  expect(getDosagesForSpecies(buildMedication(), 'goat')).toEqual([]);
});

test("rounds a flock's daily water dose once, not head by head", () => {
  const dosage = buildDosage({ doseBasis: 'drinking_water', dosePerKgMl: 0.28 });

  expect(calculateFlockWaterDose(dosage, 2, 100).doseMl).toBe(56);
});

test.each([
  [42, 10, { siteCount: 5, mlPerSite: 8.4 }],
  [20, 10, { siteCount: 2, mlPerSite: 10 }],
  [10, 10, null],
  [42, null, null],
])('splits %s ml with a site limit of %s ml', (doseMl, maxMlPerSite, expected) => {
  expect(splitAcrossSites(buildDosage({ maxMlPerSite }), doseMl)).toEqual(expected);
});

test.each([
  [{}, 1],
  [{ maxTreatmentDays: 5, intervalHours: 24 }, 5],
  [{ maxDoseCount: 2, intervalHours: 48 }, 3],
  [{ maxDoseCount: 2, intervalHours: 168 }, 8],
  [{ maxDoseCount: 3, intervalHours: 12 }, 2],
])('counts the course %o as %s days', (fields, expectedDayCount) => {
  expect(getCourseDayCount(buildDosage(fields))).toBe(expectedDayCount);
});
