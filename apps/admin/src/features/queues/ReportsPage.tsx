import type { ReportReview } from '@yaylov/api-client';
import { listReportReviewsInfiniteOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountLabel, Badge, CellText, type Column, createTimeColumn } from '../../components';
import { StatusTabs } from './filterControls';
import { QueuePage } from './QueuePage';
import { ReportDialog } from './ReportDialog';

const STATUSES = ['pending', 'resolved'] as const;

function TargetCell({ report }: { report: ReportReview }): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="grid justify-items-start gap-1">
      <CellText
        title={report.title ?? report.description ?? report.owner.name}
        subtitle={t(`reports.targetTypes.${report.targetType}`)}
      />
      {report.isHidden && <Badge tone="warning">{t('reports.hidden')}</Badge>}
      {report.owner.isSuspended && <Badge tone="danger">{t('reports.suspended')}</Badge>}
    </div>
  );
}

export function ReportsPage(): ReactNode {
  const { t } = useTranslation();
  const columns: Column<ReportReview>[] = [
    {
      id: 'target',
      header: t('columns.target'),
      renderCell: (report) => <TargetCell report={report} />,
    },
    {
      id: 'reason',
      header: t('reason.label'),
      renderCell: (report) => (
        <CellText title={t(`reports.reasons.${report.reason}`)} subtitle={report.comment} />
      ),
    },
    {
      id: 'owner',
      header: t('columns.owner'),
      renderCell: (report) => <AccountLabel account={report.owner} />,
    },
    createTimeColumn(t('columns.submittedAt'), (report) => report.createdAt),
  ];
  return (
    <QueuePage
      section="reports"
      columns={columns}
      filter={{ values: STATUSES, Control: StatusTabs }}
      getListOptions={(params, status) =>
        listReportReviewsInfiniteOptions({
          query: { ...params, isResolved: status === 'resolved' },
        })
      }
      RowDialog={ReportDialog}
    />
  );
}
