import type { SlotResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup, FieldFrame, FormCard, SectionLabel } from '../../../components';
import { useFormat } from '../../../i18n';
import { DayPicker } from './DayPicker';
import { useSlotDay } from './useSlotDay';

interface SlotPickerProps {
  freeSlots: SlotResponse[];
  value: string | null;
  error?: string;
  onChange: (slotId: string | null) => void;
}

export function SlotPicker({ freeSlots, value, error, onChange }: SlotPickerProps): ReactNode {
  const { t } = useTranslation('vets');
  const format = useFormat();
  const { dates, date, daySlots, setDate } = useSlotDay(freeSlots);
  if (date === undefined) return null;

  return (
    <>
      <SectionLabel title={t('bookingForm.date')} />
      <DayPicker
        dates={dates}
        value={date}
        onChange={(nextDate) => {
          setDate(nextDate);
          if (nextDate !== date && value !== null) onChange(null);
        }}
      />
      <FormCard>
        <FieldFrame label={t('bookingForm.time')} error={error}>
          <ChipGroup isWrapping role="radiogroup" label={t('bookingForm.time')}>
            {daySlots.map(({ id, start }) => (
              <View key={id} style={styles.slot}>
                <Chip
                  role="radio"
                  label={format.time(start)}
                  isSelected={id === value}
                  onPress={() => onChange(id)}
                />
              </View>
            ))}
          </ChipGroup>
        </FieldFrame>
      </FormCard>
    </>
  );
}

const styles = StyleSheet.create({ slot: { minWidth: '22%' } });
