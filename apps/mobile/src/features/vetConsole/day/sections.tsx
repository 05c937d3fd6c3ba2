import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { BookingResponse } from '@yaylov/api-client';
import { getOwnScheduleOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard, ListRow, Notice, QueryView, SectionLabel } from '../../../components';
import { useFormat } from '../../../i18n';
import { spacing } from '../../../theme';
import { ConversationRow } from '../../chat';
import { BookingRow, RequestButtons, useConsultations } from '../../vets';
import type { Agenda } from './useAgenda';

const MAX_CONSULTATION_ROW_COUNT = 5;

export function RequestRow({ booking }: { booking: BookingResponse }): ReactNode {
  return (
    <>
      <BookingRow isStatusHidden booking={booking} />
      <View style={styles.buttons}>
        <RequestButtons booking={booking} />
      </View>
    </>
  );
}

function VisitCard({ visits }: { visits: BookingResponse[] }): ReactNode {
  return (
    <ListCard>
      {visits.map((visit) => (
        <BookingRow key={visit.id} isStatusHidden booking={visit} />
      ))}
    </ListCard>
  );
}

function NoVisitsCard({ nextVisit }: { nextVisit?: BookingResponse }): ReactNode {
  const { t } = useTranslation('vetConsole');
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <ListCard>
      <ListRow
        picture="calendar"
        title={t('day.noVisits')}
        subtitle={
          nextVisit && t('day.nextVisit', { time: format.dateTime(nextVisit.start).toLowerCase() })
        }
        onPress={nextVisit && (() => navigation.navigate('BookingList', { party: 'vet' }))}
      />
    </ListCard>
  );
}

export function VisitSections({ agenda }: { agenda: Agenda }): ReactNode {
  const { t } = useTranslation('vetConsole');
  const { query, todayVisits, unfinishedVisits, laterVisits } = agenda;
  return (
    <>
      <SectionLabel title={t('day.today')} />
      <QueryView isCompact query={query}>
        {() =>
          todayVisits.length > 0 ? (
            <VisitCard visits={todayVisits} />
          ) : (
            <NoVisitsCard nextVisit={laterVisits[0]} />
          )
        }
      </QueryView>
      {unfinishedVisits.length > 0 && (
        <>
          <SectionLabel title={t('day.unfinished')} />
          <VisitCard visits={unfinishedVisits} />
        </>
      )}
    </>
  );
}

export function ConsultationSection(): ReactNode {
  const { t } = useTranslation(['vetConsole', 'common']);
  const navigation = useNavigation();
  const conversations = useConsultations('vet', { isClosed: false }).query.data ?? [];
  if (conversations.length === 0) return null;
  const seeAll = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('BookingList', { party: 'vet', section: 'consultations' }),
  };
  return (
    <>
      <SectionLabel
        title={t('day.consultations')}
        action={conversations.length > MAX_CONSULTATION_ROW_COUNT ? seeAll : undefined}
      />
      <ListCard>
        {conversations.slice(0, MAX_CONSULTATION_ROW_COUNT).map((conversation) => (
          <ConversationRow key={conversation.id} conversation={conversation} />
        ))}
      </ListCard>
    </>
  );
}

export function NoScheduleNotice(): ReactNode {
  const { t } = useTranslation('vetConsole');
  const navigation = useNavigation();
  const { data: schedule } = useQuery(getOwnScheduleOptions());
  if (schedule?.periods.length !== 0) return null;
  return (
    <Notice
      tone="warning"
      icon="calendar-alert"
      title={t('day.noScheduleTitle')}
      message={t('day.noScheduleMessage')}
      onPress={() => navigation.navigate('VetSchedule')}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
