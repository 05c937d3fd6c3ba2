import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardList, Notice, Screen } from '../../../components';
import { getErrorMessage } from '../../../i18n';
import type { ImportPlan } from '../parser';
import { PlanSummary } from './PlanSummary';
import { listPreviewItems, PreviewRow } from './PreviewRow';

interface PreviewStepProps {
  plan: ImportPlan;
  error: unknown;
  onImport: () => void;
}

export function PreviewStep({ plan, error, onImport }: PreviewStepProps): ReactElement {
  const { t } = useTranslation(['herdImport', 'common']);
  const navigation = useNavigation();
  const items = useMemo(() => listPreviewItems(plan), [plan]);
  const hasChanges = items.length > plan.errors.length;

  const header = (
    <>
      <PlanSummary plan={plan} />
      {plan.unchangedRowCount > 0 && (
        <Notice
          tone="success"
          message={t('preview.unchanged', { count: plan.unchangedRowCount })}
        />
      )}
      {plan.errors.length > 0 && (
        <Notice
          tone="warning"
          title={t('preview.errorsSkipped', { count: plan.errors.length })}
          message={t('preview.errorsHint')}
        />
      )}
    </>
  );
  const footer = (
    <>
      {error !== null && (
        <Notice
          isAlert
          tone="danger"
          title={t('common:form.saveFailed')}
          message={getErrorMessage(error)}
        />
      )}
      {hasChanges ? (
        <Button label={t('preview.action')} onPress={onImport} />
      ) : (
        <Button
          variant="secondary"
          label={t('preview.backToColumns')}
          onPress={() => navigation.goBack()}
        />
      )}
    </>
  );

  return (
    <Screen
      title={hasChanges ? t('preview.title') : t('preview.nothingNew')}
      isScrollable={false}
      footer={footer}
    >
      <CardList
        data={items}
        header={header}
        keyExtractor={({ key }) => key}
        getSectionTitle={({ section }) => t(`preview.sections.${section}`)}
        renderItem={(item) => <PreviewRow item={item} />}
      />
    </Screen>
  );
}
