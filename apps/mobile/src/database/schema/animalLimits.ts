/** The server enforces the same limits, so a row beyond them would never sync. */
export const ANIMAL_LIMITS = {
  tagLength: 40,
  nameLength: 60,
  breedLength: 60,
  notesLength: 2000,
  groupNameLength: 60,
  minWeightKg: 0.1,
  maxWeightKg: 2000,
  maxAgeYears: 50,
  disposalCauseLength: 200,
  sireNameLength: 60,
  maxHeadCountChange: 1_000_000,
  maxYieldQuantity: 1_000_000,
} as const;

export const WEIGHT_RANGE_KG = { min: ANIMAL_LIMITS.minWeightKg, max: ANIMAL_LIMITS.maxWeightKg };
