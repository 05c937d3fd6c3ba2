import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { borderWidths, colors, radius, sizes, spacing } from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import type { PictureName } from '../basics/pictures';
import { Text } from '../basics/Text';

/** One choice of a chip row, choice field or select sheet. */
export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  picture?: PictureName;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  isSelected,
  isDisabled,
  icon,
  role = isSelected === undefined ? 'button' : 'checkbox',
}: ChipProps): ReactNode {
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.pill, isSelected && styles.selected, pressed && styles.pressed]}>
          {icon && <Icon name={icon} size="sm" color={color} />}
          <Text
            variant="label"
            color={isDisabled ? 'textMuted' : color}
            weight={isSelected ? 'bold' : 'semibold'}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

interface ChipGroupProps {
  label?: string;
  /** Wraps onto further lines. By default the row scrolls from one screen edge to the other. */
  isWrapping?: boolean;
}

export function ChipGroup({
  label,
  isWrapping,
  role = 'group',
  children,
}: ChipGroupProps & { role?: 'group' | 'radiogroup'; children: ReactNode }): ReactNode {
  const group = (
    <View role={role} aria-label={label} style={[styles.group, isWrapping && styles.wrapping]}>
      {children}
    </View>
  );
  if (isWrapping) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {group}
    </ScrollView>
  );
}

interface ChipRowProps<Value> extends ChipGroupProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A single choice among chips. */
export function ChipRow<Value>({
  options,
  value,
  onChange,
  ...props
}: ChipRowProps<Value>): ReactNode {
  return (
    <ChipGroup role="radiogroup" {...props}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  pressed: { backgroundColor: colors.pressed },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.xs,
  },
  scrollContent: { paddingHorizontal: spacing.gutter },
});
