import { z } from 'zod';

import { ANIMAL_LIMITS, WEIGHT_RANGE_KG } from '../../../database';
import { fieldSchemas, i18n } from '../../../i18n';
import {
  addCalendarMonths,
  type CalendarDate,
  countMonthsBetween,
  toInputText,
} from '../../../text';
import { type Animal, SEXES, SPECIES, type Species } from '../types';

const MAX_AGE_MONTHS = ANIMAL_LIMITS.maxAgeYears * 12;

export interface AnimalFormValues {
  tag: string;
  name: string;
  species: Species | null;
  sex: Animal['sex'] | null;
  breed: string;
  /** `birthDate` counts in the exact mode; `ageYears` and `ageMonths` in the approximate one. */
  birthMode: 'exact' | 'approximate';
  birthDate: CalendarDate | null;
  ageYears: string;
  ageMonths: string;
  weightKg: string;
  groupId: string | null;
  motherId: string | null;
  fatherId: string | null;
  photoId: string | null;
  acquiredOn: CalendarDate | null;
  notes: string;
}

/** The animal's fields as the form saves them. */
export type AnimalDraft = Pick<
  Animal,
  | 'tag'
  | 'name'
  | 'species'
  | 'sex'
  | 'breed'
  | 'birthDate'
  | 'isBirthDateApproximate'
  | 'weightKg'
  | 'groupId'
  | 'motherId'
  | 'fatherId'
  | 'photoId'
  | 'acquiredOn'
  | 'notes'
>;

export const EMPTY_FORM_VALUES: AnimalFormValues = {
  tag: '',
  name: '',
  species: null,
  sex: null,
  breed: '',
  birthMode: 'exact',
  birthDate: null,
  ageYears: '',
  ageMonths: '',
  weightKg: '',
  groupId: null,
  motherId: null,
  fatherId: null,
  photoId: null,
  acquiredOn: null,
  notes: '',
};

export function getEarliestBirthDate(today: CalendarDate): CalendarDate {
  return addCalendarMonths(today, -MAX_AGE_MONTHS);
}

/** A flock is known by its name, and any other animal by its tag. */
export function createAnimalSchema(
  today: CalendarDate,
  isFlock: boolean,
): z.ZodType<AnimalDraft, AnimalFormValues> {
  const { text, optionalText, choice, optionalDate, optionalDecimal, optionalInteger } =
    fieldSchemas;
  return z
    .object({
      tag: (isFlock ? optionalText : text)(ANIMAL_LIMITS.tagLength),
      name: (isFlock ? text : optionalText)(ANIMAL_LIMITS.nameLength),
      species: choice(SPECIES),
      sex: choice(SEXES),
      breed: optionalText(ANIMAL_LIMITS.breedLength),
      birthMode: z.enum(['exact', 'approximate']),
      birthDate: optionalDate({ max: today }),
      ageYears: optionalDecimal({ min: 0, max: ANIMAL_LIMITS.maxAgeYears }),
      ageMonths: optionalInteger({ min: 0, max: 60 }),
      weightKg: optionalDecimal(WEIGHT_RANGE_KG),
      groupId: z.string().nullable(),
      motherId: z.string().nullable(),
      fatherId: z.string().nullable(),
      photoId: z.string().nullable(),
      acquiredOn: optionalDate({ max: today }),
      notes: optionalText(ANIMAL_LIMITS.notesLength),
    })
    .refine(
      ({ birthMode, birthDate, acquiredOn }) =>
        birthMode !== 'exact' || !birthDate || !acquiredOn || birthDate <= acquiredOn,
      {
        path: ['acquiredOn'],
        error: () => i18n.t('farm:form.acquiredBeforeBirth'),
      },
    )
    .transform(({ birthMode, birthDate, ageYears, ageMonths, ...fields }) => {
      if (birthMode === 'exact') return { ...fields, birthDate, isBirthDateApproximate: false };
      const hasAge = ageYears !== null || ageMonths !== null;
      const monthCount = Math.round((ageYears ?? 0) * 12) + (ageMonths ?? 0);
      return {
        ...fields,
        birthDate: hasAge ? addCalendarMonths(today, -monthCount) : null,
        isBirthDateApproximate: hasAge,
      };
    });
}

function getBirthValues(
  { birthDate, isBirthDateApproximate }: Animal,
  today: CalendarDate,
): Partial<AnimalFormValues> {
  if (!isBirthDateApproximate || birthDate === null) return { birthDate };
  const monthCount = countMonthsBetween(birthDate, today);
  return {
    birthMode: 'approximate',
    ageYears: String(Math.floor(monthCount / 12)),
    ageMonths: String(monthCount % 12),
  };
}

export function toFormValues(animal: Animal, today: CalendarDate): AnimalFormValues {
  const { species, sex, groupId, motherId, fatherId, photoId, acquiredOn } = animal;
  return {
    ...EMPTY_FORM_VALUES,
    ...getBirthValues(animal, today),
    species,
    sex,
    groupId,
    motherId,
    fatherId,
    photoId,
    acquiredOn,
    tag: animal.tag ?? '',
    name: animal.name ?? '',
    breed: animal.breed ?? '',
    weightKg: toInputText(animal.weightKg),
    notes: animal.notes ?? '',
  };
}

const BIRTH_INPUTS = ['birthDate', 'ageYears', 'ageMonths'] as const;

/** Keeps the fields whose inputs the user edited, so that a value synced meanwhile is not overwritten. */
export function pickEditedFields(
  draft: AnimalDraft,
  initialValues: AnimalFormValues,
  values: AnimalFormValues,
): Partial<AnimalDraft> {
  const isEdited = (name: keyof AnimalFormValues) => values[name] !== initialValues[name];
  const { birthDate, isBirthDateApproximate, ...otherFields } = draft;
  const editedEntries = Object.entries(otherFields).filter(([name]) =>
    isEdited(name as keyof typeof otherFields),
  );
  // Looking at the other birth mode and leaving it blank does not erase the birth date.
  const isBirthEdited = isEdited('birthMode') ? birthDate !== null : BIRTH_INPUTS.some(isEdited);
  return {
    ...Object.fromEntries(editedEntries),
    ...(isBirthEdited && { birthDate, isBirthDateApproximate }),
  };
}
