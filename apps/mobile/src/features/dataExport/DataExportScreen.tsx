import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, Text } from '../../components';
import { useSyncStatus } from '../../sync';
import { ExportCard } from './ExportCard';
import { useJsonExport, useWorkbookExport } from './useExports';

export function DataExportScreen(): ReactNode {
  const { t } = useTranslation('dataExport');
  const { isOnline, isLoading, hasCompletedFirstSync } = useSyncStatus();
  const workbookExport = useWorkbookExport();
  const jsonExport = useJsonExport();

  return (
    <Screen title={t('title')}>
      <ExportCard
        kind="workbook"
        icon="table-large"
        tone="success"
        buttonVariant="primary"
        mutation={workbookExport}
        isDisabled={false}
        warning={isLoading || hasCompletedFirstSync ? null : t('workbook.incomplete')}
      />
      <ExportCard
        kind="json"
        icon="database-outline"
        tone="info"
        buttonVariant="secondary"
        mutation={jsonExport}
        isDisabled={!isOnline}
        warning={isOnline ? null : t('json.offline')}
      />
      <Text variant="caption" align="center">
        {t('footnote')}
      </Text>
    </Screen>
  );
}
