import { screen } from '@testing-library/react-native';

import { fillInput, pressLastControl } from '../../../testing/interactions';
import { renderApp } from '../../../testing/renderApp';
import { buildBooking, buildSharedAnimal } from '../../../testing/vetFactories';
import { writeStoredValue } from '../storage';

const ROUTE = { name: 'BookingDetail', params: { bookingId: 'booking-1' } };

const storeBooking = (booking) => (writer) =>
  writeStoredValue(writer.db, 'openBookings', [booking]);

test('adds a stored confirmed visit to the calendar offline', async () => {
  const booking = buildBooking({ place: 'farm', address: 'Toyloq' });
  const { device } = await renderApp({ route: ROUTE, arrange: storeBooking(booking) });

  await pressLastControl('button', 'Taqvimga qoʻshish');

  expect(device.state.calendarEvents).toMatchObject([
    { startsAt: new Date(booking.start), endsAt: new Date(booking.end), location: 'Toyloq' },
  ]);
});

test('offers no calendar entry for an unconfirmed request', async () => {
  await renderApp({ route: ROUTE, arrange: storeBooking(buildBooking({ status: 'requested' })) });

  await screen.findByText('Javob kutilmoqda');

  expect(screen.queryByRole('button', { name: 'Taqvimga qoʻshish' })).toBeNull();
});

test('cancels with a note for the vet', async () => {
  let booking = buildBooking();
  const cancel = ({ body: { note } }) => {
    booking = buildBooking({ status: 'cancelled', cancellationCause: 'farmer', note });
    return booking;
  };
  await renderApp({
    route: ROUTE,
    api: { 'GET /bookings/booking-1': () => booking, 'POST /bookings/booking-1/cancel': cancel },
  });
  await pressLastControl('button', 'Qabulni bekor qilish');
  await fillInput('Izoh', 'Tuzalib ketdi');

  await pressLastControl('button', 'Qabulni bekor qilish');

  expect(await screen.findByText(/Izoh: Tuzalib ketdi/)).toBeOnTheScreen();
});

test('shows a shared animal that this phone has not restored yet', async () => {
  const animal = buildSharedAnimal();

  await renderApp({ route: ROUTE, api: { 'GET /bookings/booking-1': buildBooking({ animal }) } });

  expect(await screen.findByText('0042')).toBeOnTheScreen();
});

test('Home omits a stored request that has expired', async () => {
  const expiredRequest = buildBooking({ status: 'requested', expiresAt: '2027-01-11T04:00:00Z' });

  await renderApp({ arrange: storeBooking(expiredRequest) });

  expect(await screen.findByRole('button', { name: 'Qabullar: 0' })).toBeOnTheScreen();
});
