import { useTranslation } from 'react-i18next';

import { useFormat, useToday } from '../../i18n';
import { hasReachedAge } from './animalDates';
import type { Animal } from './types';

const SEPARATOR = ' · ';
const APPROXIMATION_SIGN = '≈';
const ADULT_AGE_MONTHS = 12;

export function joinDetails(details: readonly (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(SEPARATOR);
}

/** `0042 · Targʻil`, or whichever of the two the animal has. */
export function getAnimalTitle({
  tag,
  name,
}: {
  tag?: string | null;
  name?: string | null;
}): string {
  return joinDetails([tag, name]);
}

interface AnimalText {
  /** `Sigir`, `Buzoq` in its first year, or `Parrandalar · 120 bosh` for a flock. */
  getKind: (
    animal: Pick<Animal, 'species' | 'sex' | 'isFlock' | 'headCount' | 'birthDate'> & {
      disposedOn?: string | null;
    },
  ) => string;
  /** The age today, or on the day that the animal left the farm. */
  getAge: (
    animal: Pick<Animal, 'birthDate' | 'isBirthDateApproximate'> & { disposedOn?: string | null },
  ) => string | null;
  getWeight: (animal: Pick<Animal, 'weightKg' | 'isWeightEstimated'>) => string | null;
  getStatus: (animal: Animal) => string;
}

export function useAnimalText(): AnimalText {
  const { t } = useTranslation(['common', 'farm']);
  const format = useFormat();
  const today = useToday();
  const markApproximate = (text: string, isApproximate: boolean) =>
    isApproximate ? APPROXIMATION_SIGN + text : text;

  return {
    getKind({ species, sex, isFlock, headCount, birthDate, disposedOn }) {
      if (isFlock)
        return joinDetails([t(`speciesPlural.${species}`), t('counts.head', { count: headCount })]);
      const isYoung = !hasReachedAge({ birthDate }, ADULT_AGE_MONTHS, disposedOn ?? today);
      return isYoung && species !== 'poultry' && species !== 'other'
        ? t(`farm:youngKind.${species}.${sex}`)
        : t(`animalKind.${species}.${sex}`);
    },
    getAge({ birthDate, isBirthDateApproximate, disposedOn }) {
      if (birthDate === null) return null;
      if (birthDate === today && !isBirthDateApproximate) return t('farm:bornToday');
      return markApproximate(
        format.age(birthDate, disposedOn ?? undefined),
        isBirthDateApproximate,
      );
    },
    getWeight: ({ weightKg, isWeightEstimated }) =>
      weightKg === null
        ? null
        : markApproximate(format.quantity(weightKg, 'kg'), isWeightEstimated),
    getStatus: ({ status, disposalReason }) =>
      disposalReason ? t(`farm:disposalReason.${disposalReason}`) : t(`farm:status.${status}`),
  };
}

/** Returns a function that gives an animal's quiet line: `Sigir · 4 yosh · 420 kg`. */
export function useAnimalSummary(): (animal: Animal) => string {
  const { getKind, getAge, getWeight } = useAnimalText();
  return (animal) => joinDetails([getKind(animal), getAge(animal), getWeight(animal)]);
}
