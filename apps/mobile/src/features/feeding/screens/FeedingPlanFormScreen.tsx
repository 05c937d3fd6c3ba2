import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadedScreen } from '../../../components';
import { PlanForm } from '../components/PlanForm';
import { usePlan } from '../hooks';

/** `planId` edits a plan. `animalId` or `groupId` presets the target of a new one. */
type Props = StaticScreenProps<
  { planId?: string; animalId?: string; groupId?: string } | undefined
>;

function EditPlanForm({ planId }: { planId: string }) {
  const { t } = useTranslation('feeding');
  const query = usePlan((plans) => plans.find(({ id }) => id === planId));
  return (
    <LoadedScreen title={t('editTitle')} query={query}>
      {(plan) => (
        <PlanForm
          plan={plan}
          initialTarget={{ targetType: plan.targetType, targetId: plan.targetId }}
        />
      )}
    </LoadedScreen>
  );
}

export function FeedingPlanFormScreen({ route: { params = {} } }: Props): ReactNode {
  const { planId, animalId, groupId } = params;
  if (planId) return <EditPlanForm planId={planId} />;
  const targetId = animalId ?? groupId;
  const targetType = animalId ? 'animal' : 'group';
  return <PlanForm initialTarget={targetId ? { targetType, targetId } : null} />;
}
