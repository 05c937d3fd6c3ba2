import type { Dosage } from '@yaylov/api-client';
import { calculateDose } from '@yaylov/common/dose';

import type { Animal, Species } from '../../farm';

/** How one species is treated. */
export interface Regimen {
  /** Holds one dose figure, not a range. */
  dosage: Dosage;
  courseDayCount: number;
}

export type Regimens = Partial<Record<Species, Regimen>>;

export type SkipReason =
  | 'flock'
  | 'unlistedSpecies'
  | 'perQuarter'
  | 'weightRequired'
  | 'belowMinWeight'
  | 'aboveMaxWeight';

export interface PlannedDose {
  animal: Animal;
  regimen: Regimen;
  doseMl: number;
}

export interface SkippedAnimal {
  animal: Animal;
  reason: SkipReason;
}

interface DosePlan {
  doses: PlannedDose[];
  skippedAnimals: SkippedAnimal[];
}

/** The limits of the label's figure: ml per kg, or else ml per head. */
export function getRateLimits(dosage: Dosage): { min: number; max: number } {
  const min = dosage.dosePerKgMl ?? dosage.doseMl ?? 0;
  return { min, max: dosage.dosePerKgMlUpper ?? dosage.doseMlUpper ?? min };
}

/** Replaces the label's range with `rate`, in the unit of `getRateLimits`. */
export function applyRate(dosage: Dosage, rate: number): Dosage {
  return dosage.dosePerKgMl === null
    ? { ...dosage, doseMl: rate, doseMlUpper: null }
    : { ...dosage, dosePerKgMl: rate, dosePerKgMlUpper: null };
}

function planDose(animal: Animal, regimen: Regimen | undefined): PlannedDose | SkippedAnimal {
  if (!regimen) return { animal, reason: 'unlistedSpecies' };
  if (animal.isFlock) return { animal, reason: 'flock' };
  // The number of affected udder quarters differs from animal to animal.
  if (regimen.dosage.doseBasis === 'per_quarter') return { animal, reason: 'perQuarter' };
  const result = calculateDose(regimen.dosage, animal.weightKg);
  return result.status === 'calculated'
    ? { animal, regimen, doseMl: result.doseMl }
    : { animal, reason: result.status };
}

/** Gives each animal either a dose from its own weight or the reason why it gets none. */
export function planDoses(animals: readonly Animal[], regimens: Regimens): DosePlan {
  const entries = animals.map((animal) => planDose(animal, regimens[animal.species]));
  return {
    doses: entries.filter((entry) => 'doseMl' in entry),
    skippedAnimals: entries.filter((entry) => 'reason' in entry),
  };
}
