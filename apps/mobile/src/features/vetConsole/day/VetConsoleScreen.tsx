import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { OwnVetProfile } from '@yaylov/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, QueryView, Screen, SectionLabel, SwipeList } from '../../../components';
import { refetchApiQueries } from '../../../realtime';
import { type Closure, ClosureSheet, OfflineStrip, useConfirmBooking } from '../../vets';
import { useOwnVetProfile } from '../application/hooks';
import { ReviewCard } from '../application/ReviewCard';
import { EmergencySwitch } from './EmergencySwitch';
import { ConsultationSection, NoScheduleNotice, RequestRow, VisitSections } from './sections';
import { useAgenda } from './useAgenda';

function ConsoleMenu({ vet }: { vet: OwnVetProfile }): ReactNode {
  const { t } = useTranslation(['vetConsole', 'vets']);
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel title={t('menu.section')} />
      <ListCard>
        <ListRow
          icon="calendar-sync"
          title={t('menu.schedule')}
          subtitle={t('menu.scheduleHint')}
          onPress={() => navigation.navigate('VetSchedule')}
        />
        <ListRow
          icon="calendar-remove-outline"
          tone="warning"
          title={t('menu.slots')}
          subtitle={t('menu.slotsHint')}
          onPress={() => navigation.navigate('VetSlots')}
        />
        <ListRow
          icon="history"
          tone="success"
          title={t('vets:bookings.title.vet')}
          onPress={() => navigation.navigate('BookingList', { party: 'vet' })}
        />
        <ListRow
          icon="card-account-details-outline"
          tone="info"
          title={t('application.title')}
          subtitle={vet.clinic}
          onPress={() => navigation.navigate('VetApplication')}
        />
      </ListCard>
    </>
  );
}

function VetConsole({ vet }: { vet: OwnVetProfile }): ReactNode {
  const { t } = useTranslation(['vetConsole', 'vets']);
  const queryClient = useQueryClient();
  const agenda = useAgenda();
  const { confirm } = useConfirmBooking();
  const [closure, setClosure] = useState<Closure | null>(null);
  const isVerified = vet.status === 'verified';
  return (
    <>
      <SwipeList
        data={agenda.requests}
        keyExtractor={({ id }) => id}
        renderItem={(booking) => <RequestRow booking={booking} />}
        getActions={(booking) => [
          {
            label: t('vets:booking.decline'),
            icon: 'close',
            tone: 'danger',
            onPress: () => setClosure({ action: 'decline', booking }),
          },
          {
            label: t('vets:booking.confirm'),
            icon: 'check',
            tone: 'success',
            onPress: () => confirm(booking.id),
          },
        ]}
        onRefresh={() => refetchApiQueries(queryClient)}
        header={
          <>
            {isVerified && <NoScheduleNotice />}
            {isVerified ? <EmergencySwitch vet={vet} /> : <ReviewCard vet={vet} />}
            {agenda.requests.length > 0 && <SectionLabel title={t('day.requests')} />}
          </>
        }
        footer={
          <>
            {(isVerified || Boolean(agenda.query.data?.length)) && (
              <VisitSections agenda={agenda} />
            )}
            <ConsultationSection />
            <ConsoleMenu vet={vet} />
          </>
        }
      />
      <ClosureSheet closure={closure} onClose={() => setClosure(null)} />
    </>
  );
}

export function VetConsoleScreen(): ReactNode {
  const { t } = useTranslation('vetConsole');
  const query = useOwnVetProfile();
  return (
    <Screen title={t('title')} isScrollable={false} strip={<OfflineStrip query={query} />}>
      <QueryView query={query} empty={<ReviewCard vet={null} />}>
        {(vet) => <VetConsole vet={vet} />}
      </QueryView>
    </Screen>
  );
}
