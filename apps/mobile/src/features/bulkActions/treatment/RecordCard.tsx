import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, FormCard, TextField } from '../../../components';
import { useToday } from '../../../i18n';
import type { CalendarDate } from '../../../text';

/** Needs a `FormProvider` whose values include `date` and `diagnosis`. */
export function RecordCard(): ReactElement {
  const { t } = useTranslation('health');
  const today = useToday();
  const { control } = useFormContext<{ date: CalendarDate | null; diagnosis: string }>();
  return (
    <FormCard title={t('record.title')}>
      <DateField control={control} name="date" label={t('record.date')} maxDate={today} />
      <TextField
        control={control}
        name="diagnosis"
        label={t('record.diagnosis.treatment')}
        isOptional
      />
    </FormCard>
  );
}
