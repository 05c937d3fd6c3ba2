import { z } from 'zod';

import { HEALTH_RECORD_TYPES, type HealthRecord } from '../../../database';
import { fieldSchemas, i18n } from '../../../i18n';
import { type CalendarDate, toInputText } from '../../../text';
import type { Species } from '../../farm';
import { getStoredPeriods } from '../withdrawal/rules';
import { getWithdrawalValues, withdrawalSchema } from './withdrawalSchema';

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 2000;
const DOSE_LIMITS_ML = { min: 0.001, max: 100_000 };

const medicineSchema = withdrawalSchema.extend({
  medicationId: z.string().nullable(),
  medicationName: fieldSchemas.optionalText(MAX_NAME_LENGTH),
  doseMl: fieldSchemas.optionalDecimal(DOSE_LIMITS_ML),
});

const baseSchema = medicineSchema.extend({
  type: fieldSchemas.choice(HEALTH_RECORD_TYPES),
  date: fieldSchemas.date(),
  diagnosis: fieldSchemas.optionalText(MAX_NAME_LENGTH),
  vetName: fieldSchemas.optionalText(MAX_NAME_LENGTH),
  notes: fieldSchemas.optionalText(MAX_NOTES_LENGTH),
});

export type RecordValues = z.input<typeof baseSchema>;
export type RecordOutput = z.output<typeof baseSchema>;
export type MedicineFields = Pick<HealthRecord, keyof z.output<typeof medicineSchema>>;

export function createRecordSchema(today: CalendarDate): z.ZodType<RecordOutput, RecordValues> {
  return baseSchema
    .extend({ date: fieldSchemas.date({ max: today }) })
    .refine(
      ({ type, diagnosis, medicationName }) => type === 'checkup' || diagnosis || medicationName,
      {
        path: ['diagnosis'],
        error: () => i18n.t('validation.required'),
      },
    )
    .refine(({ medicationName, doseMl }) => medicationName !== null || doseMl === null, {
      path: ['medicationName'],
      error: () => i18n.t('health:record.medicineRequired'),
    });
}

export function getRecordValues(
  record: Partial<HealthRecord> & Pick<HealthRecord, 'type' | 'date'>,
): RecordValues {
  return {
    ...getWithdrawalValues(record),
    type: record.type,
    date: record.date,
    diagnosis: record.diagnosis ?? '',
    medicationId: record.medicationId ?? null,
    medicationName: record.medicationName ?? '',
    doseMl: toInputText(record.doseMl),
    vetName: record.vetName ?? '',
    notes: record.notes ?? '',
  };
}

/** A record without a medicine stores no periods. */
export function getMedicineFields(output: RecordOutput, species: Species): MedicineFields {
  const { medicationId, medicationName, doseMl, courseDayCount } = output;
  const periods = medicationName
    ? getStoredPeriods(output, species)
    : { meatWithdrawal: null, milkWithdrawal: null, eggWithdrawal: null };
  return { medicationId, medicationName, doseMl, courseDayCount, ...periods };
}
