import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadedScreen, Notice, useToast } from '../../../components';
import type { Vaccination } from '../../../database';
import { useStore } from '../../../sync';
import {
  type AnimalFilter,
  type AnimalTarget,
  getAnimalTitle,
  joinDetails,
  listAnimalIds,
  TargetPickerField,
  useAnimal,
  useAnimals,
  useGroup,
} from '../../farm';
import { useUndoableWrite } from '../undoableWrites';
import { VaccinationForm } from '../forms/VaccinationForm';
import { useOnlyAnimalId, useVaccination } from '../hooks';
import { pickChangedFields } from '../pickChangedFields';
import {
  scheduleVaccinations,
  updateVaccinations,
  type VaccinationFields,
} from '../vaccinations/writes';

/** `vaccinationId` edits a vaccination. Without recipients, the form asks for them. */
type Props = StaticScreenProps<
  { vaccinationId?: string; animalId?: string; groupId?: string; animalIds?: string[] } | undefined
>;
type Recipients = Omit<NonNullable<Props['route']['params']>, 'vaccinationId'>;

function getRecipientFilter({ animalId, groupId, animalIds }: Recipients): AnimalFilter {
  return groupId ? { groupId } : { ids: animalId ? [animalId] : (animalIds ?? []) };
}

function getTargetRecipients(target: AnimalTarget | null): Recipients {
  if (!target) return {};
  return target.targetType === 'group'
    ? { groupId: target.targetId }
    : { animalId: target.targetId };
}

function NewVaccinationForm({ givenRecipients }: { givenRecipients: Recipients }) {
  const { t } = useTranslation(['health', 'common']);
  const writeWithUndo = useUndoableWrite();
  const [chosenTarget, setChosenTarget] = useState<AnimalTarget | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const onlyAnimalId = useOnlyAnimalId();
  const target =
    chosenTarget ?? (onlyAnimalId ? { targetType: 'animal', targetId: onlyAnimalId } : null);
  const hasGivenRecipients = Object.values(givenRecipients).some(Boolean);
  const recipients = hasGivenRecipients ? givenRecipients : getTargetRecipients(target);
  const filter = getRecipientFilter(recipients);
  const animals = useAnimals(filter).data ?? [];
  const group = useGroup(recipients.groupId).data;

  const headCount = animals.reduce((total, animal) => total + animal.headCount, 0);
  const subtitle =
    animals.length === 1 && animals[0]
      ? getAnimalTitle(animals[0])
      : joinDetails([group?.name, t('common:counts.head', { count: headCount })]);
  const error = isSubmitted && animals.length === 0 ? t('vaccination.noRecipients') : undefined;

  async function saveVaccinations(fields: Required<VaccinationFields>) {
    setIsSubmitted(true);
    if (animals.length === 0) return false;
    const vaccination = { ...fields, dueDate: fields.doneDate ?? fields.dueDate };
    const message = t(fields.doneDate ? 'vaccination.completed' : 'vaccination.scheduled');
    await writeWithUndo(message, async (writer) =>
      scheduleVaccinations(writer, vaccination, await listAnimalIds(writer.db, filter)),
    );
    return true;
  }

  const recipientField = hasGivenRecipients ? (
    error && <Notice isAlert tone="danger" message={error} />
  ) : (
    <TargetPickerField
      label={t('vaccination.recipients')}
      value={target}
      error={error}
      onChange={setChosenTarget}
    />
  );
  return (
    <VaccinationForm
      subtitle={hasGivenRecipients ? subtitle : undefined}
      recipients={animals}
      recipientField={recipientField}
      onSave={saveVaccinations}
    />
  );
}

function EditVaccinationForm({ vaccination }: { vaccination: Vaccination }) {
  const { t } = useTranslation();
  const store = useStore();
  const toast = useToast();
  const animal = useAnimal(vaccination.animalId).data;
  const [openedVaccination] = useState(vaccination);

  async function saveChanges(fields: Required<VaccinationFields>) {
    const changes = pickChangedFields<VaccinationFields>(openedVaccination, fields);
    await store.write((writer) => updateVaccinations(writer, [vaccination.id], changes));
    toast.show(t('saved'));
    return true;
  }

  return (
    <VaccinationForm
      subtitle={animal ? getAnimalTitle(animal) : undefined}
      recipients={animal ? [animal] : []}
      vaccination={openedVaccination}
      onSave={saveChanges}
    />
  );
}

function StoredVaccinationForm({ vaccinationId }: { vaccinationId: string }) {
  const { t } = useTranslation('health');
  return (
    <LoadedScreen title={t('vaccination.editTitle')} query={useVaccination(vaccinationId)}>
      {(vaccination) => <EditVaccinationForm vaccination={vaccination} />}
    </LoadedScreen>
  );
}

export function VaccinationFormScreen({ route: { params = {} } }: Props): ReactNode {
  const { vaccinationId, ...recipients } = params;
  return vaccinationId ? (
    <StoredVaccinationForm vaccinationId={vaccinationId} />
  ) : (
    <NewVaccinationForm givenRecipients={recipients} />
  );
}
