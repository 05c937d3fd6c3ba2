import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NumberField, SwitchField } from '../../../components';
import type { VaccinationValues } from './vaccinationSchema';

/** Needs a `FormProvider` of `VaccinationValues`. */
export function RepetitionFields(): ReactNode {
  const { t } = useTranslation('health');
  const { control } = useFormContext<VaccinationValues>();
  const boosterAfterDays = useWatch({ control, name: 'boosterAfterDays' });
  return (
    <>
      <NumberField
        isOptional
        isInteger
        control={control}
        name="repeatIntervalMonths"
        label={t('vaccination.repeat')}
        unit={t('units.months')}
        hint={t('vaccination.repeatHint')}
      />
      {boosterAfterDays !== null && (
        <SwitchField
          control={control}
          name="isFirstDose"
          label={t('vaccination.firstDose')}
          hint={t('vaccination.booster', { count: boosterAfterDays })}
        />
      )}
    </>
  );
}
