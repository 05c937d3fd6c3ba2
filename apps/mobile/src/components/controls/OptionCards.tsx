import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radius, sizes, spacing } from '../../theme';
import { Icon } from '../basics/Icon';
import { Picture } from '../basics/Picture';
import { Text } from '../basics/Text';
import { SelectionMark } from './Checkbox';
import type { Option } from './Chip';
import { Touchable } from './Touchable';

interface OptionCardsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** `cards` are full-width rows; `pictures` is a grid of three columns. */
  variant?: 'cards' | 'pictures';
}

/** A single choice among large cards. */
export function OptionCards<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'cards',
}: OptionCardsProps<Value>): ReactNode {
  const isGrid = variant === 'pictures';
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, isGrid && styles.grid]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            accessibilityHint={option.description}
            onPress={() => onChange(option.value)}
            style={[styles.card, isGrid ? styles.cell : styles.row, isSelected && styles.selected]}
          >
            {option.picture && <Picture name={option.picture} size={sizes.chip} />}
            {option.icon && <Icon name={option.icon} size="lg" color="primary" />}
            {isGrid ? (
              <GridLabel label={option.label} isSelected={isSelected} />
            ) : (
              <RowLabel option={option} isSelected={isSelected} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

function GridLabel({ label, isSelected }: { label: string; isSelected: boolean }): ReactNode {
  return (
    <>
      <Text variant="badge" align="center" color={isSelected ? 'primary' : 'text'}>
        {label}
      </Text>
      {isSelected && (
        <View style={styles.cornerMark}>
          <Icon name="check-circle" size="sm" color="primary" />
        </View>
      )}
    </>
  );
}

function RowLabel({
  option,
  isSelected,
}: {
  option: Option<unknown>;
  isSelected: boolean;
}): ReactNode {
  return (
    <>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{option.label}</Text>
        {option.description ? (
          <Text variant="caption" color="neutral">
            {option.description}
          </Text>
        ) : null}
      </View>
      <SelectionMark isSelected={isSelected} />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  card: {
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.header,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  cell: {
    flexBasis: '30%',
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  texts: { flex: 1 },
  cornerMark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
