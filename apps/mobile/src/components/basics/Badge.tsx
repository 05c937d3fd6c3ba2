import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, radius, spacing, type Tone, tones } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { fill, border } = tones[tone];
  // The outer row keeps the pill at its content's width inside a column.
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: fill, borderColor: border }]}>
        {icon && <Icon name={icon} size="xs" color={tone} />}
        <Text variant="badge" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.input + borderWidths.thin,
    borderWidth: borderWidths.thin,
  },
  label: { flexShrink: 1 },
});
