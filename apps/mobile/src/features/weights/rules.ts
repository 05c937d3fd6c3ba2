import { type CalendarDate, countDaysBetween, roundHalfUp } from '../../text';
import type { Species } from '../farm';

/** Metric forms of girth² × length / 300 (330 for horses) in inches and pounds; see docs/herd.md. */
const TAPE_DIVISORS: Partial<Record<Species, number>> = {
  cattle: 10838,
  sheep: 10838,
  goat: 10838,
  horse: 11922,
};
const TREND_DAY_COUNT = 100;

interface Weight {
  weightKg: number;
  weighedOn: CalendarDate;
}

export interface WeightChange {
  changeKg: number;
  dayCount: number;
  dailyGainG: number;
}

export function canEstimateWeight(species: Species): boolean {
  return species in TAPE_DIVISORS;
}

/** Returns whole kilograms, or null for a species without a formula. */
export function estimateWeightKg(
  species: Species,
  girthCm: number,
  lengthCm: number,
): number | null {
  const divisor = TAPE_DIVISORS[species];
  return divisor === undefined ? null : roundHalfUp((girthCm ** 2 * lengthCm) / divisor, 0);
}

/** Keeps the last entry of each day, which corrects the earlier ones. `weights` are oldest first. */
export function getDailyWeights<Entry extends Weight>(weights: readonly Entry[]): Entry[] {
  return [...new Map(weights.map((weight) => [weight.weighedOn, weight])).values()];
}

/** Returns null unless both weights exist and `later` is of a later day. */
export function getWeightChange(earlier?: Weight, later?: Weight): WeightChange | null {
  if (!earlier || !later || earlier.weighedOn >= later.weighedOn) return null;
  const changeKg = roundHalfUp(later.weightKg - earlier.weightKg, 3);
  const dayCount = countDaysBetween(earlier.weighedOn, later.weighedOn);
  return { changeKg, dayCount, dailyGainG: roundHalfUp((changeKg * 1000) / dayCount, 0) };
}

/** The change over about the last three months, or else since the previous weighing. */
export function getRecentChange(dailyWeights: readonly Weight[]): WeightChange | null {
  const latest = dailyWeights.at(-1);
  if (!latest) return null;
  const earlierWeights = dailyWeights.slice(0, -1);
  const baseline = earlierWeights.find(
    ({ weighedOn }) => countDaysBetween(weighedOn, latest.weighedOn) <= TREND_DAY_COUNT,
  );
  return getWeightChange(baseline ?? earlierWeights.at(-1), latest);
}
