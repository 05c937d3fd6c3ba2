import type { BookingResponse, Party } from '@yaylov/api-client';
import { getISODay } from 'date-fns/getISODay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Divider, IconTile, Notice, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { joinDetails } from '../../farm';
import { STATUS_TONES } from './rules';
import { useBookingText } from './useBookingText';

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

/** When, where and why. */
export function BookingSummary({ booking }: { booking: BookingResponse }): ReactNode {
  const { t } = useTranslation('vets');
  const format = useFormat();
  const { getTimeRange } = useBookingText();
  const { start, place, address, clinic, clinicAddress, reason } = booking;
  const weekday = getISODay(start) as 1 | 2 | 3 | 4 | 5 | 6 | 7;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="calendar-clock" />
        <Column isFlexible gap="xxs">
          <Text variant="title">{getTimeRange(booking)}</Text>
          <Text variant="caption">
            {joinDetails([format.relativeDate(start), t(`weekdays.${weekday}`)])}
          </Text>
        </Column>
      </Row>
      <Row gap="md">
        <IconTile icon={place === 'farm' ? 'barn' : 'hospital-building'} tone="info" />
        <Column isFlexible gap="xxs">
          <Text variant="bodyStrong">{t(`place.${place}`)}</Text>
          <Text selectable variant="caption">
            {address ?? joinDetails([clinic, clinicAddress])}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Column gap="xxs">
        <Text variant="caption">{t('bookingForm.reason')}</Text>
        <Text selectable>{reason}</Text>
      </Column>
    </Card>
  );
}
