import { z } from 'zod';

import {
  type CalendarDate,
  formatNumber,
  isCalendarDate,
  MAX_MONEY_UZS,
  parseDecimal,
  parseMoney,
  parsePhone,
} from '../text';
import { formatNumericDate } from './formatter';
import { i18n } from './instance';

// Messages are functions, so they are translated when a value fails, in the current locale.
const requiredError = { error: () => i18n.t('validation.required') };

interface NumberLimits {
  min: number;
  max: number;
}

interface DateLimits {
  min?: CalendarDate | null;
  max?: CalendarDate | null;
}

/** The schema of a typed field, which holds text. */
type TypedSchema<Output> = z.ZodType<Output, string>;
/** The schema of a picked field, which holds null until a value is chosen. */
type PickedSchema<Output, Input = string> = z.ZodType<Output, Input | null>;

/** Trims and parses typed text. Blank text gives null; text that `parse` refuses is an issue. */
function createParsedSchema<Value>(parse: (text: string) => Value | null, getError: () => string) {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const value = parse(text.trim());
    if (value === null) context.addIssue({ code: 'custom', message: getError() });
    return value;
  });
}

function requireValue<Value, Input>(schema: z.ZodType<Value | null, Input>, error = requiredError) {
  return schema.pipe(z.custom<Value>((value) => value !== null, error));
}

function limitRange(schema: z.ZodType<number | null, string>, { min, max }: NumberLimits) {
  return schema.refine((value) => value === null || (value >= min && value <= max), {
    error: () =>
      i18n.t('validation.range', { min: formatNumber(min, 6), max: formatNumber(max, 6) }),
  });
}

function parseInteger(text: string): number | null {
  const value = parseDecimal(text);
  return Number.isInteger(value) ? value : null;
}

function createOptionalText(maxLength: number): TypedSchema<string | null> {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => i18n.t('validation.tooLong', { max: maxLength }) })
    .transform((text) => text || null);
}

function createOptionalDecimal(limits: NumberLimits): TypedSchema<number | null> {
  return limitRange(
    createParsedSchema(parseDecimal, () => i18n.t('validation.number')),
    limits,
  );
}

function createOptionalInteger(limits: NumberLimits): TypedSchema<number | null> {
  return limitRange(
    createParsedSchema(parseInteger, () => i18n.t('validation.integer')),
    limits,
  );
}

function createOptionalMoney({
  min = 1,
  max = MAX_MONEY_UZS,
}: Partial<NumberLimits> = {}): TypedSchema<number | null> {
  return limitRange(
    createParsedSchema(parseMoney, () => i18n.t('validation.money')),
    { min, max },
  );
}

function createOptionalPhone(): TypedSchema<string | null> {
  return createParsedSchema(parsePhone, () => i18n.t('validation.phone'));
}

function findDateError(date: string, { min, max }: DateLimits): string | undefined {
  if (!isCalendarDate(date)) return i18n.t('validation.date');
  if (min && date < min) return i18n.t('validation.dateTooEarly', { date: formatNumericDate(min) });
  if (max && date > max) return i18n.t('validation.dateTooLate', { date: formatNumericDate(max) });
  return undefined;
}

function createOptionalDate(limits: DateLimits = {}): PickedSchema<CalendarDate | null> {
  return z
    .string()
    .nullable()
    .superRefine((date, context) => {
      const message = date === null ? undefined : findDateError(date, limits);
      if (message) context.addIssue({ code: 'custom', message });
    });
}

/**
 * Schemas for the form fields, with translated messages. Typed fields hold text (blank is `''`);
 * date, time and choice fields hold null until chosen. Optional schemas output null when blank.
 */
export const fieldSchemas = {
  text: (maxLength: number): TypedSchema<string> => requireValue(createOptionalText(maxLength)),
  optionalText: createOptionalText,
  decimal: (limits: NumberLimits): TypedSchema<number> =>
    requireValue(createOptionalDecimal(limits)),
  optionalDecimal: createOptionalDecimal,
  integer: (limits: NumberLimits): TypedSchema<number> =>
    requireValue(createOptionalInteger(limits)),
  optionalInteger: createOptionalInteger,
  money: (limits?: Partial<NumberLimits>): TypedSchema<number> =>
    requireValue(createOptionalMoney(limits)),
  optionalMoney: createOptionalMoney,
  phone: (): TypedSchema<string> => requireValue(createOptionalPhone()),
  optionalPhone: createOptionalPhone,
  date: (limits?: DateLimits): PickedSchema<CalendarDate> =>
    requireValue(createOptionalDate(limits), { error: () => i18n.t('validation.date') }),
  optionalDate: createOptionalDate,
  time: (): PickedSchema<string> =>
    requireValue(z.string().nullable(), { error: () => i18n.t('validation.time') }),
  choice: <const Value extends string>(values: readonly Value[]): PickedSchema<Value, Value> =>
    requireValue(z.enum(values).nullable(), { error: () => i18n.t('validation.choiceRequired') }),
  /** A required selection among records, by id. */
  id: (): PickedSchema<string> =>
    requireValue(z.string().nullable(), { error: () => i18n.t('validation.choiceRequired') }),
};
