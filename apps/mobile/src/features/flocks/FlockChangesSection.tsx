import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListCard, ListRow, Notice, QueryView, useShowMore } from '../../components';
import { type FlockChange, flockChanges } from '../../database';
import { useFormat } from '../../i18n';
import { useLocalQuery } from '../../sync';
import { formatSigned } from '../../text';
import { type Animal, joinDetails, listFlockChanges } from '../farm';

const PAGE_SIZE = 20;

function FlockChangeRow({ change, isEditable }: { change: FlockChange; isEditable: boolean }) {
  const { t } = useTranslation(['flocks', 'common']);
  const format = useFormat();
  const navigation = useNavigation();
  const isAddition = change.headCountChange > 0;
  const title = formatSigned(change.headCountChange, (count) => t('common:counts.head', { count }));
  const subtitle = joinDetails([t(`reasons.${change.reason}`), format.date(change.date)]);
  const openForm = () =>
    navigation.navigate('FlockChangeForm', {
      animalId: change.animalId,
      kind: isAddition ? 'addition' : 'loss',
      changeId: change.id,
    });
  return (
    <ListRow
      icon={isAddition ? 'plus' : 'minus'}
      tone={isAddition ? 'success' : 'danger'}
      title={title}
      subtitle={subtitle}
      onPress={isEditable ? openForm : undefined}
    />
  );
}

export function FlockChangesSection({ animal }: { animal: Animal }): ReactNode {
  const { t } = useTranslation('flocks');
  const { shownCount, renderShowMoreButton } = useShowMore(PAGE_SIZE);
  const query = useLocalQuery({
    queryKey: ['flockChanges', animal.id],
    tables: [flockChanges],
    queryFn: (db) => listFlockChanges(db, animal.id),
  });
  return (
    <QueryView
      isCompact
      query={query}
      empty={<EmptyState isCompact picture="hen" title={t('noChanges')} />}
    >
      {(changes) => (
        <>
          {changes.reduce((sum, change) => sum + change.headCountChange, 0) < 0 && (
            <Notice tone="warning" message={t('negativeCount')} />
          )}
          <ListCard>
            {changes.slice(0, shownCount).map((change) => (
              <FlockChangeRow
                key={change.id}
                change={change}
                isEditable={animal.status === 'active'}
              />
            ))}
          </ListCard>
          {renderShowMoreButton(changes.length)}
        </>
      )}
    </QueryView>
  );
}
