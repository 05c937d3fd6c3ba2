import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, type Tone, tones } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  tone?: Tone;
}

export function ProgressBar({ label, progress, tone = 'primary' }: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: sizes.progressBar, borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { flex: 1, borderRadius: radius.pill },
});
