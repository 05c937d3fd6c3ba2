import type { BookingResponse, BookingStatus, Party } from '@yaylov/api-client';

import { type CalendarDate, toCalendarDate } from '../../../text';
import type { Tone } from '../../../theme';

export const STATUS_TONES: Record<BookingStatus, Tone> = {
  requested: 'warning',
  confirmed: 'success',
  declined: 'danger',
  cancelled: 'neutral',
  completed: 'info',
};

export function getParty({ vetId }: { vetId: string }, profileId: string): Party {
  return vetId === profileId ? 'vet' : 'farmer';
}

/** A stored booking may have expired while the phone was offline. */
export function isBookingOpen({ expiresAt }: BookingResponse, now: number): boolean {
  return expiresAt !== null && Date.parse(expiresAt) > now;
}

/** The day of a booking or slot in the phone's time zone. */
export function getStartDate({ start }: { start: string }): CalendarDate {
  return toCalendarDate(new Date(start));
}
