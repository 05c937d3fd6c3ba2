import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChipRow,
  Column,
  DateField,
  FieldFrame,
  NumberField,
  Row,
  useField,
} from '../../../components';
import { useToday } from '../../../i18n';
import { type AnimalDraft, type AnimalFormValues, getEarliestBirthDate } from './animalForm';

/** A birth date, or an approximate age where the date is unknown. */
export function BirthFields({
  form,
}: {
  form: UseFormReturn<AnimalFormValues, unknown, AnimalDraft>;
}): ReactElement {
  const { t } = useTranslation('farm');
  const today = useToday();
  const { control } = form;
  const { value: birthMode, setValue: setBirthMode } = useField(control, 'birthMode');
  const modeOptions = [
    { value: 'exact', label: t('form.exactBirthDate') },
    { value: 'approximate', label: t('form.approximateAge') },
  ];

  function changeMode(mode: unknown) {
    // An error in a hidden input would block saving with nothing to correct.
    form.resetField('ageYears');
    form.resetField('ageMonths');
    setBirthMode(mode);
  }

  return (
    <>
      <FieldFrame label={t('fields.age')} isOptional>
        <ChipRow
          isWrapping
          label={t('fields.age')}
          options={modeOptions}
          value={birthMode}
          onChange={changeMode}
        />
      </FieldFrame>
      {birthMode === 'exact' ? (
        <DateField
          control={control}
          name="birthDate"
          label={t('fields.birthDate')}
          minDate={getEarliestBirthDate(today)}
          maxDate={today}
          isOptional
        />
      ) : (
        <Row gap="md" align="flex-start">
          <Column isFlexible>
            <NumberField control={control} name="ageYears" label={t('form.ageYears')} />
          </Column>
          <Column isFlexible>
            <NumberField control={control} name="ageMonths" label={t('form.ageMonths')} isInteger />
          </Column>
        </Row>
      )}
    </>
  );
}
