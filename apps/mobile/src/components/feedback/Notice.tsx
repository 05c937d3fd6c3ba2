import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, radius, sizes, spacing, type Tone, tones } from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../controls/Touchable';

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  info: 'information-outline',
  neutral: 'information-outline',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string | null;
  onPress?: () => void;
  /** Announces the notice when it appears. */
  isAlert?: boolean;
  /** Shown under the message. May hold a button when there is no `onPress`. */
  children?: ReactNode;
}

export function Notice({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  onPress,
  isAlert,
  children,
}: NoticeProps): ReactNode {
  const { fill, border } = tones[tone];
  const style = [styles.notice, { backgroundColor: fill, borderColor: border }];
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="label" weight="bold" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant={title ? 'caption' : 'bodySmall'} color={tone}>
            {message}
          </Text>
        ) : null}
        {children}
      </View>
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} pressedColor={border} style={style}>
        {content}
        <Icon name="chevron-right" size="sm" color={tone} />
      </Touchable>
    );
  }
  const alertProps = { role: 'alert', 'aria-live': 'polite', accessible: !children } as const;
  return (
    <View {...(isAlert && alertProps)} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: borderWidths.thin,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
