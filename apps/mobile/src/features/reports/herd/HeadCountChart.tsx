import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart, Card, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { type CalendarDate, toLocalDate } from '../../../text';
import { getIntervalUnit, type IntervalUnit, type Period, splitPeriod } from '../period';
import { calculateBalance } from './balance';
import type { Movement } from './movements';

interface HeadCountChartProps {
  movements: readonly Movement[];
  period: Period;
}

/** The closing count of each day, month or year of `period`. */
export function HeadCountChart({ movements, period }: HeadCountChartProps): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const format = useFormat();
  const unit = getIntervalUnit(period);
  const balances = splitPeriod(period).map((interval) => calculateBalance(movements, interval));
  if (balances.length < 2 || balances.every(({ closingCount }) => closingCount === 0)) return null;

  const labelFormatters: Record<IntervalUnit, (date: CalendarDate) => string> = {
    day: (date) => String(toLocalDate(date).getDate()),
    month: format.shortMonth,
    year: (date) => String(toLocalDate(date).getFullYear()),
  };
  const description = balances
    .map(({ endDate, closingCount }) => `${format.date(endDate)}: ${format.number(closingCount)}`)
    .join('; ');

  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {t(`herd.chart.${unit}`)}
      </Text>
      <BarChart
        label={description}
        groups={balances.map(({ endDate, closingCount }) => ({
          label: labelFormatters[unit](endDate),
          values: [closingCount],
        }))}
        formatValue={(count) => t('common:counts.head', { count })}
      />
    </Card>
  );
}
