import type { Animal, Breeding } from '../../database';
import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  countDaysBetween,
} from '../../text';

type Species = Animal['species'];

/** Planning values; docs/herd.md gives their ranges. */
const GESTATION_DAY_COUNTS: Partial<Record<Species, number>> = {
  cattle: 283,
  sheep: 150,
  goat: 150,
  horse: 340,
};
/** Keeps breeding off the screens of the young. It is not advice on when to breed. */
const MIN_BREEDING_AGE_MONTHS = 6;
const RUMINANT_TAGGING_DAY_COUNT = 14;
const HORSE_TAGGING_MONTH_COUNT = 4;

export function canBreed(
  animal: Pick<Animal, 'species' | 'sex' | 'isFlock' | 'status' | 'birthDate'>,
  today: CalendarDate,
): boolean {
  const { species, sex, isFlock, status, birthDate } = animal;
  const isYoung =
    birthDate !== null && addCalendarMonths(birthDate, MIN_BREEDING_AGE_MONTHS) > today;
  return status === 'active' && sex === 'female' && species !== 'poultry' && !isFlock && !isYoung;
}

/** Returns null for a species without a known gestation. */
export function getExpectedBirthDate(species: Species, bredOn: CalendarDate): CalendarDate | null {
  const dayCount = GESTATION_DAY_COUNTS[species];
  return dayCount === undefined ? null : addCalendarDays(bredOn, dayCount);
}

/** From 0 on the day of breeding to 1 on the expected day of birth. */
export function getGestationProgress(
  { bredOn, expectedBirthOn }: Pick<Breeding, 'bredOn' | 'expectedBirthOn'>,
  today: CalendarDate,
): number | null {
  if (expectedBirthOn === null) return null;
  const totalDayCount = Math.max(1, countDaysBetween(bredOn, expectedBirthOn));
  return Math.min(1, countDaysBetween(bredOn, today) / totalDayCount);
}

/** The last day for tagging under law ЎРҚ-1079, or null for a species with no known deadline. */
export function getTaggingDeadline(species: Species, birthDate: CalendarDate): CalendarDate | null {
  if (species === 'horse') return addCalendarMonths(birthDate, HORSE_TAGGING_MONTH_COUNT);
  const isRuminant = species === 'cattle' || species === 'sheep' || species === 'goat';
  return isRuminant ? addCalendarDays(birthDate, RUMINANT_TAGGING_DAY_COUNT) : null;
}

export const CHECK_RESULTS = ['confirmed', 'not_pregnant', 'loss'] as const;

export type CheckResult = (typeof CHECK_RESULTS)[number];

type Progress = Pick<Breeding, 'confirmedOn' | 'outcome' | 'endedOn'>;

/** The state of a breeding without regard to later ones, and the date on which it was reached. */
export function getBreedingState({ confirmedOn, outcome, endedOn }: Progress): {
  status: CheckResult | 'birth' | 'unchecked';
  date: CalendarDate | null;
} {
  if (outcome) return { status: outcome, date: endedOn };
  return { status: confirmedOn ? 'confirmed' : 'unchecked', date: confirmedOn };
}

/** The fields that record a check. A negative result keeps the date of an earlier positive one. */
export function getCheckFields(
  result: CheckResult | 'unchecked',
  date: CalendarDate | null,
): Partial<Progress> {
  if (result === 'not_pregnant' || result === 'loss') return { outcome: result, endedOn: date };
  return { confirmedOn: result === 'confirmed' ? date : null, outcome: null, endedOn: null };
}
