import { decideLicence, type LicenceReview } from '@yaylov/api-client';
import { listLicenceReviewsInfiniteOptions } from '@yaylov/api-client/query';
import { formatPhone } from '@yaylov/common/text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CellText,
  type Column,
  createTimeColumn,
  type Decision,
  DecisionDialog,
  DetailList,
} from '../../components';
import { createAccountColumns, formatRegion } from './accountColumns';
import { StatusTabs } from './filterControls';
import { QueuePage, type RowDialogProps } from './QueuePage';

const STATUSES = ['pending', 'approved', 'rejected'] as const;

function listDecisions({ profileId, licenceNumber, licenceStatus }: LicenceReview): Decision[] {
  const submit = (rejectionReason: string | null) =>
    decideLicence({ path: { id: profileId }, body: { licenceNumber, rejectionReason } });
  const approve: Decision = { name: 'approveLicence', submit: () => submit(null) };
  const refusal = { isDestructive: true, reasonAudience: 'applicant', submit } as const;
  switch (licenceStatus) {
    case 'pending':
      return [approve, { ...refusal, name: 'rejectLicence' }];
    case 'approved':
      return [{ ...refusal, name: 'revokeLicence' }];
    default:
      return [approve];
  }
}

function LicenceDialog({ row: licence, onClose }: RowDialogProps<LicenceReview>): ReactNode {
  const { t } = useTranslation();
  return (
    <DecisionDialog
      title={licence.shopName}
      subtitle={licence.account.email ?? undefined}
      decisions={listDecisions(licence)}
      onClose={onClose}
    >
      <DetailList
        details={[
          [t('columns.licenceNumber'), licence.licenceNumber],
          [t('columns.account'), licence.account.name],
          [t('columns.region'), formatRegion(t, licence.account)],
          [t('columns.phone'), formatPhone(licence.phone)],
          [t('reason.previous'), licence.licenceRejectionReason],
        ]}
      />
    </DecisionDialog>
  );
}

export function LicencesPage(): ReactNode {
  const { t } = useTranslation();
  const columns: Column<LicenceReview>[] = [
    ...createAccountColumns(t),
    {
      id: 'shop',
      header: t('columns.shop'),
      renderCell: (licence) => (
        <CellText title={licence.shopName} subtitle={licence.licenceNumber} />
      ),
    },
    createTimeColumn(t('columns.submittedAt'), (licence) => licence.licenceSubmittedAt),
  ];
  return (
    <QueuePage
      section="licences"
      columns={columns}
      filter={{ values: STATUSES, Control: StatusTabs }}
      getListOptions={(params, status) =>
        listLicenceReviewsInfiniteOptions({ query: { ...params, status } })
      }
      RowDialog={LicenceDialog}
    />
  );
}
