import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { joinDetails } from '../../farm';
import { useDoseActions } from '../actions';
import { useHealthText } from '../useHealthText';
import { type DueBatch, listBatchDoses } from '../vaccinations/queries';
import { DoseRow } from './DoseRow';

export function DueBatchRow({ batch }: { batch: DueBatch }): ReactNode {
  const navigation = useNavigation();
  const { getVaccineName, getCohortName } = useHealthText();
  const { completeDoses } = useDoseActions();
  const { vaccine, templateId, dueDate, cohortKey } = batch;

  const openBatch = () =>
    batch.animalCount === 1
      ? navigation.navigate('VaccinationDetail', { vaccinationId: batch.firstVaccinationId })
      : navigation.navigate('VaccinationBatch', { vaccine, templateId, dueDate, cohortKey });

  const completeBatch = () =>
    completeDoses(async ({ db }) => (await listBatchDoses(db, batch)).map(({ id }) => id));

  return (
    <DoseRow
      title={joinDetails([getVaccineName(batch), getCohortName(batch)])}
      dueDate={dueDate}
      headCount={batch.headCount}
      onPress={openBatch}
      onComplete={() => void completeBatch()}
    />
  );
}
