import { useNavigation } from '@react-navigation/native';
import type { BookingResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, QueryView, SectionLabel } from '../../../components';
import { useFormat } from '../../../i18n';
import { BookingRow } from '../../vets';
import type { Agenda } from './useAgenda';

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
        icon="calendar-blank-outline"
        tone="neutral"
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
