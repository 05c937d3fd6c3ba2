import type { AuditRecord } from '@yaylov/api-client';
import { listAuditRecordsInfiniteOptions } from '@yaylov/api-client/query';
import { zAuditAction } from '@yaylov/api-client/zod';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AccountLabel,
  Badge,
  CellText,
  type Column,
  createTimeColumn,
  DetailList,
  Dialog,
  type Tone,
} from '../../components';
import { formatDateTime } from '../../i18n';
import { ChangeTable } from '../reference/components/ChangeTable';
import { listNames } from '../reference/content/kinds';
import { ActionSelect } from './filterControls';
import { QueuePage, type RowDialogProps } from './QueuePage';

const FILTERS = ['all', ...zAuditAction.options] as const;

const ACTION_TONES: Record<AuditRecord['action'], Tone> = {
  grant_admin: 'primary',
  revoke_admin: 'primary',
  save_draft: 'info',
  discard_draft: 'neutral',
  publish_item: 'success',
  retire_item: 'warning',
  verify_vet: 'success',
  reject_vet: 'danger',
  revoke_vet: 'danger',
  approve_licence: 'success',
  reject_licence: 'danger',
  dismiss_report: 'neutral',
  hide_product: 'warning',
  restore_product: 'success',
  hide_lot: 'warning',
  suspend_account: 'danger',
  reinstate_account: 'success',
};

function Actor({ record: { actor, action } }: { record: AuditRecord }): ReactNode {
  const { t } = useTranslation();
  if (actor) return <AccountLabel account={actor} />;
  const isCommand = action === 'grant_admin' || action === 'revoke_admin';
  return (
    <span className="text-muted">
      {t(isCommand ? 'audit.serverCommand' : 'audit.erasedAccount')}
    </span>
  );
}

function Target({ record: { account, title, content } }: { record: AuditRecord }): ReactNode {
  const { t, i18n } = useTranslation();
  if (account) return <CellText title={account.name ?? account.email} subtitle={title} />;
  if (title) return <CellText title={listNames(content, i18n.language)[0] ?? title} />;
  return <span className="text-muted">{t('audit.erasedAccount')}</span>;
}

function RecordDialog({ row: record, onClose }: RowDialogProps<AuditRecord>): ReactNode {
  const { t } = useTranslation();
  const hasChanges =
    record.action !== 'retire_item' && (record.content ?? record.previousContent) !== null;
  return (
    <Dialog
      isWide={hasChanges}
      title={t(`audit.actions.${record.action}`)}
      subtitle={formatDateTime(record.createdAt)}
      onClose={onClose}
    >
      <DetailList
        details={[
          [t('columns.actor'), <Actor record={record} />],
          [t('columns.target'), <Target record={record} />],
          [t('reason.label'), record.reason],
        ]}
      />
      {hasChanges && <ChangeTable before={record.previousContent} after={record.content} />}
    </Dialog>
  );
}

export function AuditLogPage(): ReactNode {
  const { t } = useTranslation();
  const columns: Column<AuditRecord>[] = [
    createTimeColumn(t('columns.time'), (record) => record.createdAt),
    { id: 'actor', header: t('columns.actor'), renderCell: (record) => <Actor record={record} /> },
    {
      id: 'kind',
      header: t('columns.action'),
      renderCell: (record) => (
        <Badge tone={ACTION_TONES[record.action]}>{t(`audit.actions.${record.action}`)}</Badge>
      ),
    },
    {
      id: 'target',
      header: t('columns.target'),
      renderCell: (record) => <Target record={record} />,
    },
  ];
  return (
    <QueuePage
      section="auditLog"
      columns={columns}
      isNewestFirst
      filter={{ values: FILTERS, Control: ActionSelect }}
      getListOptions={(params, action) =>
        listAuditRecordsInfiniteOptions({
          query: { ...params, action: action === 'all' ? undefined : action },
        })
      }
      RowDialog={RecordDialog}
    />
  );
}
