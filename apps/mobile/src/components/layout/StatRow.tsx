import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../text';
import { borderWidths, type ColorName, colors, spacing } from '../../theme';
import { Text } from '../basics/Text';
import { Touchable } from '../controls/Touchable';
import { Card } from './Card';

/** A card of two or three `Stat` columns. */
export function StatRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card isFlush>
      <View style={styles.row}>{children}</View>
    </Card>
  );
}

interface StatProps {
  /** A dash stands for a value that is still loading. */
  value: string | number | undefined;
  label: string;
  /** Replaces `label` for screen readers, which read it before the value. */
  accessibilityLabel?: string;
  color?: ColorName;
  onPress?: () => void;
}

export function Stat({
  value,
  label,
  accessibilityLabel = label,
  color,
  onPress,
}: StatProps): ReactNode {
  const text = typeof value === 'number' ? formatNumber(value) : (value ?? '–');
  const content = (
    <View style={styles.content}>
      <Text variant="title" color={color} align="center">
        {text}
      </Text>
      <Text variant="caption" align="center">
        {label}
      </Text>
    </View>
  );
  if (!onPress) return <View style={styles.stat}>{content}</View>;
  return (
    <Touchable aria-label={`${accessibilityLabel}: ${text}`} onPress={onPress} style={styles.stat}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The offset clips the first column's divider.
  row: { flexDirection: 'row', marginLeft: -borderWidths.thin },
  stat: { flex: 1, paddingVertical: spacing.md },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.xxs,
    borderLeftWidth: borderWidths.thin,
    borderColor: colors.border,
  },
});
