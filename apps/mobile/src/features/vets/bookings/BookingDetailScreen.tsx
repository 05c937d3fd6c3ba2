import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type BookingResponse, setBookingAnimal } from '@yaylov/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, LoadedScreen, Screen } from '../../../components';
import { useProfile } from '../../../session';
import { OfflineStrip } from '../OfflineStrip';
import { SharingSection } from '../sharing/SharingSection';
import type { QueryState } from '../storageHooks';
import { useNow } from '../useNow';
import { BookingContact } from './BookingContact';
import { BookingSummary } from './BookingSummary';
import { CalendarButton } from './CalendarButton';
import { ClosureSheet } from './ClosureSheet';
import { useBooking, useBookingMutation } from './hooks';
import { RequestButtons } from './RequestButtons';
import { getParty, isBookingOpen } from './rules';
import { StatusNotice } from './StatusNotice';

interface BookingDetailProps {
  booking: BookingResponse;
  query: QueryState<unknown>;
}

function BookingDetail({ booking, query }: BookingDetailProps): ReactNode {
  const { t } = useTranslation('vets');
  const navigation = useNavigation();
  const party = getParty(booking, useProfile().id);
  const isOpen = isBookingOpen(booking, useNow());
  const [isCancelling, setIsCancelling] = useState(false);
  const { id } = booking;
  const share = useBookingMutation((animalId: string | null) =>
    setBookingAnimal({ path: { id }, body: { animalId } }),
  );
  const isConfirmed = isOpen && booking.status === 'confirmed';

  function bookAgain() {
    const { vetId, animalId, place, status, reason } = booking;
    navigation.navigate('BookingForm', {
      vetId,
      place,
      animalId: animalId ?? undefined,
      reason: status === 'completed' ? undefined : reason,
    });
  }

  function renderMainAction(): ReactNode {
    if (party === 'vet' && isConfirmed) {
      const complete = () => navigation.navigate('VisitCompletion', { bookingId: id });
      return <Button label={t('booking.complete')} onPress={complete} />;
    }
    if (party === 'vet') return isOpen && <RequestButtons booking={booking} />;
    if (isOpen) return isConfirmed && <CalendarButton booking={booking} />;
    return <Button label={t('booking.bookAgain')} onPress={bookAgain} />;
  }

  return (
    <Screen
      title={t('booking.title')}
      strip={<OfflineStrip query={query} />}
      footer={renderMainAction()}
      onRefresh={query.refetch}
    >
      <StatusNotice booking={booking} party={party} />
      <BookingSummary booking={booking} />
      <BookingContact booking={booking} party={party} />
      <SharingSection
        subject={{ type: 'booking', id }}
        party={party}
        isOpen={isOpen}
        animal={booking.animal}
        saveAnimal={share.mutateAsync}
      />
      {party === 'vet' && isConfirmed && <CalendarButton booking={booking} />}
      {(party === 'farmer' ? isOpen : isConfirmed) && (
        <Button
          variant="dangerOutline"
          label={t('booking.cancel')}
          onPress={() => setIsCancelling(true)}
        />
      )}
      <ClosureSheet
        closure={isCancelling ? { action: 'cancel', booking } : null}
        onClose={() => setIsCancelling(false)}
      />
    </Screen>
  );
}

export function BookingDetailScreen({
  route,
}: StaticScreenProps<{ bookingId: string }>): ReactNode {
  const { t } = useTranslation('vets');
  const query = useBooking(route.params.bookingId);
  return (
    <LoadedScreen title={t('booking.title')} query={query}>
      {(booking) => <BookingDetail booking={booking} query={query} />}
    </LoadedScreen>
  );
}
