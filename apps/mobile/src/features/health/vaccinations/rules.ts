import type { Vaccination } from '../../../database';
import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  normalizeSearchText,
} from '../../../text';

/** Home and the Health tab list what is due up to this many days ahead. */
export const DUE_SOON_DAY_COUNT = 7;

export type VaccinationStatus = 'due' | 'overdue' | 'done';

export function getVaccinationStatus(
  { dueDate, doneDate }: { dueDate: CalendarDate; doneDate?: CalendarDate | null },
  today: CalendarDate,
): VaccinationStatus {
  if (doneDate) return 'done';
  return today > dueDate ? 'overdue' : 'due';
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
