import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radius, sizes, spacing } from '../../theme';

interface HeroProps {
  children: ReactNode;
  /** A rounded, centred block inside a screen, for one large figure. */
  isCard?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The primary fill with two faint circles. Text on it uses the `onPrimary` colour. */
export function Hero({ children, isCard, style }: HeroProps): ReactNode {
  return (
    <View style={[styles.hero, isCard && styles.card, style]}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden', paddingHorizontal: spacing.gutter, backgroundColor: colors.primary },
  card: { alignItems: 'center', paddingVertical: spacing.gutter, borderRadius: radius.listCard },
  circle: {
    position: 'absolute',
    width: sizes.heroCircle,
    height: sizes.heroCircle,
    borderRadius: radius.pill,
    backgroundColor: colors.heroCircle,
  },
  topCircle: { top: -sizes.heroCircle / 2, left: -sizes.heroCircle / 3 },
  bottomCircle: { bottom: -sizes.heroCircle / 2, right: -sizes.heroCircle / 2.5 },
});
