import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, DateInput, FormCard } from '../../../components';
import { useToday } from '../../../i18n';
import { getPresetPeriod, type Period, PERIOD_PRESETS, type PeriodPreset } from '../period';

export const DEFAULT_PRESET: PeriodPreset = 'last12Months';

type Choice = PeriodPreset | 'custom';

interface PeriodPickerProps {
  period: Period;
  onChange: (period: Period) => void;
}

/** A date chosen beyond the other end moves that end too, so the period is never reversed. */
export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation('reports');
  const today = useToday();
  const [choice, setChoice] = useState<Choice>(DEFAULT_PRESET);
  const { startDate, endDate } = period;
  const choices: Choice[] = [...PERIOD_PRESETS, 'custom'];

  function selectChoice(value: Choice) {
    setChoice(value);
    if (value !== 'custom') onChange(getPresetPeriod(value, today));
  }

  return (
    <>
      <ChipRow
        isWrapping
        label={t('period.label')}
        options={choices.map((value) => ({ value, label: t(`period.${value}`) }))}
        value={choice}
        onChange={selectChoice}
      />
      {choice === 'custom' && (
        <FormCard>
          <DateInput
            label={t('period.startDate')}
            value={startDate}
            maxDate={today}
            onChange={(date) =>
              date && onChange({ startDate: date, endDate: date > endDate ? date : endDate })
            }
          />
          <DateInput
            label={t('period.endDate')}
            value={endDate}
            maxDate={today}
            onChange={(date) =>
              date && onChange({ startDate: date < startDate ? date : startDate, endDate: date })
            }
          />
        </FormCard>
      )}
    </>
  );
}
