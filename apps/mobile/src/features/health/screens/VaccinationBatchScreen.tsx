import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  DateInput,
  EmptyState,
  FormCard,
  IconButton,
  QueryView,
  Screen,
  SectionLabel,
} from '../../../components';
import { type Db, vaccinations } from '../../../database';
import { useToday } from '../../../i18n';
import { groupBy, useLocalQuery } from '../../../sync';
import { type Animal, ANIMAL_TABLES, AnimalRow, listAnimals } from '../../farm';
import { useDoseActions } from '../actions';
import { useDeleteRows } from '../undoableWrites';
import { useHealthText } from '../useHealthText';
import { type DueBatchKey, listBatchDoses } from '../vaccinations/queries';

interface Member {
  animal: Animal;
  doseIds: string[];
}

async function listMembers(db: Db, batch: DueBatchKey): Promise<Member[]> {
  const dosesByAnimalId = groupBy(await listBatchDoses(db, batch), (dose) => dose.animalId);
  const animals = await listAnimals(db, { ids: [...dosesByAnimalId.keys()] });
  return animals.map((animal) => ({
    animal,
    doseIds: dosesByAnimalId.get(animal.id)?.map(({ id }) => id) ?? [],
  }));
}

/** Completes, moves or deletes one vaccination for some or all animals of a cohort. */
export function VaccinationBatchScreen({ route }: StaticScreenProps<DueBatchKey>): ReactNode {
  const batch = route.params;
  const { t } = useTranslation(['health', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const { getVaccineName, getDueText } = useHealthText();
  const { completeDoses, moveDoses } = useDoseActions();
  const deleteRows = useDeleteRows();
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());
  const [date, setDate] = useState(today);
  const query = useLocalQuery({
    queryKey: ['batchMembers', batch],
    tables: [vaccinations, ...ANIMAL_TABLES],
    queryFn: (db) => listMembers(db, batch),
  });

  const members = query.data ?? [];
  const selectedMembers = members.filter(({ animal }) => !excludedIds.has(animal.id));
  const doseIds = selectedMembers.flatMap((member) => member.doseIds);
  const count = selectedMembers.reduce((total, { animal }) => total + animal.headCount, 0);
  const isEverySelected = selectedMembers.length === members.length;
  const isPostponed = date > today;

  function toggleAnimal(animalId: string) {
    const nextIds = new Set(excludedIds);
    if (!nextIds.delete(animalId)) nextIds.add(animalId);
    setExcludedIds(nextIds);
  }

  async function closeOnSuccess(action: Promise<boolean>) {
    if (await action) navigation.goBack();
  }

  const submitSelection = () =>
    closeOnSuccess(isPostponed ? moveDoses(doseIds, date) : completeDoses(() => doseIds, date));

  const header = (
    <>
      <FormCard>
        <DateInput
          label={t(isPostponed ? 'vaccination.newDueDate' : 'vaccination.doneDate')}
          hint={t('vaccination.postponeHint')}
          value={date}
          onChange={(newDate) => setDate(newDate ?? today)}
        />
      </FormCard>
      <SectionLabel
        title={t('vaccination.animals')}
        action={{
          label: t(isEverySelected ? 'vaccination.selectNone' : 'vaccination.selectAll'),
          onPress: () =>
            setExcludedIds(new Set(isEverySelected ? members.map(({ animal }) => animal.id) : [])),
        }}
      />
    </>
  );

  return (
    <Screen
      title={getVaccineName(batch)}
      subtitle={getDueText(batch.dueDate)}
      isScrollable={false}
      actions={
        <IconButton
          icon="trash-can-outline"
          label={t('vaccination.deleteSelected')}
          isDisabled={doseIds.length === 0}
          onPress={() => void closeOnSuccess(deleteRows('vaccination', doseIds))}
        />
      }
      footer={
        members.length > 0 && (
          <Button
            icon={isPostponed ? 'calendar-arrow-right' : 'check'}
            label={t(isPostponed ? 'vaccination.postponeHeads' : 'vaccination.markHeadsDone', {
              heads: t('common:counts.head', { count }),
            })}
            isDisabled={doseIds.length === 0}
            onPress={() => void submitSelection()}
          />
        )
      }
    >
      <QueryView
        query={query}
        empty={<EmptyState picture="done" title={t('vaccination.allDone')} />}
      >
        {(rows) => (
          <CardList
            data={rows}
            header={header}
            keyExtractor={({ animal }) => animal.id}
            renderItem={({ animal }) => (
              <AnimalRow
                animal={animal}
                isSelected={!excludedIds.has(animal.id)}
                onPress={() => toggleAnimal(animal.id)}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
