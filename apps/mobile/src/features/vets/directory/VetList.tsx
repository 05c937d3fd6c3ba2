import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  CardList,
  EmptyState,
  NoResults,
  QueryView,
  SearchField,
  Touchable,
} from '../../../components';
import type { QueryState } from '../storageHooks';
import { NearbyMap } from './NearbyMap';
import type { RankedVet } from './ranking';
import type { Position } from './usePosition';
import { useVetSearch } from './useVetSearch';
import { VetActions } from './VetActions';
import { VetIdentity } from './VetIdentity';

interface VetListProps {
  query: QueryState<RankedVet[]>;
  position: Position;
  animalId?: string;
  /** Shown first in every state of `query`. */
  header?: ReactNode;
}

export function VetList({ query, position, animalId, header }: VetListProps): ReactNode {
  const { t } = useTranslation('vets');
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const matches = useVetSearch(query.data, search);
  const openVet = (vetId: string) => navigation.navigate('VetProfile', { vetId, animalId });

  const noVets = (
    <EmptyState
      picture="stethoscope"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
    />
  );
  return (
    <CardList
      variant="cards"
      data={matches}
      keyExtractor={({ vet }) => vet.id}
      onRefresh={() => Promise.all([query.refetch(), position.refresh()])}
      header={
        <>
          {header}
          {query.data?.length ? (
            <>
              <SearchField value={search} onChangeText={setSearch} placeholder={t('list.search')} />
              {search === '' && (
                <NearbyMap position={position} rankedVets={query.data} onVetPress={openVet} />
              )}
            </>
          ) : null}
        </>
      }
      empty={
        <QueryView query={query} empty={noVets}>
          {() => <NoResults onReset={() => setSearch('')} />}
        </QueryView>
      }
      renderItem={(rankedVet) => (
        <Card>
          <Touchable onPress={() => openVet(rankedVet.vet.id)}>
            <VetIdentity rankedVet={rankedVet} />
          </Touchable>
          <VetActions vet={rankedVet.vet} animalId={animalId} />
        </Card>
      )}
    />
  );
}
