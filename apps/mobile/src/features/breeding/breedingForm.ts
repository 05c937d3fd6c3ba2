import { z } from 'zod';

import { ANIMAL_LIMITS, type Breeding, breedings } from '../../database';
import { fieldSchemas, i18n } from '../../i18n';
import type { NewRow } from '../../sync';
import type { CalendarDate } from '../../text';
import { type Animal, getExactBirthDate } from '../farm';
import { CHECK_RESULTS, getBreedingState, getCheckFields, getExpectedBirthDate } from './rules';

export const METHODS = breedings.method.enumValues;
export const EDITABLE_STATUSES = ['unchecked', ...CHECK_RESULTS] as const;

export interface BreedingValues extends Pick<Breeding, 'sireId' | 'expectedBirthOn'> {
  method: Breeding['method'] | null;
  bredOn: CalendarDate | null;
  sireName: string;
  status: (typeof EDITABLE_STATUSES)[number] | 'birth';
  statusDate: CalendarDate | null;
}

export type BreedingDraft = Omit<NewRow<'breeding'>, 'animalId'>;

/** The values of `breeding`, or those of a new one. */
export function getBreedingValues(
  breeding: Breeding | undefined,
  today: CalendarDate,
): BreedingValues {
  const state = breeding && getBreedingState(breeding);
  return {
    method: breeding?.method ?? 'mating',
    bredOn: breeding?.bredOn ?? today,
    sireId: breeding?.sireId ?? null,
    sireName: breeding?.sireName ?? '',
    expectedBirthOn: breeding?.expectedBirthOn ?? null,
    status: state?.status ?? 'unchecked',
    statusDate: state?.date ?? today,
  };
}

export function createBreedingSchema(
  animal: Animal,
  today: CalendarDate,
): z.ZodType<BreedingDraft, BreedingValues> {
  return z
    .object({
      method: fieldSchemas.choice(METHODS),
      bredOn: fieldSchemas.date({ min: getExactBirthDate(animal), max: today }),
      sireId: z.string().nullable(),
      sireName: fieldSchemas.optionalText(ANIMAL_LIMITS.sireNameLength),
      expectedBirthOn: fieldSchemas.optionalDate(),
      status: z.enum([...EDITABLE_STATUSES, 'birth']),
      statusDate: fieldSchemas.date({ max: today }),
    })
    .transform(({ expectedBirthOn, ...values }) => ({
      ...values,
      expectedBirthOn: getExpectedBirthDate(animal.species, values.bredOn) ?? expectedBirthOn,
    }))
    .refine(({ bredOn, expectedBirthOn }) => !expectedBirthOn || expectedBirthOn > bredOn, {
      path: ['expectedBirthOn'],
      error: () => i18n.t('breeding:form.birthBeforeBreeding'),
    })
    .refine(({ bredOn, status, statusDate }) => status === 'unchecked' || bredOn <= statusDate, {
      path: ['bredOn'],
      error: () => i18n.t('breeding:form.breedingAfterResult'),
    })
    .transform(({ sireId, sireName, status, statusDate, ...fields }) => ({
      ...fields,
      ...(fields.method === 'mating' && sireId
        ? { sireId, sireName: null }
        : { sireId: null, sireName }),
      // A birth is recorded with its young, so this form leaves it alone.
      ...(status !== 'birth' && getCheckFields(status, statusDate)),
    }));
}
