import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, radius, sizes, spacing, type Tone } from '../../theme';
import type { IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { IconTile } from '../basics/Tile';
import { cardStyles } from '../layout/Card';
import { Touchable } from './Touchable';

const MAX_COLUMN_COUNT = 4;

interface ActionGridProps {
  /** For several lines: the last line's tiles keep the width of the others instead of stretching. */
  hasFixedColumns?: boolean;
  children: ReactNode;
}

/** Up to four equal tiles a line. With large text a tile widens for its label and the rest wrap. */
export function ActionGrid({ hasFixedColumns, children }: ActionGridProps): ReactNode {
  const spacerCount = hasFixedColumns ? MAX_COLUMN_COUNT - 1 : 0;
  return (
    <View style={styles.grid}>
      {children}
      {Array.from({ length: spacerCount }, (_, index) => (
        <View key={index} style={[styles.cell, styles.spacer]} />
      ))}
    </View>
  );
}

interface ActionTileProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
  accessibilityLabel?: string;
}

export function ActionTile({
  label,
  icon,
  tone,
  onPress,
  accessibilityLabel,
}: ActionTileProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={[cardStyles.surface, styles.cell, styles.tile]}
    >
      <IconTile icon={icon} tone={tone} />
      <Text variant="badge" align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Margins separate the lines, because a row gap would also precede a line of spacers.
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: -spacing.sm },
  cell: { flexGrow: 1, minWidth: '22%' },
  spacer: { width: sizes.actionTile },
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  // Equal label widths give the tiles equal shares of the free space.
  label: { minWidth: sizes.actionTile - 2 * (spacing.xxs + borderWidths.thin) },
});
