import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, ListCard, ListRow, LoadedScreen, Text, useZodForm } from '../../../components';
import { fieldSchemas, useFormat, useToday } from '../../../i18n';
import { type Animal, type AnimalFilter, sumHeadCounts, useAnimals } from '../../farm';
import { MAX_NAME_LENGTH, type Treatment } from '../../health';
import {
  MedicationPickerSheet,
  MedicationRow,
  MedicationWarnings,
  RetiredMedicationNotice,
  ReviewBadge,
  useMedication,
} from '../../reference';
import { DoseReview } from './DoseReview';
import { RecordCard } from './RecordCard';
import { SpeciesSection } from './SpeciesSection';
import { TypedMedicineForm } from './TypedMedicineForm';
import { useRegimens } from './useRegimens';

function BulkTreatment({ animals }: { animals: Animal[] }): ReactNode {
  const { t } = useTranslation(['bulkActions', 'doseCalculator', 'common']);
  const today = useToday();
  const format = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isMedicineTyped, setIsMedicineTyped] = useState(false);
  const [treatment, setTreatment] = useState<Treatment | null>(null);
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());
  const form = useZodForm(
    z.object({
      medicationId: z.string().nullable(),
      date: fieldSchemas.date({ max: today }),
      diagnosis: fieldSchemas.optionalText(MAX_NAME_LENGTH),
    }),
    { medicationId: null, date: today, diagnosis: '' },
  );
  const { control } = form;
  const [medicationId, date] = useWatch({ control, name: ['medicationId', 'date'] });
  const medication = useMedication(medicationId).data ?? null;
  const { choices, regimens } = useRegimens(medication, animals);
  const headCount = sumHeadCounts(animals);
  const openPicker = () => setIsPickerOpen(true);

  if (isMedicineTyped) return <TypedMedicineForm animals={animals} />;
  if (treatment && regimens) {
    return (
      <DoseReview
        {...{ animals, treatment, regimens, excludedIds }}
        onExcludedIdsChange={setExcludedIds}
        onBack={() => setTreatment(null)}
      />
    );
  }
  return (
    <FormScreen
      title={t('treatment.title')}
      subtitle={t('common:counts.head', { count: headCount })}
      form={form}
      submitLabel={t('treatment.calculate')}
      isSubmitDisabled={regimens === null}
      onSubmit={(values) =>
        medication &&
        setTreatment({ ...values, medicationName: format.localized(medication, 'name') })
      }
    >
      <ListCard>
        {medication ? (
          <MedicationRow medication={medication} onPress={openPicker} />
        ) : (
          <ListRow
            icon="pill"
            tone="success"
            title={t('doseCalculator:chooseMedication')}
            subtitle={t('treatment.hint')}
            onPress={openPicker}
          />
        )}
        {!medication && (
          <ListRow
            icon="pencil-outline"
            tone="neutral"
            title={t('typed.title')}
            subtitle={t('typed.entryHint')}
            onPress={() => setIsMedicineTyped(true)}
          />
        )}
      </ListCard>
      {medication?.isRetired && <RetiredMedicationNotice />}
      {choices.map((choice) => (
        <SpeciesSection key={choice.species} choice={choice} date={date ?? today} />
      ))}
      {medication && (
        <>
          <FormProvider {...form}>
            <RecordCard />
          </FormProvider>
          <MedicationWarnings medication={medication} />
          <Text variant="caption">
            {t('doseCalculator:source', { name: medication.sourceName })}
          </Text>
          <ReviewBadge item={medication} />
        </>
      )}
      <MedicationPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        species={animals[0]?.species}
        value={medicationId ?? undefined}
        onSelect={({ id }) => form.setValue('medicationId', id, { shouldDirty: true })}
      />
    </FormScreen>
  );
}

/** Treats the active animals among `animalIds`, or those of `groupId`. */
export function BulkTreatmentScreen({
  route: { params },
}: StaticScreenProps<{ animalIds: readonly string[] } | { groupId: string }>): ReactNode {
  const { t } = useTranslation('bulkActions');
  const filter: AnimalFilter = 'groupId' in params ? params : { ids: params.animalIds };
  return (
    <LoadedScreen title={t('treatment.title')} query={useAnimals(filter)}>
      {(animals) => <BulkTreatment animals={animals} />}
    </LoadedScreen>
  );
}
