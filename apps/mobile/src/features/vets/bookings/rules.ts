import type { BookingResponse, BookingStatus, Party, SlotResponse } from '@yaylov/api-client';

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

/** `slots` are in time order, and so are the returned days. */
export function groupSlotsByDate(
  slots: readonly SlotResponse[],
): Map<CalendarDate, SlotResponse[]> {
  const slotsByDate = new Map<CalendarDate, SlotResponse[]>();
  for (const slot of slots) {
    const date = getStartDate(slot);
    slotsByDate.set(date, [...(slotsByDate.get(date) ?? []), slot]);
  }
  return slotsByDate;
}
