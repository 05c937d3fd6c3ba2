import { confirmBooking } from '@yaylov/api-client';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import { useBookingMutation } from './hooks';

export interface BookingConfirmation {
  confirm: (bookingId: string) => void;
  /** The booking whose confirmation is being sent. */
  pendingId: string | null;
}

export function useConfirmBooking(): BookingConfirmation {
  const { t } = useTranslation('vets');
  const toast = useToast();
  const request = useBookingMutation((id: string) => confirmBooking({ path: { id } }));
  return {
    confirm: (bookingId) => {
      request
        .mutateAsync(bookingId)
        .then(() => toast.show(t('booking.confirmToast')), toast.showError);
    },
    pendingId: request.isPending ? request.variables : null,
  };
}
