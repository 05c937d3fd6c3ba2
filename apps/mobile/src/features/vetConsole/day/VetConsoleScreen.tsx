import { useQueryClient } from '@tanstack/react-query';
import type { OwnVetProfile } from '@yaylov/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, QueryView, Screen, SectionLabel, SwipeList } from '../../../components';
import { refetchApiQueries } from '../../../realtime';
import { type Closure, ClosureSheet, OfflineStrip, useConfirmBooking } from '../../vets';
import { useOwnVetProfile } from '../application/hooks';
import { ReviewCard } from '../application/ReviewCard';
import { ConsoleActions } from './ConsoleActions';
import { ConsultationSection } from './ConsultationSection';
import { EmergencySwitch } from './EmergencySwitch';
import { NoScheduleNotice } from './NoScheduleNotice';
import { RequestRow } from './RequestRow';
import { useAgenda } from './useAgenda';
import { VisitSections } from './VisitSections';

function VetConsole({ vet }: { vet: OwnVetProfile }): ReactNode {
  const { t } = useTranslation(['vetConsole', 'vets']);
  const queryClient = useQueryClient();
  const agenda = useAgenda();
  const { confirmRequest } = useConfirmBooking();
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
            onPress: () => confirmRequest(booking.id),
          },
        ]}
        onRefresh={() => refetchApiQueries(queryClient)}
        header={
          <>
            <ConsoleActions />
            {isVerified && <NoScheduleNotice />}
            {isVerified ? (
              <ListCard>
                <EmergencySwitch vet={vet} />
              </ListCard>
            ) : (
              <ReviewCard vet={vet} />
            )}
            {agenda.requests.length > 0 && <SectionLabel title={t('day.requests')} />}
          </>
        }
        footer={
          <>
            {(isVerified || Boolean(agenda.query.data?.length)) && (
              <VisitSections agenda={agenda} />
            )}
            <ConsultationSection />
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
