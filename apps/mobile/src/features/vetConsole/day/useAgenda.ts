import type { BookingResponse } from '@yaylov/api-client';

import { useToday } from '../../../i18n';
import { getStartDate, type QueryState, useOpenBookings } from '../../vets';

export interface Agenda {
  query: QueryState<BookingResponse[]>;
  requests: BookingResponse[];
  /** Confirmed visits before, on and after today. */
  unfinishedVisits: BookingResponse[];
  todayVisits: BookingResponse[];
  laterVisits: BookingResponse[];
}

export function useAgenda(): Agenda {
  const today = useToday();
  const query = useOpenBookings('vet');
  const bookings = query.data ?? [];
  const visits = bookings.filter(({ status }) => status === 'confirmed');
  return {
    query,
    requests: bookings.filter(({ status }) => status === 'requested'),
    unfinishedVisits: visits.filter((visit) => getStartDate(visit) < today),
    todayVisits: visits.filter((visit) => getStartDate(visit) === today),
    laterVisits: visits.filter((visit) => getStartDate(visit) > today),
  };
}
