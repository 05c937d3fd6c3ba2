import type { NotificationResponse } from '@yaylov/api-client';

import { type Formatter, i18n } from '../../i18n';

function formatParameter(name: string, value: number | string, format: Formatter): number | string {
  if (name.endsWith('Uzs')) return format.money(Number(value));
  if (name.endsWith('At')) return format.dateTime(String(value));
  return value;
}

/** Words an entry in the current language, from the catalogue that its `kind` names. */
export function getNotificationText(
  { kind, parameters }: Pick<NotificationResponse, 'kind' | 'parameters'>,
  format: Formatter,
): { title: string; body: string } {
  const key = kind.replace('.', ':notifications.');
  const values = Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [name, formatParameter(name, value, format)]),
  );
  // The defaults cover a kind that a newer server sends.
  return {
    title: i18n.t(`${key}.title`, { ...values, defaultValue: i18n.t('notifications:unknownKind') }),
    body: i18n.t(`${key}.body`, { ...values, defaultValue: '' }),
  };
}
