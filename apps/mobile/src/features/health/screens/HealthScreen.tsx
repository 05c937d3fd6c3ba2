import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionGrid,
  ActionTile,
  CardList,
  EmptyState,
  ErrorState,
  ListRow,
  ListSkeleton,
  Screen,
  useActionSheet,
} from '../../../components';
import { useToday } from '../../../i18n';
import { useRestoreStatus } from '../../../sync';
import { AnimalPicture, FarmNotRestored, joinDetails, useHeadCount } from '../../farm';
import { SyncStrip } from '../../syncStatus';
import { DueBatchRow } from '../components/DueBatchRow';
import { NoAnimalsState } from '../components/NoAnimalsState';
import { ReminderPermissionNotice } from '../components/reminderControls';
import { useDueBatches, useWithdrawalBatches } from '../hooks';
import { buildOverview } from '../overview';
import { useHealthText } from '../useHealthText';
import { getWithdrawalScope, type WithdrawalBatch } from '../withdrawal/queries';

function WithdrawalBatchRow({ batch }: { batch: WithdrawalBatch }) {
  const navigation = useNavigation();
  const { getCohortName, getHeadCount, getWithdrawalText } = useHealthText();
  const { species, sex, photoId } = batch;
  const pictured = batch.animalCount === 1 ? { sex, photoId } : { sex: 'unknown' as const };
  return (
    <ListRow
      leading={<AnimalPicture animal={{ species, ...pictured }} />}
      title={joinDetails([getCohortName(batch), getHeadCount(batch.headCount)])}
      subtitle={getWithdrawalText(batch.withdrawal)}
      subtitleTone="warning"
      onPress={() => navigation.navigate('WithdrawalDetail', getWithdrawalScope(batch))}
    />
  );
}

function ToolTiles() {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  return (
    <ActionGrid>
      <ActionTile
        icon="pill"
        tone="success"
        label={t('tiles.medications')}
        onPress={() => navigation.navigate('MedicationList')}
      />
      <ActionTile
        icon="book-open-page-variant-outline"
        tone="danger"
        label={t('tiles.guides')}
        onPress={() => navigation.navigate('GuideList')}
      />
      <ActionTile
        icon="calculator-variant"
        tone="info"
        label={t('tiles.dose')}
        onPress={() => navigation.navigate('DoseCalculator', {})}
      />
      <ActionTile
        icon="barley"
        tone="warning"
        label={t('tiles.feeding')}
        onPress={() => navigation.navigate('FeedingPlanList')}
      />
    </ActionGrid>
  );
}

function useChooseNewEntry() {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const showActionSheet = useActionSheet();
  return async () => {
    const choice = await showActionSheet({
      title: t('tab.addTitle'),
      actions: [
        { value: 'vaccination', label: t('type.vaccination'), icon: 'needle', tone: 'info' },
        { value: 'treatment', label: t('type.treatment'), icon: 'pill', tone: 'success' },
        { value: 'illness', label: t('tab.addIllness'), icon: 'thermometer', tone: 'danger' },
      ] as const,
    });
    if (choice === 'vaccination') navigation.navigate('VaccinationForm');
    else if (choice) navigation.navigate('HealthRecordForm', { type: choice });
  };
}

export function HealthScreen(): ReactNode {
  const { t } = useTranslation(['health', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const chooseNewEntry = useChooseNewEntry();
  const restoreStatus = useRestoreStatus();
  const headCount = useHeadCount();
  const dueBatches = useDueBatches();
  const withdrawalBatches = useWithdrawalBatches();

  const queries = [headCount, dueBatches, withdrawalBatches];
  const failedQuery = queries.find(({ isError }) => isError);
  const isLoaded = queries.every(({ isSuccess }) => isSuccess);
  const items = isLoaded
    ? buildOverview(dueBatches.data ?? [], withdrawalBatches.data ?? [], today)
    : [];

  function renderEmptyState() {
    if (failedQuery) {
      return <ErrorState error={failedQuery.error} onRetry={() => void failedQuery.refetch()} />;
    }
    if (!isLoaded || restoreStatus === 'loading') return <ListSkeleton />;
    if (headCount.data === 0) {
      return restoreStatus === 'completed' ? (
        <NoAnimalsState isCompact />
      ) : (
        <FarmNotRestored isCompact />
      );
    }
    return (
      <EmptyState
        isCompact
        picture="calendar"
        title={t('tab.empty')}
        message={t('vaccination.emptyMessage')}
        action={{
          label: t('vaccination.addFirst'),
          variant: 'secondary',
          onPress: () => navigation.navigate('VaccinationForm'),
        }}
      />
    );
  }

  return (
    <Screen
      title={t('common:tabs.health')}
      strip={<SyncStrip />}
      isScrollable={false}
      floatingAction={
        headCount.data
          ? { label: t('common:actions.add'), onPress: () => void chooseNewEntry() }
          : undefined
      }
    >
      <CardList
        data={items}
        keyExtractor={({ key }) => key}
        getSectionTitle={({ section }) => t(`tab.sections.${section}`)}
        header={
          <>
            <ToolTiles />
            <ReminderPermissionNotice />
          </>
        }
        empty={renderEmptyState()}
        renderItem={(item) =>
          item.section === 'withdrawal' ? (
            <WithdrawalBatchRow batch={item.batch} />
          ) : (
            <DueBatchRow batch={item.batch} />
          )
        }
      />
    </Screen>
  );
}
