import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n';
import { getAnimalTitle } from '../farm';
import { BIRTH_REMINDERS, useReminders } from '../health';
import { useExpectedBirths } from './hooks';

/** Keeps the phone's reminders in step with the expected births. */
export function useBirthReminders(): void {
  const { t } = useTranslation('breeding');
  const format = useFormat();
  useReminders(BIRTH_REMINDERS, useExpectedBirths().data, {
    getTitle: (dueDate) => t('expectedOn', { date: format.date(dueDate) }),
    getLine: getAnimalTitle,
  });
}
