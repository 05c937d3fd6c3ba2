import { useQuery } from '@tanstack/react-query';
import {
  getPhoto,
  type LotResponse,
  type ReportAction,
  type ReportReview,
  resolveReport,
  restoreHiddenProduct,
} from '@yaylov/api-client';
import { getLotOptions } from '@yaylov/api-client/query';
import { formatNumber } from '@yaylov/common/text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountLabel, type Decision, DecisionDialog, DetailList, Notice } from '../../components';
import type { RowDialogProps } from './QueuePage';

function listDecisions(report: ReportReview): Decision[] {
  if (report.resolvedAt) {
    const isRestorable = report.targetType === 'product' && report.isHidden;
    const submit = () => restoreHiddenProduct({ path: { id: report.targetId } });
    return isRestorable ? [{ name: 'restoreProduct', submit }] : [];
  }
  const resolve = (action: ReportAction, reason?: string) =>
    resolveReport({ path: { id: report.id }, body: { action, reason } });
  const sanction = { isDestructive: true, reasonAudience: 'auditLog' } as const;
  const hide: Decision = {
    ...sanction,
    name: report.targetType === 'lot' ? 'hideLot' : 'hideProduct',
    submit: (reason) => resolve('hide', reason),
  };
  return [
    ...(report.isHidden === false ? [hide] : []),
    { ...sanction, name: 'suspendAccount', submit: (reason) => resolve('suspend', reason) },
    { name: 'dismissReport', submit: () => resolve('dismiss') },
  ];
}

/** An `<img>` cannot send the Bearer token, so the photo is fetched first. */
function ListingPhoto({ photoId, title }: { photoId: string; title: string }): ReactNode {
  const { t } = useTranslation();
  const { data: url, isError } = useQuery({
    queryKey: ['photo', photoId],
    queryFn: async () => {
      const { data } = await getPhoto({
        path: { id: photoId },
        query: { size: 'full' },
        responseType: 'blob',
      });
      return URL.createObjectURL(data as Blob);
    },
    staleTime: 'static',
  });
  if (isError) return <p className="text-muted">{t('reports.photoUnavailable')}</p>;
  return url ? (
    <img src={url} alt={title} className="h-40 w-full rounded-xl bg-neutral-fill object-contain" />
  ) : (
    <div className="skeleton h-40" />
  );
}

/** Reads the lot as any buyer does, since no admin route reads an animal. */
function useLotAnimal({
  targetType,
  targetId,
  isHidden,
}: ReportReview): LotResponse['animal'] | undefined {
  const isVisibleLot = targetType === 'lot' && !isHidden;
  return useQuery({ ...getLotOptions({ path: { id: targetId } }), enabled: isVisibleLot }).data
    ?.animal;
}

export function ReportDialog({ row: report, onClose }: RowDialogProps<ReportReview>): ReactNode {
  const { t } = useTranslation();
  const lotAnimal = useLotAnimal(report);
  const photoId = report.photoId ?? lotAnimal?.photoId;
  const title = report.title ?? report.owner.name ?? t('common.unnamed');
  const decisions = listDecisions(report);
  return (
    <DecisionDialog
      title={title}
      subtitle={t(`reports.targetTypes.${report.targetType}`)}
      decisions={decisions}
      isWide={decisions.length > 1}
      onClose={onClose}
    >
      <Notice tone="warning" title={t(`reports.reasons.${report.reason}`)}>
        {report.comment}
      </Notice>
      {photoId && <ListingPhoto photoId={photoId} title={title} />}
      <DetailList
        details={[
          [t('fields.species'), lotAnimal && t(`options.species.${lotAnimal.species}`)],
          [t('columns.description'), report.description],
          [
            t('columns.price'),
            report.priceUzs && t('common.money', { amount: formatNumber(report.priceUzs) }),
          ],
          [t('columns.owner'), <AccountLabel account={report.owner} />],
          [t('columns.reporter'), <AccountLabel account={report.reporter} />],
        ]}
      />
    </DecisionDialog>
  );
}
