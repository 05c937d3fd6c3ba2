import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListCard, QueryView, SectionLabel } from '../../../components';
import type { Animal } from '../../farm';
import { useDoseActions } from '../actions';
import { useAnimalVaccinations, useAnimalWithdrawal, useTimeline } from '../hooks';
import { buildTimeline, type TimelineEntry } from '../records/timeline';
import { useHealthText } from '../useHealthText';
import { DoseRow } from './DoseRow';
import { TimelineRow } from './TimelineRow';
import { WithdrawalNotice } from './WithdrawalNotice';

const PREVIEW_ENTRY_COUNT = 10;

interface AnimalProps {
  animal: Animal;
}

export function AnimalWithdrawalNotice({ animal }: AnimalProps): ReactNode {
  const navigation = useNavigation();
  const withdrawal = useAnimalWithdrawal(animal.id).data;
  if (animal.status !== 'active') return null;
  return (
    <WithdrawalNotice
      withdrawal={withdrawal}
      onPress={() => navigation.navigate('WithdrawalDetail', { animalId: animal.id })}
    />
  );
}

function TimelinePreview({ animal, entries }: AnimalProps & { entries: TimelineEntry[] }) {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  return (
    <>
      <ListCard>
        {entries.slice(0, PREVIEW_ENTRY_COUNT).map((entry) => (
          <TimelineRow key={entry.id} entry={entry} />
        ))}
      </ListCard>
      {entries.length > PREVIEW_ENTRY_COUNT && (
        <Button
          isCompact
          variant="text"
          label={t('history.seeAll')}
          onPress={() => navigation.navigate('AnimalHistory', { animalId: animal.id })}
        />
      )}
    </>
  );
}

export function AnimalHistorySection({ animal }: AnimalProps): ReactNode {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const addRecord = () => navigation.navigate('HealthRecordForm', { animalId: animal.id });
  const empty = (
    <EmptyState
      isCompact
      picture="clipboard"
      title={t('history.empty')}
      message={t('history.emptyMessage')}
      action={{ label: t('history.addFirst'), variant: 'secondary', onPress: addRecord }}
    />
  );
  return (
    <QueryView isCompact query={useTimeline(animal.id)} empty={empty}>
      {(entries) => <TimelinePreview animal={animal} entries={entries} />}
    </QueryView>
  );
}

export function AnimalVaccinationsSection({ animal }: AnimalProps): ReactNode {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const { getVaccineName } = useHealthText();
  const { completeDoses } = useDoseActions();
  const query = useAnimalVaccinations(animal.id);
  const isActive = animal.status === 'active';
  const openDoses = query.data?.filter(({ doneDate }) => isActive && doneDate === null) ?? [];
  const givenEntries = buildTimeline([], query.data ?? []);

  const addVaccination = () => navigation.navigate('VaccinationForm', { animalId: animal.id });
  const empty = (
    <EmptyState
      isCompact
      picture="calendar"
      title={t('vaccination.empty')}
      message={isActive ? t('vaccination.emptyMessage') : undefined}
      action={
        isActive
          ? { label: t('vaccination.addFirst'), variant: 'secondary', onPress: addVaccination }
          : undefined
      }
    />
  );

  return (
    <QueryView
      isCompact
      query={query}
      empty={empty}
      isEmpty={() => openDoses.length + givenEntries.length === 0}
    >
      {() => (
        <>
          {openDoses.length > 0 && (
            <ListCard>
              {openDoses.map(({ id, ...dose }) => (
                <DoseRow
                  key={id}
                  title={getVaccineName(dose)}
                  dueDate={dose.dueDate}
                  onPress={() => navigation.navigate('VaccinationDetail', { vaccinationId: id })}
                  onComplete={() => void completeDoses(() => [id])}
                />
              ))}
            </ListCard>
          )}
          {givenEntries.length > 0 && (
            <>
              <SectionLabel title={t('vaccination.given')} />
              <TimelinePreview animal={animal} entries={givenEntries} />
            </>
          )}
        </>
      )}
    </QueryView>
  );
}
