import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Stat, StatRow } from '../../../components';
import { useFormat } from '../../../i18n';
import type { ImportPlan } from '../parser';

export function PlanSummary({ plan }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation('herdImport');
  const format = useFormat();
  return (
    <StatRow>
      <Stat label={t('summary.new')} value={format.number(plan.newAnimals.length)} />
      <Stat label={t('summary.updated')} value={format.number(plan.updates.length)} />
      <Stat label={t('summary.weighings')} value={format.number(plan.weighings.length)} />
    </StatRow>
  );
}
