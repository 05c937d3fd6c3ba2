import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone, tones } from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../controls/Touchable';
import { TONE_ICONS } from './Notice';

interface StatusStripProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  isBusy?: boolean;
  onPress?: () => void;
}

/** A tinted line for the `strip` slot of a screen. */
export function StatusStrip({
  message,
  tone = 'warning',
  icon = TONE_ICONS[tone],
  isBusy,
  onPress,
}: StatusStripProps): ReactNode {
  const { text, fill, border } = tones[tone];
  const style = [styles.strip, { backgroundColor: fill }];
  const content = (
    <>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        <Icon name={icon} size="sm" color={tone} />
      )}
      <Text variant="label" color={tone} aria-live="polite" style={styles.message}>
        {message}
      </Text>
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} pressedColor={border} style={[style, styles.pressable]}>
      {content}
      <Icon name="chevron-right" size="sm" color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  pressable: { minHeight: sizes.touchTarget },
  message: { flex: 1 },
});
