import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, FieldFrame } from '../../../components';
import { type Weekday, WEEKDAYS } from './periods';
import { useWeekdayLabel } from './useWeekdayLabel';

interface WeekdaysFieldProps {
  value: Weekday[];
  error?: string;
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdaysField({ value, error, onChange }: WeekdaysFieldProps): ReactNode {
  const { t } = useTranslation('vetConsole');
  const getWeekdayLabel = useWeekdayLabel();
  const toggleWeekday = (weekday: Weekday) =>
    onChange(
      value.includes(weekday) ? value.filter((day) => day !== weekday) : [...value, weekday],
    );
  return (
    <FieldFrame label={t('schedule.days')} error={error}>
      <ChipGroup isWrapping label={t('schedule.days')}>
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            label={getWeekdayLabel(weekday)}
            isSelected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
