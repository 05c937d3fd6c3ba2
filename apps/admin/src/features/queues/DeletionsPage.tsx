import type { PendingDeletion } from '@yaylov/api-client';
import { listPendingDeletionsInfiniteOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type Column, createTimeColumn } from '../../components';
import { formatDateTime } from '../../i18n';
import { createAccountColumns } from './accountColumns';
import { QueuePage } from './QueuePage';

export function DeletionsPage(): ReactNode {
  const { t } = useTranslation();
  const columns: Column<PendingDeletion>[] = [
    ...createAccountColumns(t),
    createTimeColumn(t('columns.submittedAt'), (row) => row.deletionRequestedAt),
    {
      id: 'dueAt',
      header: t('columns.deletionDueAt'),
      renderCell: (row) => <Badge tone="warning">{formatDateTime(row.deletionDueAt)}</Badge>,
    },
  ];
  return (
    <QueuePage
      section="deletions"
      columns={columns}
      getListOptions={(query) => listPendingDeletionsInfiniteOptions({ query })}
    />
  );
}
