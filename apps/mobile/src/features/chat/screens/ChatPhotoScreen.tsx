import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Screen } from '../../../components';
import { colors, spacing } from '../../../theme';
import { Photo } from '../../photos';

const MAX_SCALE = 5;

/** The full photo, with pinch to zoom. */
export function ChatPhotoScreen({ route }: StaticScreenProps<{ photoId: string }>): ReactNode {
  const { t } = useTranslation('chat');
  const { width, height } = useWindowDimensions();
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  const changeTransform = (scaleFactor: number, changeX: number, changeY: number): void => {
    'worklet';
    const current = transform.get();
    const scale = clamp(current.scale * scaleFactor, 1, MAX_SCALE);
    const overflowRatio = (scale - 1) / 2;
    transform.set({
      scale,
      x: clamp(current.x + changeX, -width * overflowRatio, width * overflowRatio),
      y: clamp(current.y + changeY, -height * overflowRatio, height * overflowRatio),
    });
  };
  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({ scaleChange }) => {
        'worklet';
        changeTransform(scaleChange, 0, 0);
      },
    }),
    usePanGesture({
      onUpdate: ({ changeX, changeY }) => {
        'worklet';
        changeTransform(1, changeX, changeY);
      },
    }),
  );
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Screen title={t('photo')} isScrollable={false}>
      <GestureDetector gesture={gesture}>
        <View style={styles.frame}>
          <Animated.View style={[styles.fill, animatedStyle]}>
            <Photo
              photoId={route.params.photoId}
              size="full"
              contentFit="contain"
              accessibilityLabel={t('photo')}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: {
    flex: 1,
    marginTop: -spacing.md,
    marginHorizontal: -spacing.gutter,
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
});
