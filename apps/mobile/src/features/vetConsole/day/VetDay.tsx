import { useNavigation } from '@react-navigation/native';
import type { OwnVetProfile } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListCard, QueryView, SectionLabel, Stat, StatRow } from '../../../components';
import { useConsultations } from '../../vets';
import { useOwnVetProfile } from '../application/hooks';
import { ReviewCard } from '../application/ReviewCard';
import { ConsoleRow } from './ConsoleRow';
import { ConsultationSection } from './ConsultationSection';
import { EmergencySwitch } from './EmergencySwitch';
import { NoScheduleNotice } from './NoScheduleNotice';
import { RequestRow } from './RequestRow';
import { type Agenda, useAgenda } from './useAgenda';
import { VisitSections } from './VisitSections';

const MAX_REQUEST_CARD_COUNT = 3;

function DayStats({ agenda }: { agenda: Agenda }): ReactNode {
  const { t } = useTranslation('vetConsole');
  const navigation = useNavigation();
  const consultations = useConsultations('vet', { isClosed: false }).query.data;
  const questionCount = consultations?.filter(({ status }) => status === 'open').length;
  const isLoaded = agenda.query.data !== undefined;
  return (
    <StatRow>
      <Stat
        label={t('stats.today')}
        accessibilityLabel={t('day.today')}
        value={isLoaded ? agenda.todayVisits.length : undefined}
        onPress={() => navigation.navigate('BookingList', { party: 'vet' })}
      />
      <Stat
        label={t('stats.requests', { count: agenda.requests.length })}
        accessibilityLabel={t('day.requests')}
        value={isLoaded ? agenda.requests.length : undefined}
        onPress={() => navigation.navigate('VetConsole')}
      />
      <Stat
        label={t('stats.questions', { count: questionCount ?? 0 })}
        accessibilityLabel={t('day.consultations')}
        value={questionCount}
        onPress={() =>
          navigation.navigate('BookingList', { party: 'vet', section: 'consultations' })
        }
      />
    </StatRow>
  );
}

function VerifiedDay({ vet }: { vet: OwnVetProfile }): ReactNode {
  const { t } = useTranslation(['vetConsole', 'common']);
  const navigation = useNavigation();
  const agenda = useAgenda();
  const { requests } = agenda;
  const seeAll = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('VetConsole'),
  };
  return (
    <>
      <DayStats agenda={agenda} />
      <NoScheduleNotice />
      <ListCard>
        <EmergencySwitch vet={vet} />
        <ConsoleRow />
      </ListCard>
      {requests.length > 0 && (
        <SectionLabel
          title={t('day.requests')}
          action={requests.length > MAX_REQUEST_CARD_COUNT ? seeAll : undefined}
        />
      )}
      {requests.slice(0, MAX_REQUEST_CARD_COUNT).map((booking) => (
        <ListCard key={booking.id}>
          <RequestRow booking={booking} />
        </ListCard>
      ))}
      <VisitSections agenda={agenda} />
      <ConsultationSection />
    </>
  );
}

/** The top of a vet's Home. It starts with a card, which overlaps the hero. */
export function VetDay(): ReactNode {
  const query = useOwnVetProfile();
  const { data: vet } = query;
  if (vet === undefined) {
    return (
      <Card isFlush>
        <QueryView isCompact query={query}>
          {() => null}
        </QueryView>
      </Card>
    );
  }
  if (vet?.status === 'verified') return <VerifiedDay vet={vet} />;
  return (
    <>
      <ReviewCard vet={vet} />
      {vet && (
        <ListCard>
          <ConsoleRow />
        </ListCard>
      )}
    </>
  );
}
