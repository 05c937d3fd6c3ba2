import type { ReactNode } from 'react';

import { Screen } from '../../../components';
import { useSyncEngine } from '../../../sync';
import { FarmWithdrawalNotice, FirstVaccinationCard } from '../../health';
import { SyncNotice } from '../../syncStatus';
import { FirstAnimalCard } from '../components/FirstAnimalCard';
import { HomeHero } from '../components/HomeHero';
import { HomeStats } from '../components/HomeStats';
import { QuickActions } from '../components/QuickActions';
import { UpcomingTasks } from '../components/UpcomingTasks';

/** Each section belongs to its feature and renders nothing when it has nothing to show. */
export function HomeScreen(): ReactNode {
  const { syncNow } = useSyncEngine();
  return (
    <Screen cover={<HomeHero />} onRefresh={syncNow}>
      <HomeStats />
      <SyncNotice />
      <FirstAnimalCard />
      <FarmWithdrawalNotice />
      <FirstVaccinationCard />
      <UpcomingTasks />
      <QuickActions />
    </Screen>
  );
}
