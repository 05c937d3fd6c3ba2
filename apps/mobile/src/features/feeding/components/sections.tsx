import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile, Button, EmptyState, ListCard, ListRow, QueryView } from '../../../components';
import type { Animal, AnimalGroup } from '../../farm';
import { usePlan } from '../hooks';
import { findAnimalPlan } from '../queries';
import { PlanSummary } from './PlanSummary';

export function AnimalFeedingSection({ animal }: { animal: Animal }): ReactNode {
  const { t } = useTranslation('feeding');
  const navigation = useNavigation();
  const query = usePlan((plans) => findAnimalPlan(plans, animal));
  const addPlan = () => navigation.navigate('FeedingPlanForm', { animalId: animal.id });
  const empty = (
    <EmptyState
      isCompact
      picture="feed"
      title={t('empty')}
      message={t('emptyMessage')}
      action={{ label: t('add'), variant: 'secondary', onPress: addPlan }}
    />
  );

  return (
    <QueryView isCompact query={query} empty={empty}>
      {(plan) => (
        <>
          <ListCard>
            <ListRow
              picture="feed"
              title={plan.name}
              subtitle={plan.groupName && t('groupPlan', { group: plan.groupName })}
              onPress={() => navigation.navigate('FeedingPlanDetail', { planId: plan.id })}
            />
          </ListCard>
          <PlanSummary items={plan.items} members={[animal]} isForGroup={false} />
          {plan.targetType === 'group' && (
            <Button isCompact variant="text" label={t('addOwn')} onPress={addPlan} />
          )}
        </>
      )}
    </QueryView>
  );
}

/** Opens the group's plan, or the form for its first one. */
export function GroupFeedingTile({ group }: { group: AnimalGroup }): ReactNode {
  const { t } = useTranslation('feeding');
  const navigation = useNavigation();
  const plan = usePlan((plans) => plans.find(({ targetId }) => targetId === group.id)).data;
  const openPlan = () =>
    plan
      ? navigation.navigate('FeedingPlanDetail', { planId: plan.id })
      : navigation.navigate('FeedingPlanForm', { groupId: group.id });
  return <ActionTile icon="barley" tone="warning" label={t('tile')} onPress={openPlan} />;
}
