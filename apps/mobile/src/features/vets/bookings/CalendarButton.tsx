import type { BookingResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useToast } from '../../../components';
import { useServices } from '../../../services';
import { useBookingText } from './useBookingText';

export function CalendarButton({ booking }: { booking: BookingResponse }): ReactNode {
  const { t } = useTranslation('vets');
  const { calendar } = useServices();
  const toast = useToast();
  const { getPeerName, getAddress } = useBookingText();

  function addEvent() {
    calendar
      .addEvent({
        title: t('booking.calendarTitle', { name: getPeerName(booking) }),
        startsAt: new Date(booking.start),
        endsAt: new Date(booking.end),
        location: getAddress(booking),
        notes: booking.reason,
      })
      .catch(() => toast.showErrorMessage(t('booking.calendarFailed')));
  }

  return (
    <Button
      variant="outline"
      icon="calendar-plus"
      label={t('booking.addToCalendar')}
      onPress={addEvent}
    />
  );
}
