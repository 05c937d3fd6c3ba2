import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Notice, Screen } from '../../../components';
import type { ImportPlan } from '../parser';
import { PlanSummary } from './PlanSummary';

export function ResultStep({ plan }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation('herdImport');
  const navigation = useNavigation();
  return (
    <Screen
      title={t('title')}
      footer={<Button label={t('result.action')} onPress={() => navigation.goBack()} />}
    >
      <EmptyState
        isCompact
        picture="done"
        title={t('result.title')}
        message={t('result.message')}
      />
      <PlanSummary plan={plan} />
      {plan.errors.length > 0 && (
        <Notice
          tone="warning"
          title={t('result.skipped', { count: plan.errors.length })}
          message={t('preview.errorsHint')}
        />
      )}
    </Screen>
  );
}
