import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListSkeleton, NoResults } from '../../components';
import { useRestoreStatus } from '../../sync';
import { type AnimalFilter, FarmNotRestored, useAddAnimalAction, useHeadCount } from '../farm';
import { countActiveFilters } from './FilterSheet';

/** For a phone without any animal. Only a completed sync shows that the farm has none. */
export function EmptyFarm(): ReactElement {
  const { t } = useTranslation('farm');
  const navigation = useNavigation();
  const addAnimalAction = useAddAnimalAction();
  const restoreStatus = useRestoreStatus();
  if (restoreStatus === 'loading') return <ListSkeleton />;
  if (restoreStatus === 'interrupted') return <FarmNotRestored />;
  return (
    <EmptyState
      picture="cow"
      title={t('empty.title')}
      message={t('empty.message')}
      action={addAnimalAction}
    >
      <Button
        isCompact
        variant="text"
        icon="file-table-outline"
        label={t('importFromFile')}
        onPress={() => navigation.navigate('HerdImport')}
      />
    </EmptyState>
  );
}

interface NoMatchesProps {
  filter: AnimalFilter;
  onChange: (filter: AnimalFilter) => void;
}

/** The list hides sold and dead animals by default, so this offers them when they would match. */
export function NoMatches({ filter, onChange }: NoMatchesProps): ReactElement {
  const { t } = useTranslation('farm');
  const anyStatusFilter: AnimalFilter = { ...filter, status: 'all' };
  const { data: otherStatusCount = 0 } = useHeadCount(anyStatusFilter);
  if (otherStatusCount === 0 || (filter.status ?? 'active') !== 'active')
    return <NoResults isCompact onReset={() => onChange({})} />;

  const isFiltered = Boolean(filter.search) || countActiveFilters(filter) > 0;
  return (
    <EmptyState
      isCompact
      picture="books"
      title={isFiltered ? t('empty.noActiveMatchTitle') : t('empty.noActiveTitle')}
      message={t('empty.noActiveMessage')}
      action={{
        label: t('showFormer', { count: otherStatusCount }),
        variant: 'secondary',
        onPress: () => onChange(anyStatusFilter),
      }}
    />
  );
}
