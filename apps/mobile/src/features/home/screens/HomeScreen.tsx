import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Screen } from '../../../components';
import { refetchApiQueries } from '../../../realtime';
import { useProfile } from '../../../session';
import { useSyncEngine } from '../../../sync';
import { BreedingTasks } from '../../breeding';
import { FarmWithdrawalNotice, FirstVaccinationCard, ReminderPermissionNotice } from '../../health';
import { NewOrdersSection } from '../../sellerConsole';
import { SyncNotice } from '../../syncStatus';
import { VetDay } from '../../vetConsole';
import { DailyYieldPrompts } from '../../yields';
import { FirstAnimalCard } from '../components/FirstAnimalCard';
import { HomeHero } from '../components/HomeHero';
import { HomeStats } from '../components/HomeStats';
import { QuickActions } from '../components/QuickActions';
import { UpcomingTasks } from '../components/UpcomingTasks';

/** Each section belongs to its feature and renders nothing when it has nothing to show. */
export function HomeScreen(): ReactNode {
  const { syncNow } = useSyncEngine();
  const queryClient = useQueryClient();
  const { role } = useProfile();
  const refreshHome = () => Promise.all([syncNow(), refetchApiQueries(queryClient)]);
  return (
    <Screen cover={<HomeHero />} onRefresh={refreshHome}>
      {role === 'vet' ? <VetDay /> : <HomeStats />}
      <FirstAnimalCard />
      {/* Above every list, so that the emergency tile needs no scrolling. */}
      <QuickActions />
      <SyncNotice />
      <FarmWithdrawalNotice />
      <FirstVaccinationCard />
      <NewOrdersSection />
      <UpcomingTasks />
      <ReminderPermissionNotice />
      <BreedingTasks />
      <DailyYieldPrompts />
    </Screen>
  );
}
