import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  Notice,
  QueryView,
  Row,
  Text,
  useShowMore,
} from '../../components';
import type { FlockChange } from '../../database';
import { useFormat } from '../../i18n';
import { formatSigned } from '../../text';
import { type Animal, joinDetails } from '../farm';
import { useDeleteRows } from '../health';
import { useFlockChanges } from './useFlockChanges';

const PAGE_SIZE = 20;

/** The head count of an active flock, with the buttons that change it. */
export function FlockCountCard({ animal }: { animal: Animal }): ReactNode {
  const { t } = useTranslation('flocks');
  const navigation = useNavigation();
  const format = useFormat();
  const openForm = (kind: 'addition' | 'loss') =>
    navigation.navigate('FlockChangeForm', { animalId: animal.id, kind });
  return (
    <Card>
      <Row>
        <IconButton
          icon="minus"
          variant="outline"
          label={t('loss.title')}
          isDisabled={animal.headCount === 0}
          onPress={() => openForm('loss')}
        />
        <Column isFlexible gap="xxs" align="center">
          <Text variant="headline">{format.number(animal.headCount)}</Text>
          <Text variant="caption">{t('total')}</Text>
        </Column>
        <IconButton
          icon="plus"
          variant="outline"
          label={t('addition.title')}
          onPress={() => openForm('addition')}
        />
      </Row>
    </Card>
  );
}

function FlockChangeRow({ change, canDelete }: { change: FlockChange; canDelete: boolean }) {
  const { t } = useTranslation(['flocks', 'common']);
  const format = useFormat();
  const deleteRows = useDeleteRows();
  const isAddition = change.headCountChange > 0;
  const title = formatSigned(change.headCountChange, (count) => t('common:counts.head', { count }));
  const subtitle = joinDetails([t(`reasons.${change.reason}`), format.date(change.date)]);
  return (
    <ListRow
      icon={isAddition ? 'plus' : 'minus'}
      tone={isAddition ? 'success' : 'danger'}
      title={title}
      subtitle={subtitle}
      action={
        canDelete && (
          <IconButton
            icon="trash-can-outline"
            label={`${t('common:actions.delete')}: ${joinDetails([title, subtitle])}`}
            onPress={() => void deleteRows('flockChange', [change.id])}
          />
        )
      }
    />
  );
}

export function FlockChangesSection({ animal }: { animal: Animal }): ReactNode {
  const { t } = useTranslation('flocks');
  const { shownCount, renderShowMoreButton } = useShowMore(PAGE_SIZE);
  return (
    <QueryView
      isCompact
      query={useFlockChanges(animal.id)}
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
                canDelete={animal.status === 'active'}
              />
            ))}
          </ListCard>
          {renderShowMoreButton(changes.length)}
        </>
      )}
    </QueryView>
  );
}
