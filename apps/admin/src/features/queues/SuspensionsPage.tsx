import { reinstateAccount, type Suspension } from '@yaylov/api-client';
import { listSuspensionsInfiniteOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountLabel, type Column, createTimeColumn, DecisionDialog } from '../../components';
import { createAccountColumns } from './accountColumns';
import { QueuePage, type RowDialogProps } from './QueuePage';

function SuspensionDialog({
  row: { id, account },
  onClose,
}: RowDialogProps<Suspension>): ReactNode {
  const { t } = useTranslation();
  return (
    <DecisionDialog
      title={t('reports.suspended')}
      decisions={[{ name: 'reinstateAccount', submit: () => reinstateAccount({ path: { id } }) }]}
      onClose={onClose}
    >
      <AccountLabel account={account} />
    </DecisionDialog>
  );
}

export function SuspensionsPage(): ReactNode {
  const { t } = useTranslation();
  const columns: Column<Suspension>[] = [
    ...createAccountColumns(t),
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
