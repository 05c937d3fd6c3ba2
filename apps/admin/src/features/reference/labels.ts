// A field or an option without a label, as in an old audit entry, is shown as it is stored.
import type { WithdrawalPeriod } from '@yaylov/api-client';
import { formatNumber } from '@yaylov/common/text';
import type { TFunction } from 'i18next';

import { isRecord } from './content/formValues';
import { splitFieldName } from './content/translations';

const MAX_FRACTION_DIGITS = 8;

export function formatFigure(value: number): string {
  return formatNumber(value, MAX_FRACTION_DIGITS);
}

export function getFieldLabel(t: TFunction, field: string): string {
  const [baseName, suffix] = splitFieldName(field);
  const label = t(`fields.${baseName}`, { defaultValue: baseName });
  return suffix ? `${label} · ${t(`languages.${suffix}`)}` : label;
}

export function getOptionLabel(t: TFunction, field: string, option: string): string {
  const labels: Partial<Record<string, Record<string, string>>> = t('options', {
    returnObjects: true,
  });
  return labels[field]?.[option] ?? option;
}

/** Blank for a missing value. A list has one item a line. */
export function formatFieldValue(t: TFunction, field: string, value: unknown): string {
  if (value == null) return '';
  if (typeof value === 'number') return formatFigure(value);
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (Array.isArray(value)) return value.map((item) => formatFieldValue(t, field, item)).join('\n');
  if (!isRecord(value)) return getOptionLabel(t, field, String(value));
  const { status, days } = value as WithdrawalPeriod;
  return days == null
    ? t(`options.status.${status}`)
    : t('editor.dayCount', { days: formatFigure(days) });
}
