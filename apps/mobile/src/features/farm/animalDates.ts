import { type CalendarDate, countMonthsBetween } from '../../text';
import type { Animal } from './types';

type Birth = Pick<Animal, 'birthDate' | 'isBirthDateApproximate'>;

/** The earliest date of an event. An approximate birth date limits nothing. */
export function getExactBirthDate(animal: Birth): CalendarDate | null {
  return animal.isBirthDateApproximate ? null : animal.birthDate;
}

/** An animal of unknown age counts as old enough. */
export function hasReachedAge(
  animal: Pick<Animal, 'birthDate'>,
  monthCount: number,
  today: CalendarDate,
): boolean {
  return animal.birthDate === null || countMonthsBetween(animal.birthDate, today) >= monthCount;
}
