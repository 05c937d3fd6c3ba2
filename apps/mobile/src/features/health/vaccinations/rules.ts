import type { Vaccination } from '../../../database';
import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  countMonthsBetween,
  normalizeSearchText,
} from '../../../text';

/** Home and the Health tab list what is due up to this many days ahead. */
const DUE_SOON_DAY_COUNT = 7;

/** A week leaves time for the reminder, and Home still lists the vaccination. */
const DEFAULT_DUE_DAY_COUNT = DUE_SOON_DAY_COUNT;
const MAX_YOUNG_AGE_MONTHS = 12;
/** A dose that does not repeat stands in for an open one that is due within this time. */
const SINGLE_DOSE_COVER_MONTHS = 12;

type Vaccine = Pick<Vaccination, 'templateId' | 'vaccine'>;
type Repetition = Pick<Vaccination, 'boosterAfterDays' | 'repeatIntervalMonths'>;

export type VaccinationStatus = 'due' | 'overdue' | 'done';

export function getVaccinationStatus(
  { dueDate, doneDate }: { dueDate: CalendarDate; doneDate?: CalendarDate | null },
  today: CalendarDate,
): VaccinationStatus {
  if (doneDate) return 'done';
  return today > dueDate ? 'overdue' : 'due';
}

export function getDuePeriod(
  dueDate: CalendarDate,
  today: CalendarDate,
): 'overdue' | 'soon' | 'later' {
  if (getVaccinationStatus({ dueDate }, today) === 'overdue') return 'overdue';
  return dueDate <= addCalendarDays(today, DUE_SOON_DAY_COUNT) ? 'soon' : 'later';
}

/** Counts from the day the dose was given. Returns null for a vaccination that does not repeat. */
export function getNextDueDate(
  repetition: Repetition,
  doneDate: CalendarDate,
): CalendarDate | null {
  const { boosterAfterDays, repeatIntervalMonths } = repetition;
  if (boosterAfterDays !== null) return addCalendarDays(doneDate, boosterAfterDays);
  return repeatIntervalMonths === null ? null : addCalendarMonths(doneDate, repeatIntervalMonths);
}

/** A template's name differs between languages, so two templates are compared by id. */
export function isSameVaccine(first: Vaccine, second: Vaccine): boolean {
  if (first.templateId && second.templateId) return first.templateId === second.templateId;
  return normalizeSearchText(first.vaccine) === normalizeSearchText(second.vaccine);
}

/**
 * Fits a new dose among an animal's `doses` of that vaccine, which are ordered by due date.
 *
 * A planned dose replaces an open one on the same day. A given dose replaces the earliest open one
 * and continues its schedule, unless it is past history that a later dose has already followed.
 */
export function mergeWithDoses(
  newDose: Pick<Vaccination, 'dueDate'> & Partial<Repetition & Pick<Vaccination, 'doneDate'>>,
  doses: readonly Vaccination[],
): { replacedId?: string; repetition: Repetition } {
  const { doneDate, boosterAfterDays = null, repeatIntervalMonths = null } = newDose;
  const openDoses = doses.filter((dose) => dose.doneDate === null);
  if (!doneDate) {
    const replacedId = openDoses.find(({ dueDate }) => dueDate === newDose.dueDate)?.id;
    return { replacedId, repetition: { boosterAfterDays, repeatIntervalMonths } };
  }

  const [openDose] = openDoses;
  const monthCount = repeatIntervalMonths ?? openDose?.repeatIntervalMonths ?? null;
  const coveredUntil = addCalendarMonths(doneDate, monthCount ?? SINGLE_DOSE_COVER_MONTHS);
  const isHistory =
    doses.some((dose) => dose.doneDate !== null && dose.doneDate > doneDate) ||
    (openDose !== undefined && openDose.dueDate > coveredUntil);
  return isHistory
    ? { repetition: { boosterAfterDays: null, repeatIntervalMonths: null } }
    : {
        replacedId: openDose?.id,
        repetition: {
          boosterAfterDays: boosterAfterDays ?? openDose?.boosterAfterDays ?? null,
          repeatIntervalMonths: monthCount,
        },
      };
}

/** Returns a week from today, or the later day on which the animal reaches the first-dose age. */
export function suggestDueDate(
  today: CalendarDate,
  firstDoseAgeDays: number | null = null,
  birthDate: CalendarDate | null = null,
): CalendarDate {
  const defaultDate = addCalendarDays(today, DEFAULT_DUE_DAY_COUNT);
  if (birthDate === null || firstDoseAgeDays === null) return defaultDate;
  const firstDoseDate = addCalendarDays(birthDate, firstDoseAgeDays);
  return firstDoseDate > defaultDate ? firstDoseDate : defaultDate;
}

/** An animal in its first year has probably not had the vaccine, so it needs the booster. */
export function isYoung(birthDate: CalendarDate | null, today: CalendarDate): boolean {
  return birthDate !== null && countMonthsBetween(birthDate, today) < MAX_YOUNG_AGE_MONTHS;
}
