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
  repetition: Pick<Vaccination, 'boosterAfterDays' | 'repeatIntervalMonths'>,
  doneDate: CalendarDate,
): CalendarDate | null {
  const { boosterAfterDays, repeatIntervalMonths } = repetition;
  if (boosterAfterDays !== null) return addCalendarDays(doneDate, boosterAfterDays);
  return repeatIntervalMonths === null ? null : addCalendarMonths(doneDate, repeatIntervalMonths);
}

/** Equal for two vaccinations with the same vaccine, in whichever language each was entered. */
export function getVaccineKey({
  templateId,
  vaccine,
}: Pick<Vaccination, 'templateId' | 'vaccine'>): string {
  return templateId ?? normalizeSearchText(vaccine);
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
