import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { borderWidths, colors, radius, shadows, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button; it must then contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Removes padding and gaps, for content that reaches the card's edges. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  isFlush,
  style,
}: CardProps): ReactNode {
  const cardStyle = [cardStyles.surface, isFlush ? cardStyles.flush : cardStyles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

export function Divider(): ReactNode {
  return <View style={cardStyles.divider} />;
}

export const cardStyles = StyleSheet.create({
  surface: {
    borderRadius: radius.listCard,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  flush: { overflow: 'hidden' },
  divider: { height: borderWidths.thin, backgroundColor: colors.border },
});
