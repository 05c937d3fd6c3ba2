import { useTranslation } from 'react-i18next';

import { useFormat, useToday } from '../../i18n';
import { type CalendarDate, countDaysBetween } from '../../text';
import { joinDetails } from '../farm';

/** Returns a function that gives `23-yanvar · 12 kun qoldi`, `Ertaga` or `2 kun kechikdi`. */
export function useDueText(): (dueDate: CalendarDate) => string {
  const { t } = useTranslation('breeding');
  const format = useFormat();
  const today = useToday();
  return (dueDate) => {
    const dayCount = countDaysBetween(today, dueDate);
    if (dayCount < 0) return t('daysPast', { count: -dayCount });
    return joinDetails([
      format.relativeDate(dueDate),
      dayCount > 1 && t('daysLeft', { count: dayCount }),
    ]);
  };
}
