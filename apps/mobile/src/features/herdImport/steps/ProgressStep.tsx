import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState, ProgressBar, Screen } from '../../../components';
import type { ImportProgress } from '../useHerdImport';

export function ProgressStep({ phase, fraction }: ImportProgress): ReactElement {
  const { t } = useTranslation('herdImport');
  const label = t(`progress.${phase}`);
  return (
    <Screen title={t('title')}>
      <Column isFlexible justify="center">
        <EmptyState isCompact picture="clipboard" title={label} />
        <ProgressBar label={label} progress={fraction} />
      </Column>
    </Screen>
  );
}
