import type { Dosage, Species } from '@yaylov/api-client';
import { calculateDose, type Dose } from '@yaylov/common/dose';

/** Round figures that make a misplaced decimal point easy to see. They never reach a phone. */
const TYPICAL_WEIGHTS_KG: Record<Species, number> = {
  cattle: 400,
  sheep: 50,
  goat: 40,
  horse: 450,
  poultry: 2,
  other: 50,
};

/** The species' typical weight, moved inside the dosage's weight limits. */
export function getTypicalWeightKg({ species, minWeightKg, maxWeightKg }: Dosage): number {
  return Math.min(Math.max(TYPICAL_WEIGHTS_KG[species], minWeightKg ?? 0), maxWeightKg ?? Infinity);
}

/** Returns what a phone shows for `weightKg`, or null when it would show no dose. */
export function findDose(dosage: Dosage, weightKg: number): Dose | null {
  const result = calculateDose(dosage, weightKg);
  return result.status === 'calculated' ? result : null;
}
