import { buildDosage } from '@yaylov/common/testing';

import { applyRate, planDoses } from './planDoses';

const buildAnimal = (fields) => ({ species: 'cattle', weightKg: 250, isFlock: false, ...fields });
const buildRegimen = (fields) => ({ dosage: buildDosage(fields), courseDayCount: 1 });
const getVolumes = (plan) => plan.doses.map(({ doseMl }) => doseMl);

test('doses each animal from its own weight', () => {
  const animals = [buildAnimal({ weightKg: 250 }), buildAnimal({ weightKg: 420 })];

  expect(getVolumes(planDoses(animals, { cattle: buildRegimen() }))).toEqual([5, 8.4]);
});

test('uses the dosage of each species', () => {
  const animals = [buildAnimal(), buildAnimal({ species: 'sheep', weightKg: 50 })];
  const regimens = { cattle: buildRegimen(), sheep: buildRegimen({ dosePerKgMl: 0.2 }) };

  expect(getVolumes(planDoses(animals, regimens))).toEqual([5, 10]);
});

test('needs no weight for a fixed dose', () => {
  const cattle = buildRegimen({ doseBasis: 'per_head', dosePerKgMl: null, doseMl: 2 });

  expect(getVolumes(planDoses([buildAnimal({ weightKg: null })], { cattle }))).toEqual([2]);
});

test("doses at the rate chosen within the label's range", () => {
  const dosage = applyRate(buildDosage({ dosePerKgMl: 0.03, dosePerKgMlUpper: 0.08 }), 0.05);

  expect(getVolumes(planDoses([buildAnimal()], { cattle: { dosage } }))).toEqual([12.5]);
});

test.each([
  ['weightRequired', { weightKg: null }, {}],
  ['unlistedSpecies', { species: 'horse' }, {}],
  ['flock', { isFlock: true }, {}],
  ['belowMinWeight', {}, { minWeightKg: 300 }],
  ['aboveMaxWeight', {}, { maxWeightKg: 100 }],
  ['perQuarter', {}, { doseBasis: 'per_quarter', dosePerKgMl: null, doseMl: 10 }],
])('gives no dose for the reason %s', (reason, animalFields, dosageFields) => {
  const animal = buildAnimal(animalFields);

  expect(planDoses([animal], { cattle: buildRegimen(dosageFields) })).toEqual({
    doses: [],
    skippedAnimals: [{ animal, reason }],
  });
});
