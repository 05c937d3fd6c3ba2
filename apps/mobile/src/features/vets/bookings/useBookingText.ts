import type { BookingResponse } from '@yaylov/api-client';
import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '../../../components';
import { useFormat } from '../../../i18n';
import { useProfile } from '../../../session';
import { joinDetails } from '../../farm';
import { getParty, STATUS_TONES } from './rules';

export interface BookingText {
  /** The name of the other party. */
  getPeerName: (booking: BookingResponse) => string;
  /** `10:00–11:00` */
  getTimeRange: (period: { start: string; end: string }) => string;
  /** Of the farm or of the clinic. */
  getAddress: (booking: BookingResponse) => string;
  getBadge: (booking: BookingResponse) => BadgeProps;
}

export function useBookingText(): BookingText {
  const { t } = useTranslation('vets');
  const format = useFormat();
  const profileId = useProfile().id;
  return {
    getPeerName: (booking) =>
      (getParty(booking, profileId) === 'vet' ? booking.farmerName : booking.vetName) ??
      t('deletedUser'),
    getTimeRange: ({ start, end }) => `${format.time(start)}–${format.time(end)}`,
    getAddress: ({ address, clinic, clinicAddress }) =>
      address ?? joinDetails([clinic, clinicAddress]),
    getBadge: ({ status }) => ({ label: t(`status.${status}`), tone: STATUS_TONES[status] }),
  };
}
