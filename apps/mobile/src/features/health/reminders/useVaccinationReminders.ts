import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '../../../text';
import { joinDetails } from '../../farm';
import { useDueBatches } from '../hooks';
import { useHealthText } from '../useHealthText';
import { VACCINATION_REMINDERS } from './schedule';
import { useReminders } from './useReminders';

export function useVaccinationReminders(): void {
  const { t } = useTranslation('health');
  const { getVaccineName, getCohortName, getHeadCount } = useHealthText();
  useReminders(VACCINATION_REMINDERS, useDueBatches().data, {
    getTitle: (dueDate, fireAt) =>
      t(toCalendarDate(fireAt) === dueDate ? 'reminder.todayTitle' : 'reminder.title'),
    getLine: (batch) =>
      joinDetails([getVaccineName(batch), getCohortName(batch), getHeadCount(batch.headCount)]),
  });
}
