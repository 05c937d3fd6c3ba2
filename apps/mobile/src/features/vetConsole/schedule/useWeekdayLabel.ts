import { useTranslation } from 'react-i18next';

import type { Weekday } from './periods';

/** Returns a function that gives the abbreviation of an ISO weekday. */
export function useWeekdayLabel(): (weekday: Weekday) => string {
  const { t } = useTranslation();
  const labelsFromSunday = t('dates.weekdaysShort', { returnObjects: true });
  return (weekday) => labelsFromSunday[weekday % 7] ?? '';
}
