import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  EmptyState,
  ListCard,
  ListRow,
  Notice,
  QueryView,
  Screen,
  SectionLabel,
  Text,
} from '../../../components';
import { type Db, healthRecords } from '../../../database';
import { useFormat, useToday } from '../../../i18n';
import { useLocalQuery } from '../../../sync';
import type { CalendarDate } from '../../../text';
import { ANIMAL_TABLES, AnimalRow, joinDetails, listAnimals } from '../../farm';
import { useHealthText } from '../useHealthText';
import {
  listRestrictingTreatments,
  listRunningWithdrawals,
  type RestrictingTreatment,
  type WithdrawalScope,
} from '../withdrawal/queries';

async function readWithdrawalDetails(db: Db, scope: WithdrawalScope, today: CalendarDate) {
  const treatments = await listRestrictingTreatments(db, scope, today);
  const ids = [...new Set(treatments.flatMap(({ animalIds }) => animalIds))];
  const withdrawals = await listRunningWithdrawals(db, today, ids);
  const animals = await listAnimals(db, { ids });
  const members = animals.map((animal) => ({ animal, withdrawal: withdrawals.get(animal.id) }));
  return { treatments, members };
}

function TreatmentRow({ treatment }: { treatment: RestrictingTreatment }) {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const format = useFormat();
  const { getMedicationName, getHeadCount, getPeriodsText } = useHealthText();
  const { record, species, recordIds, animalIds } = treatment;

  const openTreatment = () =>
    record.confirmedByVetId
      ? navigation.navigate('HealthRecordDetail', { recordId: record.id })
      : navigation.navigate('WithdrawalForm', { recordIds, species });

  return (
    <ListRow
      icon="pill"
      tone="success"
      title={getMedicationName(record) ?? t(`type.${record.type}`)}
      subtitle={joinDetails([format.date(record.date), getHeadCount(animalIds.length)])}
      onPress={openTreatment}
    >
      <Text variant="caption" color="textSecondary">
        {getPeriodsText(record)}
      </Text>
    </ListRow>
  );
}

/** Shows which treatments restrict an animal or a cohort, and until when. */
export function WithdrawalDetailScreen({ route }: StaticScreenProps<WithdrawalScope>): ReactNode {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const today = useToday();
  const { getWithdrawalText } = useHealthText();
  const query = useLocalQuery({
    queryKey: ['withdrawalDetails', route.params, today],
    tables: [healthRecords, ...ANIMAL_TABLES],
    queryFn: (db) => readWithdrawalDetails(db, route.params, today),
  });

  return (
    <Screen title={t('withdrawal.title')} isScrollable={false}>
      <QueryView
        query={query}
        isEmpty={({ members }) => members.length === 0}
        empty={<EmptyState picture="milk" title={t('withdrawal.empty')} />}
      >
        {({ treatments, members }) => (
          <CardList
            data={members}
            keyExtractor={({ animal }) => animal.id}
            getSectionTitle={() => t('vaccination.animals')}
            header={
              <>
                <Notice tone="warning" icon="timer-sand" message={t('withdrawal.explanation')} />
                <SectionLabel title={t('withdrawal.treatments')} />
                <ListCard>
                  {treatments.map((treatment) => (
                    <TreatmentRow key={treatment.record.id} treatment={treatment} />
                  ))}
                </ListCard>
              </>
            }
            renderItem={({ animal, withdrawal }) => (
              <AnimalRow
                animal={animal}
                subtitle={getWithdrawalText(withdrawal ?? {})}
                subtitleTone="warning"
                onPress={() =>
                  navigation.navigate('AnimalDetail', { animalId: animal.id }, { pop: true })
                }
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
