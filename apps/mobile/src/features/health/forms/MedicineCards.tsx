import type { Dosage, Medication } from '@yaylov/api-client';
import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FieldFrame,
  FormCard,
  Notice,
  NumberField,
  OptionCards,
  SuggestionField,
  Text,
} from '../../../components';
import { useFormat } from '../../../i18n';
import { type Animal, joinDetails } from '../../farm';
import {
  getCourseDayCount,
  getDosagesForSpecies,
  useMedication,
  useMedications,
  useMedicationText,
} from '../../reference';
import { getApplicableProducts } from '../withdrawal/rules';
import type { RecordValues } from './recordSchema';
import { WithdrawalFields } from './WithdrawalFields';
import { getWithdrawalValues } from './withdrawalSchema';

function getDosageValues(dosage: Dosage | undefined) {
  return getWithdrawalValues(dosage && { ...dosage, courseDayCount: getCourseDayCount(dosage) });
}

/** The medicine, its dose and its withdrawal. Needs a `FormProvider` of `RecordValues`. */
export function MedicineCards({
  animal,
}: {
  animal: Pick<Animal, 'species' | 'sex' | 'isFlock'>;
}): ReactNode {
  const { t } = useTranslation(['health', 'common']);
  const format = useFormat();
  const medicationText = useMedicationText();
  const { control, setValue } = useFormContext<RecordValues>();
  const [medicationId, medicationName, date] = useWatch({
    control,
    name: ['medicationId', 'medicationName', 'date'],
  });
  const medications = useMedications().data ?? [];
  const medication = useMedication(medicationId).data;
  const dosages = medication ? getDosagesForSpecies(medication, animal.species) : [];
  const [dosageIndex, setDosageIndex] = useState<number | null>(null);

  const getDosageText = (dosage: Dosage) =>
    joinDetails([medicationText.doseRate(dosage), medicationText.routes(dosage)]);

  /** Without a dosage the periods become unknown, so another medicine's figures never remain. */
  function applyDosage(dosage: Dosage | undefined) {
    const values = getDosageValues(dosage);
    for (const name of Object.keys(values) as (keyof typeof values)[]) {
      setValue(name, values[name], { shouldDirty: true });
    }
  }

  function selectMedication(selected: Medication | null) {
    const candidates = selected ? getDosagesForSpecies(selected, animal.species) : [];
    setValue('medicationId', selected?.id ?? null, { shouldDirty: true });
    setDosageIndex(null);
    // The indication has to be chosen first only when the dosages differ in their periods.
    const variants = new Set(candidates.map((dosage) => JSON.stringify(getDosageValues(dosage))));
    applyDosage(variants.size === 1 ? candidates[0] : undefined);
  }

  function selectDosage(index: number) {
    setDosageIndex(index);
    applyDosage(dosages[index]);
  }

  const [onlyDosage] = dosages.length === 1 ? dosages : [];
  return (
    <>
      <FormCard title={t('record.medicineCard')}>
        <SuggestionField
          isOptional
          control={control}
          name="medicationName"
          label={t('record.medicine')}
          placeholder={t('record.medicinePlaceholder')}
          hint={medication ? medicationText.summary(medication) : undefined}
          listLabel={t('chooseFromList')}
          hasSelection={medicationId !== null}
          options={medications.map((item) => ({
            value: item,
            label: format.localized(item, 'name'),
            description: medicationText.summary(item),
          }))}
          onSelect={selectMedication}
        />
        {medication && dosages.length === 0 && (
          <Notice isAlert tone="danger" message={t('record.speciesNotListed')} />
        )}
        {dosages.length > 1 && (
          <FieldFrame label={t('record.indication')}>
            <OptionCards
              label={t('record.indication')}
              value={dosageIndex}
              options={dosages.map((dosage, index) => ({
                value: index,
                label: format.localized(dosage, 'indication'),
                description: getDosageText(dosage),
              }))}
              onChange={selectDosage}
            />
          </FieldFrame>
        )}
        <NumberField
          isOptional
          control={control}
          name="doseMl"
          label={t(animal.isFlock ? 'record.dosePerHead' : 'record.dose')}
          unit={t('common:units.ml')}
          hint={onlyDosage && t('record.labelDose', { dose: getDosageText(onlyDosage) })}
        />
      </FormCard>
      {medicationName.trim() !== '' && (
        <FormCard title={t('withdrawal.title')}>
          <Text variant="caption">{t('withdrawal.checkBottle')}</Text>
          <WithdrawalFields products={getApplicableProducts(animal)} firstDoseDate={date} />
        </FormCard>
      )}
    </>
  );
}
