import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { borderWidths, colors, sizes, tones, typography } from '../../theme';

// Coordinates are in the 280 × 160 view box. The animal faces left.
const BODY_PATH =
  'M58 30 Q72 34 96 32 Q112 27 128 33 Q170 39 206 32 Q232 28 238 50 Q242 72 234 92 L238 118 L236 150 H222 L221 122 L206 102 Q168 116 122 106 L117 126 L117 150 H103 L101 124 L95 100 Q76 88 62 68 L38 78 Q24 82 22 70 Q21 64 27 58 L42 34 Q48 28 58 30 Z';
const FAR_LEGS_PATH =
  'M84 88 L87 124 L85 150 H97 L104 100 Z M196 98 L205 124 L203 150 H215 L222 98 Z';
const EAR_PATH = 'M58 36 Q66 20 80 24 Q76 40 58 36 Z';
const TAIL_PATH = 'M232 38 Q252 48 250 104';
const GIRTH_PATH = 'M126 32 Q142 70 128 107';
const HIDDEN_GIRTH_PATH = 'M126 32 Q114 70 128 107';
const LENGTH_LINE = { x1: 88, y1: 80, x2: 238, y2: 52 };
const TAPE_WIDTH = borderWidths.control * 2;

function NumberMark({
  x,
  y,
  label,
  color,
}: {
  x: number;
  y: number;
  label: string;
  color: string;
}) {
  const { fontFamily, fontSize } = typography.label;
  return (
    <G>
      <Circle cx={x} cy={y} r={sizes.counter / 2} fill={color} />
      <SvgText
        {...{ x, fontFamily, fontSize }}
        y={y + fontSize / 3}
        textAnchor="middle"
        fill={colors.onPrimary}
      >
        {label}
      </SvgText>
    </G>
  );
}

/** Shows where the tape goes: 1 is the heart girth and 2 the body length. */
export function MeasurementDrawing(): ReactNode {
  const { t } = useTranslation('weights');
  return (
    <View accessible role="img" aria-label={t('form.drawingLabel')}>
      <Svg width="100%" height={sizes.chart} viewBox="0 0 280 160">
        <G stroke={colors.controlBorder} strokeWidth={borderWidths.control} strokeLinejoin="round">
          <Path d={FAR_LEGS_PATH} fill={tones.neutral.border} />
          <Path d={TAIL_PATH} fill="none" strokeLinecap="round" />
          <Path d={BODY_PATH} fill={tones.neutral.fill} />
          <Path d={EAR_PATH} fill={tones.neutral.fill} />
          <Circle cx={44} cy={49} r={1.5} fill={colors.controlBorder} />
        </G>
        <G fill="none" strokeWidth={TAPE_WIDTH} strokeLinecap="round">
          <Path
            d={HIDDEN_GIRTH_PATH}
            stroke={colors.primary}
            strokeWidth={borderWidths.control}
            strokeDasharray="2 6"
          />
          <Path d={GIRTH_PATH} stroke={colors.primary} />
          <Line {...LENGTH_LINE} stroke={colors.info} />
        </G>
        <Circle cx={LENGTH_LINE.x1} cy={LENGTH_LINE.y1} r={TAPE_WIDTH + 1} fill={colors.info} />
        <Circle cx={LENGTH_LINE.x2} cy={LENGTH_LINE.y2} r={TAPE_WIDTH + 1} fill={colors.info} />
        <NumberMark x={126} y={16} label="1" color={colors.primary} />
        <NumberMark x={184} y={62} label="2" color={colors.info} />
      </Svg>
    </View>
  );
}
