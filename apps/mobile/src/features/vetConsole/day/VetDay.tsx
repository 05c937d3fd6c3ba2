import { useNavigation } from '@react-navigation/native';
import type { OwnVetProfile } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  ListCard,
  ListRow,
  QueryView,
  SectionLabel,
  Stat,
  StatRow,
} from '../../../components';
import { useConsultations } from '../../vets';
import { useOwnVetProfile } from '../application/hooks';
import { ReviewCard } from '../application/ReviewCard';
import { EmergencySwitch } from './EmergencySwitch';
import { ConsultationSection, NoScheduleNotice, RequestRow, VisitSections } from './sections';
import { type Agenda, useAgenda } from './useAgenda';

const MAX_REQUEST_CARD_COUNT = 3;

function DayStats({ agenda }: { agenda: Agenda }): ReactNode {
  const { t } = useTranslation('vetConsole');
  const navigation = useNavigation();
  const consultations = useConsultations('vet', { isClosed: false }).query.data;
  const isLoaded = agenda.query.data !== undefined;
  return (
    <StatRow>
      <Stat
        label={t('day.todayStat')}
        value={isLoaded ? agenda.todayVisits.length : undefined}
        onPress={() => navigation.navigate('BookingList', { party: 'vet' })}
      />
      <Stat
        label={t('day.requestsStat')}
        value={isLoaded ? agenda.requests.length : undefined}
        onPress={() => navigation.navigate('VetConsole')}
      />
      <Stat
        label={t('day.consultationsStat')}
        value={consultations?.filter(({ status }) => status === 'open').length}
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
      <EmergencySwitch vet={vet} />
      {requests.length > 0 && <SectionLabel title={t('day.requests')} action={seeAll} />}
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
  const { t } = useTranslation('vetConsole');
  const navigation = useNavigation();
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
  return (
    <>
      {vet?.status === 'verified' ? <VerifiedDay vet={vet} /> : <ReviewCard vet={vet} />}
      {vet && (
        <ListCard>
          <ListRow
            icon="stethoscope"
            tone="info"
            title={t('title')}
            subtitle={t('menu.consoleHint')}
            onPress={() => navigation.navigate('VetConsole')}
          />
        </ListCard>
      )}
    </>
  );
}
