import { confirmBooking } from '@yaylov/api-client';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import { useBookingMutation } from './hooks';

export interface BookingConfirmation {
  confirmRequest: (bookingId: string) => void;
  isPending: boolean;
}

export function useConfirmBooking(): BookingConfirmation {
  const { t } = useTranslation('vets');
  const toast = useToast();
  const request = useBookingMutation((id: string) => confirmBooking({ path: { id } }));
  return {
    confirmRequest: (bookingId) => {
      request
        .mutateAsync(bookingId)
        .then(() => toast.show(t('booking.confirmToast')), toast.showError);
    },
    isPending: request.isPending,
  };
}
