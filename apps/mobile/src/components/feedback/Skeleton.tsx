import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, durationsMs, opacities, radius, sizes, spacing, tileSizes } from '../../theme';
import { Column, Row } from '../basics/Stack';
import { Card } from '../layout/Card';

/** Announces loading and pulses its `SkeletonBlock` children, unless motion is reduced. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeOut = withTiming(opacities.disabled, { duration: durationsMs.pulse });
    opacity.set(withRepeat(fadeOut, -1, true));
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={t('states.loading')}>
      <Animated.View style={[styles.skeleton, pulseStyle]}>{children}</Animated.View>
    </View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({
  width,
  height = sizes.skeletonLine,
}: SkeletonBlockProps): ReactNode {
  return <View style={[styles.block, { width, height }]} />;
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      <Card>
        <Column gap="xl">
          {Array.from({ length: rowCount }, (_, index) => (
            <Row key={index} gap="md">
              <SkeletonBlock width={tileSizes.md} height={tileSizes.md} />
              <Column isFlexible>
                <SkeletonBlock width="50%" />
                <SkeletonBlock width="80%" />
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  block: { borderRadius: radius.input, backgroundColor: colors.skeleton },
});
