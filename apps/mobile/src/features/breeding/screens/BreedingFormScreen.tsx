import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChoiceField,
  DateField,
  FormCard,
  FormScreen,
  LoadedScreen,
  Notice,
  TextField,
  useToast,
  useZodForm,
} from '../../../components';
import type { Breeding } from '../../../database';
import { useFormat, useToday } from '../../../i18n';
import { countDaysBetween } from '../../../text';
import {
  type Animal,
  AnimalPickerField,
  DeleteEntryButton,
  getAnimalTitle,
  getExactBirthDate,
  LoadedAnimal,
  useHeadCount,
  useSnapshotQuery,
} from '../../farm';
import { BIRTH_REMINDERS, useDeleteRows, useReminderSetting, useUndoableWrite } from '../../health';
import {
  type BreedingDraft,
  createBreedingSchema,
  EDITABLE_STATUSES,
  getBreedingValues,
  METHODS,
} from '../breedingForm';
import { listBreedings } from '../queries';
import { getExpectedBirthDate } from '../rules';
import { createBreeding, updateBreeding } from '../writes';

interface BreedingFormProps {
  title: string;
  animal: Animal;
  /** Undefined for a new breeding. */
  breeding: Breeding | undefined;
}

function BreedingForm({ title, animal, breeding }: BreedingFormProps) {
  const { t } = useTranslation(['breeding', 'farm']);
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const toast = useToast();
  const write = useUndoableWrite();
  const reminderSetting = useReminderSetting();
  const deleteRows = useDeleteRows();
  const form = useZodForm(createBreedingSchema(animal, today), getBreedingValues(breeding, today));
  const { control } = form;
  const [method, bredOn, status] = useWatch({ control, name: ['method', 'bredOn', 'status'] });
  const { field: sire } = useController({ control, name: 'sireId' });
  const sireFilter = { species: animal.species, sex: 'male', isFlock: false } as const;
  const hasSires = Boolean(useHeadCount(sireFilter).data);
  const canPickSire = method === 'mating' && (hasSires || sire.value !== null);
  const isOpen = status === 'unchecked' || status === 'confirmed';
  const expectedDate = getExpectedBirthDate(animal.species, bredOn ?? today);
  const { leadDayCount } = BIRTH_REMINDERS;
  const willRemind =
    reminderSetting.status !== 'off' &&
    expectedDate !== null &&
    countDaysBetween(today, expectedDate) > leadDayCount;

  async function submitForm(draft: BreedingDraft) {
    await write(t('form.saved'), (writer) =>
      breeding
        ? updateBreeding(writer, breeding, draft)
        : createBreeding(writer, { ...draft, animalId: animal.id }),
    );
    navigation.goBack();
    reminderSetting.requestPermission().catch(toast.showError);
  }

  return (
    <FormScreen
      title={title}
      subtitle={getAnimalTitle(animal)}
      actions={
        breeding && (
          <DeleteEntryButton form={form} onDelete={() => deleteRows('breeding', [breeding.id])} />
        )
      }
      form={form}
      onSubmit={submitForm}
    >
      <FormCard>
        <ChoiceField
          control={control}
          name="method"
          label={t('form.method')}
          options={METHODS.map((value) => ({ value, label: t(`method.${value}`) }))}
        />
        <DateField
          control={control}
          name="bredOn"
          label={t('farm:fields.date')}
          minDate={getExactBirthDate(animal)}
          maxDate={today}
        />
        {expectedDate !== null && isOpen && (
          <Notice
            icon="calendar-heart"
            title={t('expectedOn', { date: format.date(expectedDate) })}
            message={willRemind ? t('form.reminderHint', { count: leadDayCount }) : null}
          />
        )}
        {expectedDate === null && (
          <DateField
            control={control}
            name="expectedBirthOn"
            label={t('form.expectedBirthOn')}
            minDate={bredOn}
            isOptional
          />
        )}
        {canPickSire && (
          <AnimalPickerField
            label={t('form.sire')}
            value={sire.value}
            onChange={sire.onChange}
            filter={sireFilter}
            isOptional
          />
        )}
        {!(canPickSire && sire.value) && (
          <TextField
            control={control}
            name="sireName"
            label={t(method === 'mating' ? 'form.outsideSire' : 'form.semen')}
            isOptional
          />
        )}
      </FormCard>
      {breeding && status !== 'birth' && (
        <FormCard>
          <ChoiceField
            control={control}
            name="status"
            label={t('check.question')}
            options={EDITABLE_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
          />
          {status !== 'unchecked' && (
            <DateField
              control={control}
              name="statusDate"
              label={t('check.date')}
              minDate={bredOn}
              maxDate={today}
            />
          )}
        </FormCard>
      )}
    </FormScreen>
  );
}

/** Edits the breeding `breedingId`, or adds one. */
export function BreedingFormScreen({
  route,
}: StaticScreenProps<{ animalId: string; breedingId?: string }>): ReactNode {
  const { t } = useTranslation('breeding');
  const { animalId, breedingId } = route.params;
  const title = t(breedingId ? 'form.editTitle' : 'form.title');
  const query = useSnapshotQuery(['breedingForm', animalId], (db) => listBreedings(db, animalId));

  return (
    <LoadedAnimal title={title} animalId={animalId}>
      {(animal) => (
        <LoadedScreen title={title} query={query}>
          {(breedings) => (
            <BreedingForm
              title={title}
              animal={animal}
              breeding={breedings.find(({ id }) => id === breedingId)}
            />
          )}
        </LoadedScreen>
      )}
    </LoadedAnimal>
  );
}
