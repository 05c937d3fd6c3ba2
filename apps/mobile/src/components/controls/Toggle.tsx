import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '../../theme';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

/**
 * The picture of a switch. The row around it is the control, because the platform's
 * Switch is smaller than the 48-point target.
 */
export function ToggleMark({ isOn }: { isOn: boolean }): ReactNode {
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={styles.thumb} />
    </View>
  );
}

export interface ToggleProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** A labelled switch inside a card or a sheet. In a `ListCard`, use `SwitchRow`. */
export function Toggle({ label, description, isOn, onChange, isDisabled }: ToggleProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text weight="semibold">{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      <ToggleMark isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    borderRadius: radius.input,
  },
  texts: { flex: 1 },
  track: {
    width: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: sizes.counter,
    height: sizes.counter,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
});
