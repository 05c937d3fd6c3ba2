import { type BookingResponse, openBookingConversation, type Party } from '@yaylov/api-client';
import type { ReactNode } from 'react';

import { ContactCard } from '../../chat';
import { useBookingText } from './useBookingText';

/** The other party, with a call and a chat about this booking. */
export function BookingContact(props: { booking: BookingResponse; party: Party }): ReactNode {
  const { booking, party } = props;
  const { getPeerName } = useBookingText();
  return (
    <ContactCard
      name={getPeerName(booking)}
      phone={party === 'vet' ? booking.farmerPhone : booking.vetPhone}
      openConversation={() => openBookingConversation({ path: { id: booking.id } })}
    />
  );
}
