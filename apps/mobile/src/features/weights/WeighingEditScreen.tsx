import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FormCard, FormScreen, LoadedScreen, useZodForm } from '../../components';
import { useFormat, useToday } from '../../i18n';
import { toInputText } from '../../text';
import {
  type Animal,
  type DatedWeight,
  DeleteEntryButton,
  deleteWeight,
  getAnimalTitle,
  getExactBirthDate,
  listWeights,
  LoadedAnimal,
  updateWeight,
  useConfirmWeight,
  useSnapshotQuery,
  WeightField,
} from '../farm';
import { useQuickWrite, useUndoableWrite } from '../health';
import { createWeightSchema } from './weighingSchema';

interface EditedWeight {
  weight: DatedWeight;
  /** The entry that a corrected weight is compared with: the previous one, or else the next. */
  adjacentWeight: DatedWeight | undefined;
}

function WeighingEditForm({ animal, weight, adjacentWeight }: EditedWeight & { animal: Animal }) {
  const { t } = useTranslation(['weights', 'farm', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const confirmWeight = useConfirmWeight();
  const write = useUndoableWrite();
  const tryWrite = useQuickWrite();
  const form = useZodForm(createWeightSchema(animal, today), {
    weightKg: toInputText(weight.weightKg),
    weighedOn: weight.weighedOn,
  });
  const { control } = form;
  const deleteEntry = () => tryWrite(t('common:deleted'), (writer) => deleteWeight(writer, weight));

  return (
    <FormScreen
      title={t('edit')}
      subtitle={getAnimalTitle(animal)}
      actions={<DeleteEntryButton form={form} onDelete={deleteEntry} />}
      form={form}
      onSubmit={async (correction) => {
        if (adjacentWeight && !(await confirmWeight(adjacentWeight, correction))) return;
        await write(
          t('form.saved', { weight: format.quantity(correction.weightKg, 'kg') }),
          (writer) => updateWeight(writer, weight, correction),
        );
        navigation.goBack();
      }}
    >
      <FormCard>
        <WeightField
          control={control}
          name="weightKg"
          isFlock={animal.isFlock}
          hint={weight.isEstimated ? t('form.estimateHint') : undefined}
        />
        <DateField
          control={control}
          name="weighedOn"
          label={t('farm:fields.date')}
          minDate={getExactBirthDate(animal)}
          maxDate={today}
        />
      </FormCard>
    </FormScreen>
  );
}

export function WeighingEditScreen({
  route,
}: StaticScreenProps<Pick<DatedWeight, 'animalId' | 'weighingId'>>): ReactNode {
  const { t } = useTranslation('weights');
  const { animalId, weighingId } = route.params;
  const query = useSnapshotQuery(
    ['editedWeight', animalId, weighingId],
    async (db): Promise<EditedWeight | null> => {
      const weights = await listWeights(db, [animalId]);
      const index = weights.findIndex((weight) => weight.weighingId === weighingId);
      const weight = weights[index];
      return weight ? { weight, adjacentWeight: weights[index - 1] ?? weights[index + 1] } : null;
    },
  );

  return (
    <LoadedAnimal title={t('edit')} animalId={animalId}>
      {(animal) => (
        <LoadedScreen title={t('edit')} query={query}>
          {(editedWeight) => <WeighingEditForm animal={animal} {...editedWeight} />}
        </LoadedScreen>
      )}
    </LoadedAnimal>
  );
}
