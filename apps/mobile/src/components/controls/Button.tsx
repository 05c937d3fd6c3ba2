import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { borderWidths, type ColorName, colors, radius, shadows, sizes, spacing } from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { text: 'onPrimary', fill: 'primary', border: 'primary', pressed: 'primaryPressed' },
  danger: { text: 'onPrimary', fill: 'danger', border: 'danger', pressed: 'dangerPressed' },
  secondary: { text: 'primary', fill: 'primaryTint', border: 'primary', pressed: 'primaryBorder' },
  outline: { text: 'text', fill: 'card', border: 'controlBorder', pressed: 'pressed' },
  dangerOutline: { text: 'danger', fill: 'card', border: 'border', pressed: 'pressed' },
  text: { text: 'primary', fill: 'transparent', border: 'transparent', pressed: 'primaryTint' },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 48 high instead of 54, for cards and headers. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Distinguishes buttons that repeat in a list. Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { text, fill, border, pressed } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      pressedColor={colors[pressed]}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        isCompact && styles.compact,
        variant === 'primary' && !isCompact && styles.raised,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isLoading && <Icon name={icon} color={text} size={isCompact ? 'sm' : 'md'} />}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: borderWidths.thin,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  raised: { boxShadow: shadows.primary },
  label: { flexShrink: 1 },
});
