import { rejectVet, revokeVet, verifyVet, type VetReview } from '@yaylov/api-client';
import { listVetReviewsInfiniteOptions } from '@yaylov/api-client/query';
import { zVetStatus } from '@yaylov/api-client/zod';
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
  ExternalLink,
} from '../../components';
import { createAccountColumns, formatRegion } from './accountColumns';
import { StatusTabs } from './filterControls';
import { QueuePage, type RowDialogProps } from './QueuePage';

const COORDINATE_FRACTION_DIGITS = 5;

function listDecisions({ profileId, status, submittedAt }: VetReview): Decision[] {
  const path = { id: profileId };
  const verify: Decision = {
    name: 'verifyVet',
    submit: () => verifyVet({ path, body: { submittedAt } }),
  };
  const refusal = { isDestructive: true, reasonAudience: 'applicant' } as const;
  switch (status) {
    case 'pending':
      return [
        verify,
        {
          ...refusal,
          name: 'rejectVet',
          submit: (reason) => rejectVet({ path, body: { reason } }),
        },
      ];
    case 'verified':
      return [
        {
          ...refusal,
          name: 'revokeVet',
          submit: (reason) => revokeVet({ path, body: { reason } }),
        },
      ];
    default:
      return [verify];
  }
}

function VetDialog({ row: vet, onClose }: RowDialogProps<VetReview>): ReactNode {
  const { t } = useTranslation();
  const coordinates = [vet.lat, vet.lon].map((value) => value.toFixed(COORDINATE_FRACTION_DIGITS));
  const mapUrl = `https://www.google.com/maps/search/?api=1&query=${coordinates.join(',')}`;
  return (
    <DecisionDialog
      title={vet.account.name ?? t('common.unnamed')}
      subtitle={vet.account.email ?? undefined}
      decisions={listDecisions(vet)}
      onClose={onClose}
    >
      <DetailList
        details={[
          [t('columns.licenceNumber'), vet.licenceNumber],
          [t('columns.clinic'), vet.clinic],
          [t('columns.address'), vet.address ?? formatRegion(t, vet.account)],
          [
            t('columns.coordinates'),
            <ExternalLink href={mapUrl}>{coordinates.join(', ')}</ExternalLink>,
          ],
          [t('columns.phone'), formatPhone(vet.phone)],
          [t('reason.previous'), vet.statusReason],
        ]}
      />
    </DecisionDialog>
  );
}

export function VetsPage(): ReactNode {
  const { t } = useTranslation();
  const columns: Column<VetReview>[] = [
    ...createAccountColumns(t),
    {
      id: 'clinic',
      header: t('columns.clinic'),
      renderCell: (vet) => <CellText title={vet.clinic} subtitle={vet.licenceNumber} />,
    },
    createTimeColumn(t('columns.submittedAt'), (vet) => vet.submittedAt),
  ];
  return (
    <QueuePage
      section="vets"
      columns={columns}
      filter={{ values: zVetStatus.options, Control: StatusTabs }}
      getListOptions={(params, status) =>
        listVetReviewsInfiniteOptions({ query: { ...params, status } })
      }
      RowDialog={VetDialog}
    />
  );
}
