import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components';
import { useFormat } from '../../i18n';
import type { TextVariant } from '../../theme';
import { useRemainingSeconds } from './hooks';

const URGENT_SECONDS = 300;

interface CountdownProps {
  deadline: string;
  variant: TextVariant;
}

export function Countdown({ deadline, variant }: CountdownProps): ReactNode {
  const format = useFormat();
  const remainingSeconds = useRemainingSeconds(deadline);
  return (
    <Text
      role="timer"
      variant={variant}
      weight="bold"
      color={remainingSeconds <= URGENT_SECONDS ? 'danger' : 'textSecondary'}
      style={styles.digits}
    >
      {format.countdown(remainingSeconds * 1000)}
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
