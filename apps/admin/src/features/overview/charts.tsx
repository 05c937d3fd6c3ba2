import type { DailyActivity, RegionAccountCount } from '@yaylov/api-client';
import { toLocalDate } from '@yaylov/common/text';
import { lightFormat } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Bar, BarChart, CartesianGrid, LabelList, Legend, Tooltip, XAxis, YAxis } from 'recharts';

const CHART_HEIGHT = 320;
const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--color-muted)', fontSize: 12 },
};
const SERIES_COLORS = {
  accounts: 'var(--color-accent)',
  bookings: 'var(--color-info)',
  orders: 'var(--color-success)',
  lots: 'var(--color-navy)',
};
const SERIES_NAMES = Object.keys(SERIES_COLORS) as (keyof typeof SERIES_COLORS)[];

export function ActivityChart({ days }: { days: DailyActivity[] }): ReactNode {
  const { t } = useTranslation();
  const data = days.map((day) => ({ ...day, label: lightFormat(toLocalDate(day.date), 'dd.MM') }));
  return (
    <BarChart
      responsive
      height={CHART_HEIGHT}
      width="100%"
      data={data}
      aria-label={t('overview.activity')}
    >
      <CartesianGrid vertical={false} stroke="var(--color-border)" />
      <XAxis {...AXIS_PROPS} dataKey="label" minTickGap={32} />
      <YAxis {...AXIS_PROPS} width="auto" allowDecimals={false} />
      <Tooltip
        cursor={{ fill: 'var(--color-neutral-fill)' }}
        wrapperClassName="rounded-xl shadow-lg"
      />
      <Legend
        iconType="circle"
        iconSize={8}
        itemSorter={null}
        formatter={(name: string) => <span className="mr-2 text-[13px] text-body">{name}</span>}
      />
      {SERIES_NAMES.map((name) => (
        <Bar
          key={name}
          dataKey={name}
          name={t(`overview.series.${name}`)}
          stackId="activity"
          fill={SERIES_COLORS[name]}
          stroke="var(--color-white)"
          radius={3}
          isAnimationActive={false}
        />
      ))}
    </BarChart>
  );
}

export function RegionChart({ regions }: { regions: RegionAccountCount[] }): ReactNode {
  const { t } = useTranslation();
  const data = regions.map((row) => ({ ...row, label: t(`regions.${row.region}`) }));
  return (
    <BarChart
      responsive
      layout="vertical"
      height={CHART_HEIGHT}
      width="100%"
      data={data}
      margin={{ right: 48 }}
      aria-label={t('overview.regions')}
    >
      <XAxis type="number" hide domain={[0, 'dataMax']} />
      <YAxis {...AXIS_PROPS} type="category" dataKey="label" width={130} interval={0} />
      <Bar
        dataKey="accountCount"
        fill="var(--color-accent)"
        radius={4}
        maxBarSize={16}
        isAnimationActive={false}
      >
        <LabelList position="right" className="fill-ink text-xs font-semibold" />
      </Bar>
    </BarChart>
  );
}
