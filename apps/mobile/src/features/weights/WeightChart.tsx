import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '../../components';
import { useFormat } from '../../i18n';
import { toLocalDate } from '../../text';
import type { DatedWeight } from '../farm';

interface WeightChartProps {
  /** One a day, oldest first. */
  weights: readonly DatedWeight[];
  isSparkline?: boolean;
}

export function WeightChart({ weights, isSparkline }: WeightChartProps): ReactNode {
  const { t } = useTranslation('weights');
  const format = useFormat();
  const formatWeight = (weightKg = 0) => format.quantity(weightKg, 'kg');
  const axes = { formatX: (time: number) => format.date(new Date(time)), formatY: formatWeight };
  return (
    <LineChart
      label={t('chartLabel', {
        first: formatWeight(weights[0]?.weightKg),
        last: formatWeight(weights.at(-1)?.weightKg),
      })}
      points={weights.map(({ weighedOn, weightKg }) => ({
        x: toLocalDate(weighedOn).getTime(),
        y: weightKg,
      }))}
      {...(isSparkline ? { isSparkline } : axes)}
    />
  );
}
