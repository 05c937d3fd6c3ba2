import { type ReactNode, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChoiceField,
  Column,
  FormCard,
  FormScreen,
  NumberField,
  Row,
  Text,
  TextField,
  useZodForm,
} from '../../../components';
import { useToday } from '../../../i18n';
import { type Animal, SPECIES } from '../../farm';
import { getApplicableProducts, WithdrawalFields } from '../../health';
import { DoseReview } from './DoseReview';
import { RecordCard } from './RecordCard';
import {
  createTypedMedicineSchema,
  DOSE_BASES,
  getTypedMedicineValues,
  type TypedMedicine,
} from './typedMedicine';

/** Treats one species with a medicine that the reference lacks, from figures typed off its label. */
export function TypedMedicineForm({ animals }: { animals: Animal[] }): ReactNode {
  const { t } = useTranslation(['bulkActions', 'health', 'common']);
  const today = useToday();
  const [medicine, setMedicine] = useState<TypedMedicine | null>(null);
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());
  const presentSpecies = SPECIES.filter((value) =>
    animals.some((animal) => animal.species === value),
  );
  const [onlySpecies = null] = presentSpecies.length === 1 ? presentSpecies : [];
  const form = useZodForm(
    createTypedMedicineSchema(today),
    getTypedMedicineValues(onlySpecies, today),
  );
  const { control } = form;
  const [species, doseBasis, date] = useWatch({ control, name: ['species', 'doseBasis', 'date'] });

  if (medicine) {
    return (
      <DoseReview
        {...medicine}
        animals={animals.filter((animal) => animal.species === species)}
        excludedIds={excludedIds}
        onExcludedIdsChange={setExcludedIds}
        onBack={() => setMedicine(null)}
      />
    );
  }
  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('typed.title')}
        form={form}
        submitLabel={t('treatment.calculate')}
        onSubmit={setMedicine}
      >
        <FormCard>
          <TextField control={control} name="medicationName" label={t('health:record.medicine')} />
          {onlySpecies === null && (
            <ChoiceField
              control={control}
              name="species"
              label={t('typed.species')}
              hint={t('typed.speciesHint')}
              options={presentSpecies.map((value) => ({
                value,
                label: t(`common:speciesPlural.${value}`),
              }))}
            />
          )}
          <ChoiceField
            control={control}
            name="doseBasis"
            label={t('typed.doseBasis')}
            options={DOSE_BASES.map((value) => ({ value, label: t(`typed.${value}`) }))}
          />
          <Row gap="md" align="flex-start">
            <Column isFlexible>
              <NumberField
                control={control}
                name="volumeMl"
                label={t('typed.volume')}
                unit={t('common:units.ml')}
              />
            </Column>
            {doseBasis === 'per_kg' && (
              <Column isFlexible>
                <NumberField
                  control={control}
                  name="perWeightKg"
                  label={t('typed.perWeight')}
                  unit={t('common:units.kg')}
                />
              </Column>
            )}
          </Row>
          <Text variant="caption">{t('typed.hint')}</Text>
        </FormCard>
        {species && (
          <FormCard title={t('health:withdrawal.title')}>
            <WithdrawalFields products={getApplicableProducts({ species })} firstDoseDate={date} />
          </FormCard>
        )}
        <RecordCard />
      </FormScreen>
    </FormProvider>
  );
}
