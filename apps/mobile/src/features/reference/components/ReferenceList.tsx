import type { UseQueryResult } from '@tanstack/react-query';
import type { Species } from '@yaylov/api-client';
import { type ReactNode, useState } from 'react';

import { useIsOnline } from '../../../api';
import { CardList, NoResults, QueryView, SearchField } from '../../../components';
import { useReferenceRefresh } from '../useReferenceRefresh';
import { DownloadPrompt } from './DownloadPrompt';
import { SpeciesFilter, type SpeciesFilterValue } from './SpeciesFilter';

interface ReferenceListProps<Item, Section> {
  query: UseQueryResult<Item[]>;
  searchPlaceholder: string;
  matchesText: (item: Item, search: string) => boolean;
  matchesSpecies: (item: Item, species: Species) => boolean;
  /** In display order. */
  sections: readonly Section[];
  getSection: (item: Item) => Section;
  getSectionTitle: (section: Section) => string;
  renderItem: (item: Item, species: Species | undefined) => ReactNode;
}

/** A searchable list in sections, with a species filter. */
export function ReferenceList<Item extends { id: string }, Section>({
  query,
  searchPlaceholder,
  matchesText,
  matchesSpecies,
  sections,
  getSection,
  getSectionTitle,
  renderItem,
}: ReferenceListProps<Item, Section>): ReactNode {
  const [search, setSearch] = useState('');
  const [speciesFilter, setSpeciesFilter] = useState<SpeciesFilterValue>('all');
  const { refetch } = useReferenceRefresh();
  const isOnline = useIsOnline();
  const species = speciesFilter === 'all' ? undefined : speciesFilter;

  function selectItems(items: Item[]): Item[] {
    const matches = items.filter(
      (item) => matchesText(item, search) && (!species || matchesSpecies(item, species)),
    );
    return sections.flatMap((section) => matches.filter((item) => getSection(item) === section));
  }

  function resetFilters(): void {
    setSearch('');
    setSpeciesFilter('all');
  }

  return (
    <QueryView query={query} empty={<DownloadPrompt />}>
      {(items) => (
        <>
          <SearchField value={search} onChangeText={setSearch} placeholder={searchPlaceholder} />
          <SpeciesFilter value={speciesFilter} onChange={setSpeciesFilter} />
          <CardList
            data={selectItems(items)}
            keyExtractor={(item) => item.id}
            getSectionTitle={(item) => getSectionTitle(getSection(item))}
            renderItem={(item) => renderItem(item, species)}
            empty={<NoResults onReset={resetFilters} />}
            onRefresh={isOnline ? () => refetch({ throwOnError: true }) : undefined}
          />
        </>
      )}
    </QueryView>
  );
}
