import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n';
import { useLocalQuery } from '../../sync';
import { formatSigned } from '../../text';
import { ANIMAL_TABLES, type DatedWeight, listWeights } from '../farm';
import type { WeightChange } from './rules';

const DAYS_PER_MONTH = 30.44;
const MAX_PERIOD_DAY_COUNT = 45;

/** Oldest first. */
export function useWeights(animalId: string): UseQueryResult<DatedWeight[]> {
  return useLocalQuery({
    queryKey: ['weights', animalId],
    tables: ANIMAL_TABLES,
    queryFn: (db) => listWeights(db, [animalId]),
  });
}

interface WeightChangeText {
  /** `+18 kg` */
  getAmount: (change: WeightChange) => string;
  /** `3 oy` */
  getPeriod: (change: WeightChange) => string;
  /** `+200 g` */
  getDailyGain: (change: WeightChange) => string;
}

export function useWeightChangeText(): WeightChangeText {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    getAmount: ({ changeKg }) => formatSigned(changeKg, (value) => format.quantity(value, 'kg')),
    getPeriod: ({ dayCount }) =>
      dayCount <= MAX_PERIOD_DAY_COUNT
        ? t('counts.days', { count: dayCount })
        : t('counts.months', { count: Math.round(dayCount / DAYS_PER_MONTH) }),
    getDailyGain: ({ dailyGainG }) =>
      formatSigned(dailyGainG, (value) => format.quantity(value, 'g')),
  };
}
