import { z } from 'zod';

import type { Vaccination } from '../../../database';
import { fieldSchemas, i18n } from '../../../i18n';
import { type CalendarDate, toInputText } from '../../../text';
import type { VaccinationFields } from '../vaccinations/writes';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from './recordSchema';

const MAX_REPEAT_INTERVAL_MONTHS = 120;

const baseSchema = z.object({
  vaccine: fieldSchemas.text(MAX_NAME_LENGTH),
  templateId: z.string().nullable(),
  isDone: z.boolean(),
  dueDate: fieldSchemas.date(),
  doneDate: fieldSchemas.date(),
  repeatIntervalMonths: fieldSchemas.optionalInteger({ min: 1, max: MAX_REPEAT_INTERVAL_MONTHS }),
  /** The template's figure. It applies only when `isFirstDose` is true. */
  boosterAfterDays: z.number().nullable(),
  isFirstDose: z.boolean(),
  vetName: fieldSchemas.optionalText(MAX_NAME_LENGTH),
  notes: fieldSchemas.optionalText(MAX_NOTES_LENGTH),
});

export type VaccinationValues = z.input<typeof baseSchema>;
export type VaccinationOutput = z.output<typeof baseSchema>;

export function createVaccinationSchema(
  today: CalendarDate,
): z.ZodType<VaccinationOutput, VaccinationValues> {
  return baseSchema.refine(({ isDone, doneDate }) => !isDone || doneDate <= today, {
    path: ['doneDate'],
    error: () => i18n.t('validation.futureDate'),
  });
}

export function getVaccinationValues(
  vaccination: Partial<Vaccination> & Pick<Vaccination, 'dueDate'>,
  today: CalendarDate,
): VaccinationValues {
  return {
    vaccine: vaccination.vaccine ?? '',
    templateId: vaccination.templateId ?? null,
    isDone: Boolean(vaccination.doneDate),
    dueDate: vaccination.dueDate,
    doneDate: vaccination.doneDate ?? today,
    repeatIntervalMonths: toInputText(vaccination.repeatIntervalMonths),
    boosterAfterDays: vaccination.boosterAfterDays ?? null,
    isFirstDose: Boolean(vaccination.boosterAfterDays),
    vetName: vaccination.vetName ?? '',
    notes: vaccination.notes ?? '',
  };
}

export function getVaccinationFields(output: VaccinationOutput): Required<VaccinationFields> {
  const { isDone, isFirstDose, ...fields } = output;
  return {
    ...fields,
    doneDate: isDone ? fields.doneDate : null,
    boosterAfterDays: isFirstDose ? fields.boosterAfterDays : null,
  };
}
