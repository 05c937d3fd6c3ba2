import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipGroup, Text, Touchable } from '../../../components';
import { useFormat } from '../../../i18n';
import { type CalendarDate, toLocalDate } from '../../../text';
import { borderWidths, colors, radius, sizes, spacing } from '../../../theme';

interface DayPickerProps {
  dates: CalendarDate[];
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function DayPicker({ dates, value, onChange }: DayPickerProps): ReactNode {
  const { t } = useTranslation('vets');
  const format = useFormat();
  return (
    <ChipGroup role="radiogroup" label={t('bookingForm.date')}>
      {dates.map((date) => {
        const isSelected = date === value;
        const captionColor = isSelected ? 'onPrimary' : 'textMuted';
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${format.weekday(date)}, ${format.date(date)}`}
            pressedColor={isSelected ? colors.primaryPressed : colors.pressed}
            style={[styles.day, isSelected && styles.selected]}
            onPress={() => onChange(date)}
          >
            <Text variant="badge" color={captionColor}>
              {format.weekday(date)}
            </Text>
            <Text variant="heading" color={isSelected ? 'onPrimary' : 'text'}>
              {toLocalDate(date).getDate()}
            </Text>
            <Text variant="caption" color={captionColor}>
              {format.shortMonth(date)}
            </Text>
          </Touchable>
        );
      })}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  day: {
    minWidth: sizes.header,
    alignItems: 'center',
    marginVertical: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.card,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
