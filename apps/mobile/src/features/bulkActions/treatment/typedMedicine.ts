import type { Dosage } from '@yaylov/api-client';
import type { z } from 'zod';

import { ANIMAL_LIMITS } from '../../../database';
import { fieldSchemas, i18n } from '../../../i18n';
import type { CalendarDate } from '../../../text';
import { SPECIES, type Species } from '../../farm';
import {
  getWithdrawalValues,
  MAX_NAME_LENGTH,
  type Treatment,
  withdrawalSchema,
} from '../../health';
import type { Regimens } from './planDoses';

export const DOSE_BASES = ['per_kg', 'per_head'] as const;
const VOLUME_LIMITS_ML = { min: 0.001, max: 1000 };

/** A typed medicine has none of the limits that the reference knows. */
const NO_LIMITS = {
  routes: [],
  indicationUz: null,
  indicationRu: null,
  dosePerKgMlUpper: null,
  doseMlUpper: null,
  doseMgPerKg: null,
  doseMgPerKgUpper: null,
  intervalHours: null,
  maxTreatmentDays: null,
  maxDoseCount: null,
  maxMlPerSite: null,
  maxMlPerAnimal: null,
  minWeightKg: null,
  maxWeightKg: null,
} satisfies Partial<Dosage>;

const baseSchema = withdrawalSchema.extend({
  medicationName: fieldSchemas.text(MAX_NAME_LENGTH),
  species: fieldSchemas.choice(SPECIES),
  doseBasis: fieldSchemas.choice(DOSE_BASES),
  volumeMl: fieldSchemas.decimal(VOLUME_LIMITS_ML),
  /** The weight that `volumeMl` is for, as labels put it: 1 ml per 50 kg. */
  perWeightKg: fieldSchemas.optionalDecimal({ min: 1, max: ANIMAL_LIMITS.maxWeightKg }),
  date: fieldSchemas.date(),
  diagnosis: fieldSchemas.optionalText(MAX_NAME_LENGTH),
});

type TypedMedicineValues = z.input<typeof baseSchema>;

export interface TypedMedicine {
  treatment: Treatment;
  regimens: Regimens;
}

function toTypedMedicine(output: z.output<typeof baseSchema>): TypedMedicine {
  const { medicationName, date, diagnosis, volumeMl, perWeightKg, courseDayCount, ...fields } =
    output;
  const isPerKg = fields.doseBasis === 'per_kg' && perWeightKg !== null;
  const dosage: Dosage = {
    ...NO_LIMITS,
    ...fields,
    dosePerKgMl: isPerKg ? volumeMl / perWeightKg : null,
    doseMl: isPerKg ? null : volumeMl,
  };
  return {
    treatment: { medicationName, date, diagnosis },
    regimens: { [fields.species]: { dosage, courseDayCount } },
  };
}

export function createTypedMedicineSchema(
  today: CalendarDate,
): z.ZodType<TypedMedicine, TypedMedicineValues> {
  return baseSchema
    .extend({ date: fieldSchemas.date({ max: today }) })
    .refine(({ doseBasis, perWeightKg }) => doseBasis === 'per_head' || perWeightKg !== null, {
      path: ['perWeightKg'],
      error: () => i18n.t('validation.required'),
    })
    .transform(toTypedMedicine);
}

export function getTypedMedicineValues(
  species: Species | null,
  today: CalendarDate,
): TypedMedicineValues {
  return {
    ...getWithdrawalValues(),
    medicationName: '',
    species,
    doseBasis: 'per_kg',
    volumeMl: '',
    perWeightKg: '',
    date: today,
    diagnosis: '',
  };
}
