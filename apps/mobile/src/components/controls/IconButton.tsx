import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, type ColorName, colors, radius, sizes, spacing } from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

const MAX_SHOWN_COUNT = 99;

const VARIANTS = {
  plain: { icon: 'textSecondary', fill: 'transparent', border: 'transparent', pressed: 'pressed' },
  outline: { icon: 'primary', fill: 'card', border: 'border', pressed: 'primaryTint' },
  primary: { icon: 'onPrimary', fill: 'primary', border: 'primary', pressed: 'primaryPressed' },
  hero: {
    icon: 'onPrimary',
    fill: 'heroControl',
    border: 'transparent',
    pressed: 'primaryPressed',
  },
} as const satisfies Record<string, Record<string, ColorName>>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. Include `count` in it when there is one. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  /** Shown in a corner when above zero. */
  count?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = VARIANTS[variant].icon,
  count = 0,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { fill, border, pressed } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      pressedColor={colors[pressed]}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      <Icon name={icon} color={color} />
      {count > 0 && (
        <View style={styles.counter}>
          <Text variant="badge" color="onPrimary" allowFontScaling={false}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: borderWidths.thin,
  },
  counter: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: sizes.counter,
    height: sizes.counter,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
});
