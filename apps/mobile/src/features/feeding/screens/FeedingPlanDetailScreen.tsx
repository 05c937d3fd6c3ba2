import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, LoadedScreen, Notice, QueryView, Screen, useToast } from '../../../components';
import { useLocalMutation, useStore } from '../../../sync';
import { useAnimals } from '../../farm';
import { PlanSummary } from '../components/PlanSummary';
import { getMemberFilter, getTargetName, useCurrentPlans, usePlan } from '../hooks';
import type { CurrentPlan } from '../queries';
import { countHeads } from '../totals';
import { deleteTargetPlans } from '../writes';

function PlanDetail({ plan }: { plan: CurrentPlan }) {
  const { t } = useTranslation(['feeding', 'common']);
  const navigation = useNavigation();
  const store = useStore();
  const toast = useToast();
  const membersQuery = useAnimals(getMemberFilter(plan));
  const targetIds = new Set(useCurrentPlans().data?.map(({ targetId }) => targetId));
  const isForGroup = plan.targetType === 'group';
  const ownPlanCount = countHeads(membersQuery.data?.filter(({ id }) => targetIds.has(id)) ?? []);

  const deletion = useLocalMutation((writer) => deleteTargetPlans(writer, plan.targetId), {
    onError: toast.showError,
    onSuccess(planIds) {
      const onUndo = () => store.write((writer) => writer.restore('feedingPlan', planIds));
      toast.show(t('common:deleted'), { onUndo });
      navigation.goBack();
    },
  });

  const actions = (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('common:actions.edit')}
        onPress={() => navigation.navigate('FeedingPlanForm', { planId: plan.id })}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('common:actions.delete')}
        isDisabled={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
    </>
  );

  return (
    <Screen title={plan.name} subtitle={getTargetName(plan)} actions={actions}>
      {isForGroup && ownPlanCount > 0 && (
        <Notice message={t('ownPlanCount', { count: ownPlanCount })} />
      )}
      <QueryView query={membersQuery} isEmpty={() => false}>
        {(members) => <PlanSummary items={plan.items} members={members} isForGroup={isForGroup} />}
      </QueryView>
    </Screen>
  );
}

export function FeedingPlanDetailScreen({
  route,
}: StaticScreenProps<{ planId: string }>): ReactNode {
  const { t } = useTranslation('feeding');
  const query = usePlan((plans) => plans.find(({ id }) => id === route.params.planId));
  return (
    <LoadedScreen title={t('planTitle')} query={query}>
      {(plan) => <PlanDetail plan={plan} />}
    </LoadedScreen>
  );
}
