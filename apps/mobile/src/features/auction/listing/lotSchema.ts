import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { z } from 'zod';

import { fieldSchemas, i18n } from '../../../i18n';

export const MAX_DURATION_DAYS = 14;
const MAX_DESCRIPTION_LENGTH = 1000;

const DURATION_HOURS = { hour: 1, day: 24, threeDays: 72, week: 168 } as const;
export const DURATIONS = ['hour', 'day', 'threeDays', 'week', 'custom'] as const;

export interface LotFormValues {
  animalId: string | null;
  startPriceUzs: string;
  stepUzs: string;
  duration: (typeof DURATIONS)[number] | null;
  endDate: string | null;
  endTime: string | null;
  description: string;
}

export interface LotFormOutput extends Omit<
  LotFormValues,
  'startPriceUzs' | 'stepUzs' | 'description'
> {
  animalId: string;
  startPriceUzs: number;
  stepUzs: number;
  description: string | null;
}

type EndValues = Pick<LotFormValues, 'duration' | 'endDate' | 'endTime'>;

/** Null while a custom end lacks its date or time. */
export function getEndsAt({ duration, endDate, endTime }: EndValues, now: Date): Date | null {
  if (duration && duration !== 'custom') return addHours(now, DURATION_HOURS[duration]);
  return endDate && endTime ? new Date(`${endDate}T${endTime}`) : null;
}

export function createLotSchema(getNow: () => Date): z.ZodType<LotFormOutput, LotFormValues> {
  function isEndInRange(values: EndValues): boolean {
    const now = getNow();
    const endsAt = getEndsAt(values, now);
    return (
      endsAt !== null && endsAt >= addMinutes(now, 1) && endsAt <= addDays(now, MAX_DURATION_DAYS)
    );
  }

  return z
    .object({
      animalId: fieldSchemas.id(),
      startPriceUzs: fieldSchemas.money(),
      stepUzs: fieldSchemas.money(),
      duration: fieldSchemas.choice(DURATIONS),
      endDate: fieldSchemas.optionalDate(),
      endTime: z.string().nullable(),
      description: fieldSchemas.optionalText(MAX_DESCRIPTION_LENGTH),
    })
    .refine(isEndInRange, {
      path: ['endTime'],
      error: () => i18n.t('auction:errors.invalid_lot_duration'),
    });
}
