import type { StaticScreenProps } from '@react-navigation/native';
import type { Party } from '@yaylov/api-client';
import { listBookingsInfiniteOptions } from '@yaylov/api-client/query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type PagedQuery, usePagedQuery } from '../../../api';
import { CardList, ChipRow, EmptyState, QueryView, Screen } from '../../../components';
import { ConversationRow } from '../../chat';
import { useConsultations } from '../consultations/useConsultations';
import { useFindVetAction } from '../directory/useFindVetAction';
import { OfflineStrip } from '../OfflineStrip';
import type { QueryState } from '../storageHooks';
import { BookingRow } from './BookingRow';
import { useOpenBookings } from './hooks';

const SECTIONS = ['upcoming', 'past', 'consultations'] as const;

type Section = (typeof SECTIONS)[number];

interface SectionListProps<Item> {
  party: Party;
  section: Section;
  query: QueryState<Item[]>;
  renderItem: (item: Item) => ReactNode;
  listProps?: PagedQuery<Item>['listProps'];
}

function SectionList<Item extends { id: string }>(props: SectionListProps<Item>): ReactNode {
  const { party, section, query, renderItem, listProps } = props;
  const { t } = useTranslation('vets');
  const findVet = useFindVetAction();
  return (
    <QueryView
      query={query}
      empty={
        <EmptyState
          picture={section === 'consultations' ? 'chat' : 'calendar'}
          title={t(`bookings.emptyTitle.${section}`)}
          message={t(`bookings.emptyMessage.${party}`)}
          action={party === 'farmer' ? findVet : undefined}
        />
      }
    >
      {(items) => (
        <CardList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={renderItem}
          onRefresh={query.refetch}
          {...listProps}
        />
      )}
    </QueryView>
  );
}

function UpcomingBookings({ party }: { party: Party }): ReactNode {
  return (
    <SectionList
      party={party}
      section="upcoming"
      query={useOpenBookings(party)}
      renderItem={(booking) => <BookingRow booking={booking} />}
    />
  );
}

function PastBookings({ party }: { party: Party }): ReactNode {
  return (
    <SectionList
      party={party}
      section="past"
      {...usePagedQuery(listBookingsInfiniteOptions({ query: { party, isOpen: false } }))}
      renderItem={(booking) => <BookingRow booking={booking} />}
    />
  );
}

function Consultations({ party }: { party: Party }): ReactNode {
  return (
    <SectionList
      party={party}
      section="consultations"
      {...useConsultations(party)}
      renderItem={(conversation) => <ConversationRow conversation={conversation} />}
    />
  );
}

const SECTION_COMPONENTS = {
  upcoming: UpcomingBookings,
  past: PastBookings,
  consultations: Consultations,
};

export function BookingListScreen({
  route: { params },
}: StaticScreenProps<{ party: Party; section?: Section }>): ReactNode {
  const { t } = useTranslation('vets');
  const [section, setSection] = useState(params.section ?? 'upcoming');
  const openBookings = useOpenBookings(params.party);
  const SectionComponent = SECTION_COMPONENTS[section];
  return (
    <Screen
      title={t(`bookings.title.${params.party}`)}
      isScrollable={false}
      strip={<OfflineStrip query={openBookings} />}
    >
      <ChipRow
        options={SECTIONS.map((value) => ({ value, label: t(`bookings.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      <SectionComponent party={params.party} />
    </Screen>
  );
}
