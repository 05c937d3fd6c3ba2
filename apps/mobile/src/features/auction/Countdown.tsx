import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components';
import { useFormat } from '../../i18n';
import type { TextVariant } from '../../theme';
import { useRemainingSeconds } from './useRemainingSeconds';

const URGENT_SECONDS = 300;

interface CountdownProps {
  deadline: string;
  /** The text size in the final minutes. */
  urgentVariant?: TextVariant;
}

export function Countdown({ deadline, urgentVariant = 'label' }: CountdownProps): ReactNode {
  const format = useFormat();
  const remainingSeconds = useRemainingSeconds(deadline);
  const isUrgent = remainingSeconds <= URGENT_SECONDS;
  return (
    <Text
      role="timer"
      variant={isUrgent ? urgentVariant : 'label'}
      weight="bold"
      color={isUrgent ? 'danger' : 'textSecondary'}
      style={styles.digits}
    >
      {format.countdown(remainingSeconds * 1000)}
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
