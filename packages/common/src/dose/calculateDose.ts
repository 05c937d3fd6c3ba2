import type { Dosage, Medication, Species } from '@yaylov/api-client';

import { roundHalfUp } from '../text/numbers';

const DOSE_FRACTION_DIGITS = 1;
const SMALL_DOSE_SIGNIFICANT_DIGITS = 2;
const MAX_ROUNDING_ERROR = 0.1;
/** Ratios are rounded to this many digits, so binary floating-point error never crosses a limit. */
const RATIO_FRACTION_DIGITS = 9;
const HOURS_PER_DAY = 24;

/** The volume for one head, for one udder quarter, or for one head's daily drinking water. */
export interface Dose {
  doseMl: number;
  /** The upper end of the label's range; null when the label gives one figure. */
  doseMlUpper: number | null;
  /** True when `maxMlPerAnimal` lowered either end. */
  isCapped: boolean;
}

export type DoseResult =
  | ({ status: 'calculated' } & Dose)
  | { status: 'weightRequired' }
  | { status: 'belowMinWeight' | 'aboveMaxWeight'; limitKg: number };

export interface InjectionSplit {
  siteCount: number;
  mlPerSite: number;
}

/** Empty for a species that the medication does not list, so no dose can be computed for it. */
export function getDosagesForSpecies(
  medication: Pick<Medication, 'dosages'>,
  species: Species | undefined,
): Dosage[] {
  return medication.dosages.filter((dosage) => dosage.species === species);
}

export function listSpecies(medication: Pick<Medication, 'dosages'>): Species[] {
  return [...new Set(medication.dosages.map((dosage) => dosage.species))];
}

export function isSpeciesListed(
  medication: Pick<Medication, 'dosages'>,
  species: Species,
): boolean {
  return getDosagesForSpecies(medication, species).length > 0;
}

export function isWeightRequired(dosage: Dosage): boolean {
  return dosage.dosePerKgMl !== null || dosage.minWeightKg !== null || dosage.maxWeightKg !== null;
}

/** Rounds half-up to 0.1 ml, or to two significant digits where 0.1 ml is off by more than 10%. */
export function roundDoseMl(exactMl: number): number {
  const roundedMl = roundHalfUp(exactMl, DOSE_FRACTION_DIGITS);
  const roundingError = roundHalfUp(Math.abs(roundedMl - exactMl) / exactMl, RATIO_FRACTION_DIGITS);
  if (roundingError <= MAX_ROUNDING_ERROR) return roundedMl;
  const leadingDigitExponent = Math.floor(Math.log10(exactMl));
  return roundHalfUp(exactMl, SMALL_DOSE_SIGNIFICANT_DIGITS - 1 - leadingDigitExponent);
}

/** Returns the label's dose, then its upper end when the label gives a range. */
function getExactVolumesMl(dosage: Dosage, weightKg: number): number[] {
  const volumesPerKg = [dosage.dosePerKgMl, dosage.dosePerKgMlUpper].filter((ml) => ml !== null);
  const fixedVolumes = [dosage.doseMl, dosage.doseMlUpper].filter((ml) => ml !== null);
  return volumesPerKg.length > 0 ? volumesPerKg.map((ml) => ml * weightKg) : fixedVolumes;
}

function roundAndCap(exactVolumesMl: number[], maxMl: number): Dose {
  const volumesMl = exactVolumesMl.map(roundDoseMl);
  const doseMl = Math.min(...volumesMl, maxMl);
  const doseMlUpper = Math.min(Math.max(...volumesMl), maxMl);
  return {
    doseMl,
    doseMlUpper: doseMlUpper > doseMl ? doseMlUpper : null,
    isCapped: volumesMl.some((ml) => ml > maxMl),
  };
}

/** `weightKg` is the weight of one head, also in a flock. */
export function calculateDose(dosage: Dosage, weightKg: number | null): DoseResult {
  const knownWeightKg = weightKg ?? 0;
  if (isWeightRequired(dosage) && !(knownWeightKg > 0)) return { status: 'weightRequired' };
  if (dosage.minWeightKg !== null && knownWeightKg < dosage.minWeightKg) {
    return { status: 'belowMinWeight', limitKg: dosage.minWeightKg };
  }
  if (dosage.maxWeightKg !== null && knownWeightKg > dosage.maxWeightKg) {
    return { status: 'aboveMaxWeight', limitKg: dosage.maxWeightKg };
  }

  const exactVolumesMl = getExactVolumesMl(dosage, knownWeightKg);
  const dose = roundAndCap(exactVolumesMl, dosage.maxMlPerAnimal ?? Infinity);
  return { status: 'calculated', ...dose };
}

/** The total for one day's drinking water. It is rounded once, not head by head. */
export function calculateFlockWaterDose(dosage: Dosage, weightKg: number, headCount: number): Dose {
  const maxMl = (dosage.maxMlPerAnimal ?? Infinity) * headCount;
  return roundAndCap(getExactVolumesMl(dosage, weightKg * headCount), maxMl);
}

/** Returns null when `doseMl` fits one site or the label gives no limit. */
export function splitAcrossSites(dosage: Dosage, doseMl: number): InjectionSplit | null {
  if (dosage.maxMlPerSite === null) return null;
  const siteCount = Math.ceil(roundHalfUp(doseMl / dosage.maxMlPerSite, RATIO_FRACTION_DIGITS));
  return siteCount > 1 ? { siteCount, mlPerSite: roundDoseMl(doseMl / siteCount) } : null;
}

/**
 * Returns the length of the label's longest course in days, counting the first and the last dose,
 * so a withdrawal period counted from it never ends early.
 */
export function getCourseDayCount(dosage: Dosage): number {
  const hoursToLastDose = ((dosage.maxDoseCount ?? 1) - 1) * (dosage.intervalHours ?? 0);
  return Math.max(dosage.maxTreatmentDays ?? 1, Math.ceil(hoursToLastDose / HOURS_PER_DAY) + 1);
}
