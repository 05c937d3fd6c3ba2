import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  type BookingPage,
  type BookingResponse,
  listBookings,
  type Party,
} from '@yaylov/api-client';
import {
  getBookingOptions,
  getBookingQueryKey,
  listBookingsQueryKey,
} from '@yaylov/api-client/query';

import { useToday } from '../../../i18n';
import { refetchApiQueries } from '../../../realtime';
import { useProfile } from '../../../session';
import { type QueryState, replaceData, useStoredQuery, useStoredValue } from '../storageHooks';
import { useNow } from '../useNow';
import { getParty, getStartDate, isBookingOpen } from './rules';

const PAGE_SIZE = 100;

async function fetchOpenBookings(signal: AbortSignal): Promise<BookingResponse[]> {
  const query = { isOpen: true, limit: PAGE_SIZE };
  const bookings: BookingResponse[] = [];
  let cursor: string | null = null;
  do {
    const page: BookingPage = (await listBookings({ query: { ...query, cursor }, signal })).data;
    bookings.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return bookings;
}

/** The user's requested and confirmed bookings as `party`, soonest first. Also works offline. */
export function useOpenBookings(party: Party): QueryState<BookingResponse[]> {
  const profileId = useProfile().id;
  const now = useNow();
  const query = useStoredQuery('openBookings', listBookingsQueryKey(), fetchOpenBookings);
  const bookings = query.data?.filter(
    (booking) => getParty(booking, profileId) === party && isBookingOpen(booking, now),
  );
  return replaceData(query, bookings);
}

/** The farmer's open bookings from today on; undefined until known. */
export function useUpcomingAppointments(): BookingResponse[] | undefined {
  const today = useToday();
  return useOpenBookings('farmer').data?.filter((booking) => getStartDate(booking) >= today);
}

/** Falls back to the stored copy, so the address and phone number are there without a signal. */
export function useBooking(bookingId: string): QueryState<BookingResponse> {
  const query = useQuery(getBookingOptions({ path: { id: bookingId } }));
  const stored = useStoredValue('openBookings').value?.find(({ id }) => id === bookingId);
  return replaceData(query, query.data ?? stored);
}

/** Refreshes bookings and slots also after a failure, which usually means that they changed. */
export function useBookingMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<{ data: BookingResponse }>,
): UseMutationResult<BookingResponse, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    onSuccess: (booking) =>
      queryClient.setQueryData(getBookingQueryKey({ path: { id: booking.id } }), booking),
    onSettled: () => void refetchApiQueries(queryClient, ['bookings', 'slots']),
  });
}
