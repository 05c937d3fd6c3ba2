import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormScreen, LoadedScreen, useToast, useZodForm } from '../../../components';
import { getErrorMessage, useToday } from '../../../i18n';
import { useStore, type Writer } from '../../../sync';
import { getAnimalTitle } from '../animalText';
import { LoadedAnimal } from '../components/LoadedAnimal';
import { FarmError } from '../FarmError';
import { useSnapshotQuery } from '../hooks';
import { suggestTags } from '../tags';
import type { Animal, Species } from '../types';
import { useConfirmWeight } from '../useConfirmWeight';
import { AnimalFields } from './AnimalFields';
import {
  type AnimalDraft,
  type AnimalFormValues,
  createAnimalSchema,
  EMPTY_FORM_VALUES,
  pickEditedFields,
  toFormValues,
} from './animalForm';
import { saveAnimalEdits, saveNewAnimal } from './saveAnimal';

/** Without `animalId`, the other parameters fill in a new animal. */
interface AnimalFormParams {
  animalId?: string;
  tag?: string;
  species?: Species;
  groupId?: string | null;
}

/** The returned function resolves to false, with the error under the field, when the tag is taken. */
function useSaveAnimal(form: UseFormReturn<AnimalFormValues, unknown, AnimalDraft>) {
  const { t } = useTranslation('farm');
  const store = useStore();
  const toast = useToast();
  return async (draft: AnimalDraft, write: (writer: Writer) => Promise<void>): Promise<boolean> => {
    try {
      await store.write(write);
    } catch (error) {
      if (!(error instanceof FarmError)) throw error;
      form.setError('tag', { message: getErrorMessage(error) }, { shouldFocus: true });
      return false;
    }
    toast.show(t('form.saved', { title: getAnimalTitle(draft) }));
    return true;
  };
}

interface NewAnimalFormProps {
  initialValues: AnimalFormValues;
  isTagSuggested: boolean;
  onAddAnother: (saved: AnimalDraft) => void;
}

function NewAnimalForm({ initialValues, isTagSuggested, onAddAnother }: NewAnimalFormProps) {
  const { t } = useTranslation('farm');
  const navigation = useNavigation();
  const today = useToday();
  const form = useZodForm(createAnimalSchema(today, false), initialValues);
  const saveAnimal = useSaveAnimal(form);

  const createSubmitHandler =
    (onSaved: (draft: AnimalDraft) => void) => async (draft: AnimalDraft) => {
      if (await saveAnimal(draft, (writer) => saveNewAnimal(writer, draft, today))) onSaved(draft);
    };

  return (
    <FormScreen
      title={t('form.newTitle')}
      actions={
        <Button
          isCompact
          variant="text"
          label={t('form.withoutTag')}
          onPress={() => navigation.dispatch(StackActions.replace('FlockForm'))}
        />
      }
      form={form}
      onSubmit={createSubmitHandler(() => navigation.goBack())}
      secondarySubmit={{ label: t('form.saveAndAdd'), onSubmit: createSubmitHandler(onAddAnother) }}
    >
      <AnimalFields form={form} tagHint={isTagSuggested ? t('form.tagHint') : undefined} />
    </FormScreen>
  );
}

/** Each "save and add another" mounts a fresh form that keeps what a batch of animals has in common. */
function NewAnimalScreen({ tag, species, groupId }: AnimalFormParams) {
  const { t } = useTranslation('farm');
  const [{ formIndex, presets }, setBatch] = useState<{
    formIndex: number;
    presets: Partial<AnimalFormValues>;
  }>({
    formIndex: 0,
    presets: { tag, species: species ?? null, groupId: groupId ?? null },
  });
  const tagQuery = useSnapshotQuery(['suggestedTag', formIndex], (db) => suggestTags(db));

  return (
    <LoadedScreen title={t('form.newTitle')} query={tagQuery}>
      {([suggestedTag = '']) => (
        <NewAnimalForm
          key={formIndex}
          initialValues={{ ...EMPTY_FORM_VALUES, ...presets, tag: presets.tag ?? suggestedTag }}
          isTagSuggested={presets.tag === undefined}
          onAddAnother={({ species, sex, breed, groupId, acquiredOn }) =>
            setBatch({
              formIndex: formIndex + 1,
              presets: { species, sex, breed: breed ?? '', groupId, acquiredOn },
            })
          }
        />
      )}
    </LoadedScreen>
  );
}

function EditAnimalForm({ animal }: { animal: Animal }) {
  const { t } = useTranslation('farm');
  const navigation = useNavigation();
  const today = useToday();
  const confirmWeight = useConfirmWeight();
  const [initialValues] = useState(() => toFormValues(animal, today));
  const form = useZodForm(createAnimalSchema(today, animal.isFlock), initialValues);
  const saveAnimal = useSaveAnimal(form);

  async function submitForm(draft: AnimalDraft) {
    const edits = pickEditedFields(draft, initialValues, form.getValues());
    const { weightKg } = edits;
    if (weightKg && !(await confirmWeight(animal, { weightKg, weighedOn: today }))) return;
    if (await saveAnimal(draft, (writer) => saveAnimalEdits(writer, animal.id, edits, today)))
      navigation.goBack();
  }

  return (
    <FormScreen title={t('form.editTitle')} form={form} onSubmit={submitForm}>
      <AnimalFields form={form} animal={animal} />
    </FormScreen>
  );
}

function EditAnimalScreen({ animalId }: { animalId: string }) {
  const { t } = useTranslation('farm');
  return (
    <LoadedAnimal title={t('form.editTitle')} animalId={animalId}>
      {(animal) => <EditAnimalForm animal={animal} />}
    </LoadedAnimal>
  );
}

export function AnimalFormScreen({
  route,
}: StaticScreenProps<Readonly<AnimalFormParams> | undefined>): ReactElement {
  const { animalId, ...presets } = route.params ?? {};
  return animalId ? <EditAnimalScreen animalId={animalId} /> : <NewAnimalScreen {...presets} />;
}
