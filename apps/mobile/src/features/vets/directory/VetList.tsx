import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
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
import type { VetListState } from './hooks';
import { NearbyMap } from './NearbyMap';
import type { Position } from './usePosition';
import { VetActions } from './VetActions';
import { VetIdentity } from './VetIdentity';

interface VetListProps {
  list: VetListState;
  position: Position;
  animalId?: string;
  /** Shown first in every state of the list. */
  header?: ReactNode;
}

export function VetList({ list, position, animalId, header }: VetListProps): ReactNode {
  const { t } = useTranslation('vets');
  const navigation = useNavigation();
  const { query, search, setSearch, loadMore } = list;
  const rankedVets = query.data ?? [];
  const openVet = (vetId: string) => navigation.navigate('VetProfile', { vetId, animalId });

  const noVets = (
    <EmptyState
      picture="stethoscope"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{
        label: t('emergency.addOwnVet'),
        icon: 'phone-plus',
        variant: 'secondary',
        onPress: () => navigation.navigate('OwnVetForm'),
      }}
    />
  );
  return (
    <CardList
      variant="cards"
      data={rankedVets}
      onEndReached={loadMore}
      keyExtractor={({ vet }) => vet.id}
      onRefresh={() => Promise.all([query.refetch(), position.refresh()])}
      header={
        <>
          {header}
          {(rankedVets.length > 0 || search !== '') && (
            <SearchField value={search} onChangeText={setSearch} placeholder={t('list.search')} />
          )}
          {rankedVets.length > 0 && search === '' && (
            <NearbyMap position={position} rankedVets={rankedVets} onVetPress={openVet} />
          )}
        </>
      }
      empty={
        <QueryView query={query}>
          {() =>
            search === '' ? (
              noVets
            ) : (
              <NoResults message={t('list.noResults')} onReset={() => setSearch('')} />
            )
          }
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
