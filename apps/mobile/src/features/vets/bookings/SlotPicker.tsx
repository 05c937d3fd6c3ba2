import type { SlotResponse } from '@yaylov/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup, FieldFrame, FormCard, SectionLabel } from '../../../components';
import { useFormat } from '../../../i18n';
import type { CalendarDate } from '../../../text';
import { DayPicker } from './DayPicker';
import { groupSlotsByDate } from './rules';

interface SlotPickerProps {
  freeSlots: SlotResponse[];
  value: string | null;
  error?: string;
  onChange: (slotId: string | null) => void;
}

export function SlotPicker({ freeSlots, value, error, onChange }: SlotPickerProps): ReactNode {
  const { t } = useTranslation('vets');
  const format = useFormat();
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const slotsByDate = groupSlotsByDate(freeSlots);
  const dates = [...slotsByDate.keys()];
  const date = chosenDate !== null && slotsByDate.has(chosenDate) ? chosenDate : dates[0];
  if (date === undefined) return null;

  const slots = slotsByDate.get(date) ?? [];
  return (
    <>
      <SectionLabel title={t('bookingForm.date')} />
      <DayPicker
        dates={dates}
        value={date}
        onChange={(nextDate) => {
          setChosenDate(nextDate);
          if (nextDate !== date && value !== null) onChange(null);
        }}
      />
      <FormCard>
        <FieldFrame label={t('bookingForm.time')} error={error}>
          <ChipGroup isWrapping role="radiogroup" label={t('bookingForm.time')}>
            {slots.map(({ id, start }) => (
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

const styles = StyleSheet.create({ slot: { minWidth: '31%' } });
