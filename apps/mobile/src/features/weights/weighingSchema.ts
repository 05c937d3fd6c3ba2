import { z } from 'zod';

import { WEIGHT_RANGE_KG } from '../../database';
import { fieldSchemas, i18n } from '../../i18n';
import type { CalendarDate } from '../../text';
import { type Animal, getExactBirthDate } from '../farm';
import { estimateWeightKg } from './rules';

/** The minimum also catches a measurement typed in metres. */
const TAPE_LIMITS_CM = { min: 25, max: 300 };

export interface WeighingValues {
  method: 'scale' | 'tape';
  weightKg: string;
  girthCm: string;
  lengthCm: string;
  weighedOn: CalendarDate | null;
}

export interface WeighingDraft {
  weightKg: number;
  weighedOn: CalendarDate;
  isEstimated: boolean;
}

export function createWeightSchema(
  animal: Animal,
  today: CalendarDate,
): z.ZodObject<{
  weightKg: z.ZodType<number, string>;
  weighedOn: z.ZodType<CalendarDate, string | null>;
}> {
  return z.object({
    weightKg: fieldSchemas.decimal(WEIGHT_RANGE_KG),
    weighedOn: fieldSchemas.date({ min: getExactBirthDate(animal), max: today }),
  });
}

/** Only the inputs of the chosen method are validated. */
export function createWeighingSchema(
  animal: Animal,
  today: CalendarDate,
): z.ZodType<WeighingDraft, WeighingValues> {
  const { decimal } = fieldSchemas;
  const { weightKg, weighedOn } = createWeightSchema(animal, today).shape;
  const scaleSchema = z
    .object({
      method: z.literal('scale'),
      weightKg,
      girthCm: z.string(),
      lengthCm: z.string(),
      weighedOn,
    })
    .transform(({ weightKg, weighedOn }) => ({ weightKg, weighedOn, isEstimated: false }));
  const tapeSchema = z
    .object({
      method: z.literal('tape'),
      weightKg: z.string(),
      girthCm: decimal(TAPE_LIMITS_CM),
      lengthCm: decimal(TAPE_LIMITS_CM),
      weighedOn,
    })
    .transform(({ girthCm, lengthCm, weighedOn }) => ({
      weightKg: estimateWeightKg(animal.species, girthCm, lengthCm) ?? 0,
      weighedOn,
      isEstimated: true,
    }))
    .refine(({ weightKg }) => weightKg >= WEIGHT_RANGE_KG.min && weightKg <= WEIGHT_RANGE_KG.max, {
      path: ['girthCm'],
      error: () => i18n.t('weights:form.implausibleMeasurements'),
    });
  return z.discriminatedUnion('method', [scaleSchema, tapeSchema]);
}
