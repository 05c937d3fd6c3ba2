import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone } from '../../theme';
import type { IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { IconTile } from '../basics/Tile';
import { cardStyles } from '../layout/Card';
import { Touchable } from './Touchable';

/** Up to four tiles a line; a tile widens for a long label and the rest wrap. */
export function ActionGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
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
      style={[cardStyles.surface, styles.tile]}
    >
      <IconTile icon={icon} tone={tone} />
      <Text variant="badge" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
});
