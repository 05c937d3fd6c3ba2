import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { colors, radius, sizes, spacing, type Tone, tones } from '../../theme';
import { Text } from '../basics/Text';

const MAX_LABEL_COUNT = 7;
/** Share of a group's width that its bars fill. */
const BAR_FILL_RATIO = 0.7;

export interface BarGroup {
  label: string;
  /** One non-negative value per series. */
  values: readonly number[];
}

interface BarChartProps {
  /** Says in words what the chart shows. */
  label: string;
  groups: readonly BarGroup[];
  /** The legend. One unnamed series needs none. */
  series?: readonly { label: string; tone: Tone }[];
  /** Formats the highest value, shown above the plot. */
  formatValue?: (value: number) => string;
}

export function BarChart({ label, groups, series, formatValue }: BarChartProps): ReactNode {
  const maxValue = Math.max(0, ...groups.flatMap(({ values }) => values));
  const groupPercent = 100 / groups.length;
  const labelStep = Math.ceil(groups.length / MAX_LABEL_COUNT);

  const bars = groups.flatMap(({ values }, groupIndex) =>
    values.map((value, seriesIndex) => {
      const width = (groupPercent * BAR_FILL_RATIO) / values.length;
      const x = groupPercent * (groupIndex + (1 - BAR_FILL_RATIO) / 2) + width * seriesIndex;
      const height = value > 0 ? (value / maxValue) * sizes.chart : 0;
      const tone = series?.[seriesIndex]?.tone;
      return { x, width, height, fill: tone ? tones[tone].text : colors.accent };
    }),
  );

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {formatValue && <Text variant="caption">{formatValue(maxValue)}</Text>}
      <Svg width="100%" height={sizes.chart}>
        {[0, sizes.chart / 2, sizes.chart].map((y) => (
          <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={colors.border} />
        ))}
        {bars.map(({ x, width, height, fill }) => (
          <Rect
            key={x}
            x={`${x}%`}
            y={sizes.chart - height}
            width={`${width}%`}
            height={height}
            rx={spacing.xxs}
            fill={fill}
          />
        ))}
      </Svg>
      <View style={styles.row}>
        {groups.map(
          (group, index) =>
            index % labelStep === 0 && (
              <Text
                key={index}
                variant="caption"
                align={labelStep === 1 ? 'center' : 'left'}
                style={{ width: `${groupPercent * labelStep}%` }}
              >
                {group.label}
              </Text>
            ),
        )}
      </View>
      {series && (
        <View style={[styles.row, styles.legend]}>
          {series.map(({ label: seriesLabel, tone }) => (
            <View key={seriesLabel} style={[styles.row, styles.legendItem]}>
              <View style={[styles.swatch, { backgroundColor: tones[tone].text }]} />
              <Text variant="caption">{seriesLabel}</Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  row: { flexDirection: 'row' },
  legend: { flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
  legendItem: { alignItems: 'center', gap: spacing.xs },
  swatch: { width: sizes.dot, height: sizes.dot, borderRadius: radius.pill },
});
