import type { OrderResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useFormat } from '../../../i18n';
import { getActionKey, getStatusKey, STATUS_TONES } from './orderStatus';

/** Says what happened last, and what this party does next. */
export function OrderStatusNotice({ order }: { order: OrderResponse }): ReactNode {
  const { t } = useTranslation('market');
  const format = useFormat();
  const { lastAction, role, declineReason, responseDeadline } = order;
  const event = getActionKey(order, lastAction);
  const deadline = responseDeadline && format.dateTime(responseDeadline);
  return (
    <Notice
      tone={order.status === 'cancelled' ? 'danger' : STATUS_TONES[getStatusKey(order)]}
      icon={responseDeadline ? 'clock-outline' : undefined}
      title={t(`progress.${role}.${event}.title`)}
      message={
        declineReason
          ? t('order.declineReason', { reason: declineReason })
          : t(`progress.${role}.${event}.message`, { deadline })
      }
    />
  );
}
