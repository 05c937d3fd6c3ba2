import type { BookingResponse } from '@yaylov/api-client';
import { getISODay } from 'date-fns/getISODay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Divider, IconTile, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { joinDetails } from '../../farm';
import { useBookingText } from './useBookingText';

/** When, where and why. */
export function BookingSummary({ booking }: { booking: BookingResponse }): ReactNode {
  const { t } = useTranslation('vets');
  const format = useFormat();
  const { getTimeRange, getAddress } = useBookingText();
  const { start, place, reason } = booking;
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
            {getAddress(booking)}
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
