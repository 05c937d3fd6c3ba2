import { reinstateAccount, type Suspension } from '@yaylov/api-client';
import { listSuspensionsInfiniteOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AccountLabel,
  type Column,
  createTimeColumn,
  DecisionDialog,
  DetailList,
} from '../../components';
import { formatDateTime } from '../../i18n';
import { createAccountColumns } from './accountColumns';
import { QueuePage, type RowDialogProps } from './QueuePage';

function SuspensionDialog({
  row: { id, account, reason, suspendedAt },
  onClose,
}: RowDialogProps<Suspension>): ReactNode {
  const { t } = useTranslation();
  return (
    <DecisionDialog
      title={t('reports.suspended')}
      subtitle={formatDateTime(suspendedAt)}
      decisions={[{ name: 'reinstateAccount', submit: () => reinstateAccount({ path: { id } }) }]}
      onClose={onClose}
    >
      <DetailList
        details={[
          [t('columns.account'), <AccountLabel account={account} />],
          [t('reason.label'), reason],
        ]}
      />
    </DecisionDialog>
  );
}

export function SuspensionsPage(): ReactNode {
  const { t } = useTranslation();
  const columns: Column<Suspension>[] = [
    ...createAccountColumns(t),
    {
      id: 'reason',
      header: t('reason.label'),
      renderCell: ({ reason }) => <span className="line-clamp-2">{reason}</span>,
    },
    createTimeColumn(t('columns.suspendedAt'), (row) => row.suspendedAt),
  ];
  return (
    <QueuePage
      section="suspensions"
      columns={columns}
      isNewestFirst
      getListOptions={(query) => listSuspensionsInfiniteOptions({ query })}
      RowDialog={SuspensionDialog}
    />
  );
}
