import type { FeedItem } from '../../database';
import { roundHalfUp } from '../../text';

const DAYS_PER_WEEK = 7;
/** Feed is entered to the gram; later digits of a sum are binary representation error. */
export const KG_FRACTION_DIGITS = 3;

export interface FeedComposition {
  dryMatterPercent?: number | null;
  /** Of dry matter. */
  crudeProteinPercent?: number | null;
  /** Metabolisable energy per kg of dry matter. */
  energyMjPerKg?: number | null;
}

/** A sum over the items that have the figure. */
export interface PartialSum {
  value: number;
  /** False when an item lacks the figure, so that `value` is a lower bound. */
  isComplete: boolean;
}

export interface FeedingTotals {
  dailyKg: number;
  weeklyKg: number;
  groupDailyKg: number;
  groupWeeklyKg: number;
}

export interface Nutrition {
  dryMatterKg: PartialSum | null;
  proteinKg: PartialSum | null;
  energyMj: PartialSum | null;
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns null when no value is known. */
function sumKnownValues(values: (number | null)[]): PartialSum | null {
  const knownValues = values.filter((value) => value !== null);
  if (knownValues.length === 0) return null;
  return { value: sumValues(knownValues), isComplete: knownValues.length === values.length };
}

export function calculateTotals(
  items: Pick<FeedItem, 'kgPerDay'>[],
  headCount: number,
): FeedingTotals {
  const dailyKg = sumValues(items.map((item) => item.kgPerDay));
  const multiplyDailyKg = (factor: number) => roundHalfUp(dailyKg * factor, KG_FRACTION_DIGITS);
  return {
    dailyKg: multiplyDailyKg(1),
    weeklyKg: multiplyDailyKg(DAYS_PER_WEEK),
    groupDailyKg: multiplyDailyKg(headCount),
    groupWeeklyKg: multiplyDailyKg(headCount * DAYS_PER_WEEK),
  };
}

/** Per animal and day. */
export function calculateDailyCostUzs(items: FeedItem[]): PartialSum | null {
  return sumKnownValues(
    items.map(({ kgPerDay, pricePerKgUzs }) =>
      pricePerKgUzs == null ? null : kgPerDay * pricePerKgUzs,
    ),
  );
}

/** Per animal and day. `compositions` is keyed by feed id. */
export function calculateNutrition(
  items: FeedItem[],
  compositions: ReadonlyMap<string, FeedComposition>,
): Nutrition {
  const itemFigures = items.map(({ feedId, kgPerDay }) => {
    const { dryMatterPercent, crudeProteinPercent, energyMjPerKg } =
      compositions.get(feedId ?? '') ?? {};
    if (dryMatterPercent == null) return { dryMatterKg: null, proteinKg: null, energyMj: null };
    const dryMatterKg = (kgPerDay * dryMatterPercent) / 100;
    return {
      dryMatterKg,
      proteinKg: crudeProteinPercent == null ? null : (dryMatterKg * crudeProteinPercent) / 100,
      energyMj: energyMjPerKg == null ? null : dryMatterKg * energyMjPerKg,
    };
  });
  return {
    dryMatterKg: sumKnownValues(itemFigures.map((figures) => figures.dryMatterKg)),
    proteinKg: sumKnownValues(itemFigures.map((figures) => figures.proteinKg)),
    energyMj: sumKnownValues(itemFigures.map((figures) => figures.energyMj)),
  };
}

export function calculateBodyWeightPercent(dryMatterKg: number, weightKg: number): number {
  return (dryMatterKg / weightKg) * 100;
}

export function countHeads(members: readonly { headCount: number }[]): number {
  return sumValues(members.map(({ headCount }) => headCount));
}

/** Returns the mean weight of one head, or null when no member has a weight. */
export function calculateMeanWeightKg(
  members: readonly { weightKg: number | null; headCount: number }[],
): number | null {
  const weighedMembers = members.filter(({ weightKg }) => weightKg !== null);
  const totalKg = sumValues(weighedMembers.map((item) => (item.weightKg ?? 0) * item.headCount));
  return totalKg > 0 ? totalKg / countHeads(weighedMembers) : null;
}
