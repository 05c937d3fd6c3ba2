import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  LoadedScreen,
  NoResults,
  QueryView,
  Screen,
  SearchField,
} from '../../../components';
import type { HealthRecord, HealthRecordType } from '../../../database';
import { AnimalRow, useAnimal, useAnimals } from '../../farm';
import { NoAnimalsState } from '../components/NoAnimalsState';
import { RecordForm } from '../forms/RecordForm';
import { useHealthRecord, useOnlyAnimalId } from '../hooks';

/** `recordId` edits a record. Without `animalId`, a new record starts with the choice of animal. */
type Props = StaticScreenProps<
  { recordId?: string; animalId?: string; type?: HealthRecordType } | undefined
>;

function AnimalChoice({ onSelect }: { onSelect: (animalId: string) => void }) {
  const { t } = useTranslation('health');
  const [search, setSearch] = useState('');
  const empty = search ? <NoResults onReset={() => setSearch('')} /> : <NoAnimalsState />;
  return (
    <Screen title={t('record.chooseAnimal')} isScrollable={false}>
      <SearchField value={search} onChangeText={setSearch} placeholder={t('searchAnimals')} />
      <QueryView query={useAnimals({ search })} empty={empty}>
        {(animals) => (
          <CardList
            data={animals}
            keyExtractor={({ id }) => id}
            renderItem={(animal) => (
              <AnimalRow animal={animal} onPress={() => onSelect(animal.id)} />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

interface AnimalRecordFormProps {
  animalId: string;
  record?: HealthRecord;
  initialType?: HealthRecordType;
}

function AnimalRecordForm({ animalId, ...formProps }: AnimalRecordFormProps) {
  const { t } = useTranslation('health');
  return (
    <LoadedScreen title={t('record.title')} query={useAnimal(animalId)}>
      {(animal) => <RecordForm animal={animal} {...formProps} />}
    </LoadedScreen>
  );
}

function EditRecordForm({ recordId }: { recordId: string }) {
  const { t } = useTranslation('health');
  return (
    <LoadedScreen title={t('record.editTitle')} query={useHealthRecord(recordId)}>
      {(record) => <AnimalRecordForm animalId={record.animalId} record={record} />}
    </LoadedScreen>
  );
}

function NewRecordForm({ initialType }: { initialType?: HealthRecordType }) {
  const [chosenAnimalId, setChosenAnimalId] = useState<string>();
  const onlyAnimalId = useOnlyAnimalId();
  const animalId = chosenAnimalId ?? onlyAnimalId;
  if (!animalId) return <AnimalChoice onSelect={setChosenAnimalId} />;
  return <AnimalRecordForm animalId={animalId} initialType={initialType} />;
}

export function HealthRecordFormScreen({ route: { params = {} } }: Props): ReactNode {
  const { recordId, animalId, type } = params;
  if (recordId) return <EditRecordForm recordId={recordId} />;
  if (animalId) return <AnimalRecordForm animalId={animalId} initialType={type} />;
  return <NewRecordForm initialType={type} />;
}
