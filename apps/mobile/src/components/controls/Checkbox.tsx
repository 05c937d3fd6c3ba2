import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radius, sizes, spacing } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

/** The circle of a checkbox or radio button, for a control that is pressable as a whole. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return (
    <View style={[styles.mark, isSelected && styles.selectedMark]}>
      {isSelected && <Icon name="check-bold" size="xs" color="onPrimary" />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isLabelHidden?: boolean;
  isDisabled?: boolean;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isLabelHidden,
  isDisabled,
}: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.checkbox}
    >
      <SelectionMark isSelected={isChecked} />
      {!isLabelHidden && <Text style={styles.label}>{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: sizes.selectionMark,
    height: sizes.selectionMark,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: borderWidths.control,
    borderColor: colors.controlBorder,
  },
  selectedMark: { borderColor: colors.primary, backgroundColor: colors.primary },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radius.input,
  },
  label: { flex: 1 },
});
