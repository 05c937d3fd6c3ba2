import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { borderWidths, colors, sizes, spacing } from '../../theme';
import { Column, Row } from '../basics/Stack';
import { Text } from '../basics/Text';

const DOT_RADIUS = sizes.dot / 2;
const PLOT_PADDING = spacing.sm;
const MAX_DOT_COUNT = 24;

export interface ChartPoint {
  x: number;
  y: number;
}

interface LineChartProps {
  /** Says in words what the chart shows. */
  label: string;
  /** Sorted by `x`. */
  points: readonly ChartPoint[];
  /** A low chart without axes. */
  isSparkline?: boolean;
  formatX?: (x: number) => string;
  formatY?: (y: number) => string;
}

/** Maps the range of `values` onto `start`..`end`; equal values map to the middle. */
function createScale(values: number[], start: number, end: number) {
  const min = Math.min(...values);
  const span = Math.max(...values) - min;
  return (value: number) => start + (end - start) * (span === 0 ? 0.5 : (value - min) / span);
}

function Plot({ points, isSparkline }: Pick<LineChartProps, 'points' | 'isSparkline'>): ReactNode {
  const [width, setWidth] = useState(0);
  const height = isSparkline ? sizes.sparkline : sizes.chart;
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const scaleX = createScale(xValues, PLOT_PADDING, width - PLOT_PADDING);
  const scaleY = createScale(yValues, height - PLOT_PADDING, PLOT_PADDING);
  const positions = points.map(({ x, y }) => ({ x: scaleX(x), y: scaleY(y) }));
  const line = positions.map(({ x, y }) => `${x},${y}`).join(' ');
  const area = `${positions[0]?.x},${height} ${line} ${positions.at(-1)?.x},${height}`;
  const dots = isSparkline || positions.length > MAX_DOT_COUNT ? positions.slice(-1) : positions;
  const gridLines = isSparkline ? [] : [PLOT_PADDING, height / 2, height - PLOT_PADDING];

  return (
    <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={height}>
          <Polygon points={area} fill={colors.primaryTint} />
          {gridLines.map((y) => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
          ))}
          <Polyline
            points={line}
            fill="none"
            stroke={colors.primary}
            strokeWidth={borderWidths.control}
            strokeLinejoin="round"
          />
          {dots.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={DOT_RADIUS} fill={colors.primary} />
          ))}
        </Svg>
      )}
    </View>
  );
}

/** Renders nothing without points. */
export function LineChart({
  label,
  points,
  isSparkline,
  formatX,
  formatY,
}: LineChartProps): ReactNode {
  if (points.length === 0) return null;
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const xTicks = [...new Set([Math.min(...xValues), Math.max(...xValues)])];
  const yTicks = [...new Set([Math.max(...yValues), Math.min(...yValues)])];

  return (
    <Row accessible role="img" aria-label={label} align="flex-start">
      {formatY && (
        <Column justify={getTickAlignment(yTicks)} align="flex-end" style={{ height: sizes.chart }}>
          <TickLabels ticks={yTicks} formatTick={formatY} />
        </Column>
      )}
      <Column isFlexible gap="xs">
        <Plot points={points} isSparkline={isSparkline} />
        {formatX && (
          <Row justify={getTickAlignment(xTicks)} isWrapping>
            <TickLabels ticks={xTicks} formatTick={formatX} />
          </Row>
        )}
      </Column>
    </Row>
  );
}

function getTickAlignment(ticks: number[]) {
  return ticks.length > 1 ? 'space-between' : 'center';
}

function TickLabels(props: { ticks: number[]; formatTick: (tick: number) => string }): ReactNode {
  return props.ticks.map((tick) => (
    <Text key={tick} variant="caption">
      {props.formatTick(tick)}
    </Text>
  ));
}
