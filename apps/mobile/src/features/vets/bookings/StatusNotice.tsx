import type { BookingResponse, Party } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useFormat } from '../../../i18n';
import { STATUS_TONES } from './rules';

interface StatusNoticeProps {
  booking: BookingResponse;
  party: Party;
}

export function StatusNotice({ booking, party }: StatusNoticeProps): ReactNode {
  const { t } = useTranslation('vets');
  const format = useFormat();
  const { status, expiresAt, cancellationCause, note } = booking;

  function getExplanation(): string | null {
    if (cancellationCause === party) return t('cancellation.own');
    if (cancellationCause) return t(`cancellation.${cancellationCause}`);
    if (status === 'requested' && expiresAt) {
      return t(`booking.requested.${party}`, { time: format.dateTime(expiresAt).toLowerCase() });
    }
    const isExplained = party === 'farmer' && (status === 'declined' || status === 'completed');
    return isExplained ? t(`booking.${status}`) : null;
  }

  return (
    <Notice
      tone={STATUS_TONES[status]}
      icon={status === 'requested' ? 'clock-outline' : undefined}
      title={t(`booking.statusTitle.${status}`)}
      message={[getExplanation(), note && t('booking.note', { note })].filter(Boolean).join('\n')}
    />
  );
}
