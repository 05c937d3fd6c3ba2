// Converts between content and form values, where every number and every list of lines is text.
import type { ReferenceKind } from '@yaylov/api-client';
import { zDosage } from '@yaylov/api-client/zod';
import { parseDecimal } from '@yaylov/common/text';

import { CONTENT_SCHEMAS, type ContentFields } from './kinds';
import { isBlank, splitFieldName } from './translations';

export type FormValues = Record<string, unknown>;

// prettier-ignore
const NUMBER_FIELDS = new Set([
  'strengthMgPerMl', 'secondStrengthMgPerMl', 'strengthIuPerMl', 'dosePerKgMl', 'dosePerKgMlUpper',
  'doseMl', 'doseMlUpper', 'doseMgPerKg', 'doseMgPerKgUpper', 'intervalHours', 'maxTreatmentDays',
  'maxDoseCount', 'maxMlPerSite', 'maxMlPerAnimal', 'minWeightKg', 'maxWeightKg', 'days',
  'firstDoseAgeDays', 'boosterAfterDays', 'repeatIntervalMonths', 'dryMatterPercent',
  'crudeProteinPercent', 'energyMjPerKg',
]);
const LINE_LIST_FIELDS = new Set(['contraindications', 'signs', 'additionalSourceUrls']);

const UNKNOWN_WITHDRAWAL = { status: 'unknown', days: '' };

function createBlankValues(shape: object): FormValues {
  return Object.fromEntries(Object.keys(shape).map((field) => [field, '']));
}

export const BLANK_DOSAGE: FormValues = {
  ...createBlankValues(zDosage.shape),
  routes: [],
  doseBasis: 'per_kg',
  meatWithdrawal: UNKNOWN_WITHDRAWAL,
  milkWithdrawal: UNKNOWN_WITHDRAWAL,
  eggWithdrawal: UNKNOWN_WITHDRAWAL,
};

const NON_TEXT_DEFAULTS: Record<ReferenceKind, FormValues> = {
  medication: { dosages: [BLANK_DOSAGE] },
  guide: {
    species: [],
    medicationIds: [],
    requiresIsolation: false,
    isEmergency: false,
    isZoonotic: false,
  },
  vaccine_template: { species: [], isOnceInLife: false },
  feed: {},
};

export function isRecord(value: unknown): value is ContentFields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function mapFields(
  record: ContentFields,
  convert: (value: unknown, field: string) => unknown,
): ContentFields {
  return Object.fromEntries(
    Object.entries(record).map(([field, value]) => [field, convert(value, field)]),
  );
}

function isLineList(field: string): boolean {
  return LINE_LIST_FIELDS.has(splitFieldName(field)[0]);
}

function formatValue(value: unknown, field: string): unknown {
  if (typeof value === 'number') return String(value).replace('.', ',');
  if (Array.isArray(value)) {
    return isLineList(field) ? value.join('\n') : value.map((item) => formatValue(item, field));
  }
  return isRecord(value) ? mapFields(value, formatValue) : (value ?? '');
}

export function toFormValues(kind: ReferenceKind, content: ContentFields | null): FormValues {
  if (content) return mapFields(content, formatValue);
  return { ...createBlankValues(CONTENT_SCHEMAS[kind].shape), ...NON_TEXT_DEFAULTS[kind] };
}

export function isDosedPerKg(doseBasis: unknown): boolean {
  return doseBasis === 'per_kg' || doseBasis === 'drinking_water';
}

/** Returns empty values for the inputs that the form hides, whatever was typed in them earlier. */
function getHiddenFields(values: FormValues): ContentFields {
  if (values.requiresIsolation) return { medicationIds: [] };
  if (values.isOnceInLife) return { repeatIntervalMonths: null };
  if ('status' in values && values.status !== 'period') return { days: null };
  if (!('doseBasis' in values)) return {};
  const volumeField = isDosedPerKg(values.doseBasis) ? 'doseMl' : 'dosePerKgMl';
  const withdrawalField = values.species === 'poultry' ? 'milkWithdrawal' : 'eggWithdrawal';
  return {
    [volumeField]: null,
    [`${volumeField}Upper`]: null,
    [withdrawalField]: { status: 'unknown', days: null },
  };
}

function parseValue(value: unknown, field: string): unknown {
  if (Array.isArray(value)) return value.map((item) => parseValue(item, field));
  if (isRecord(value)) return toContent(value);
  if (typeof value !== 'string') return value;
  if (isLineList(field)) {
    const lines = value.split('\n').map((line) => line.trim());
    return lines.filter(Boolean);
  }
  if (isBlank(value)) return null;
  return NUMBER_FIELDS.has(field) ? (parseDecimal(value) ?? NaN) : value.trim();
}

/** Blank text gives null, and a malformed number NaN, which validation refuses. */
export function toContent(values: FormValues): ContentFields {
  return { ...mapFields(values, parseValue), ...getHiddenFields(values) };
}
