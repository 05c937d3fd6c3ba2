import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, listBodies, StubbedError } from '../../testing/apiStub';
import { fillInput, pressLastControl } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';
import {
  buildBooking,
  buildOwnVetProfile,
  buildSharedAnimal,
  VET_ID,
} from '../../testing/vetFactories';

const COW = buildSharedAnimal();

/** Resolves to a function that lists the bodies sent to a route. */
async function openAsVet(api, route) {
  const { requests } = await renderApp({
    profile: { id: VET_ID, role: 'vet' },
    route,
    api: { 'GET /vet-profile': buildOwnVetProfile(), 'GET /bookings': buildPage([]), ...api },
  });
  return (name) => listBodies(requests, name);
}

describe('Home', () => {
  test('asks a new vet to fill in the profile', async () => {
    await openAsVet({ 'GET /vet-profile': new StubbedError(404, { reason: 'not_found' }) });

    expect(await screen.findByText('Veterinar profilini toʻldiring')).toBeOnTheScreen();
  });

  test('shows the reason of a rejection', async () => {
    const vet = buildOwnVetProfile({ status: 'rejected', statusReason: 'Muddati tugagan' });

    await openAsVet({ 'GET /vet-profile': vet });

    expect(await screen.findByText('Sabab: Muddati tugagan')).toBeOnTheScreen();
  });

  test('stops asking a vet under review for hours once they are saved', async () => {
    await openAsVet({
      'GET /vet-profile': buildOwnVetProfile({ status: 'pending' }),
      'GET /vet-profile/schedule': { periods: [] },
      'PUT /vet-profile/schedule': ({ body }) => body,
    });
    await pressLastControl('button', 'Qabul soatlarini belgilash');

    await pressLastControl('button', 'Saqlash');

    expect(await screen.findByText('Litsenziyangizni tekshirib, xabar beramiz.')).toBeOnTheScreen();
    expect(screen.queryByText('Qabul soatlarini belgilash')).toBeNull();
  });

  test("lists today's visits and not tomorrow's", async () => {
    const todayVisit = buildBooking({
      id: 'today',
      start: '2027-01-11T10:00:00Z',
      reason: 'Emlash',
    });

    await openAsVet({ 'GET /bookings': buildPage([todayVisit, buildBooking()]) });

    expect(await screen.findByText('Emlash')).toBeOnTheScreen();
    expect(screen.queryByText('Yoʻtal')).toBeNull();
  });

  test('explains a confirmation that came too late', async () => {
    await openAsVet({
      'GET /bookings': buildPage([buildBooking({ status: 'requested' })]),
      'POST /bookings/booking-1/confirm': new StubbedError(409, {
        reason: 'booking_status_changed',
      }),
    });

    await pressLastControl('button', /^Tasdiqlash: Aziz Karimov/);

    expect(await screen.findByText(/^Qabul holati oʻzgargan/)).toBeOnTheScreen();
  });

  test('switches emergency availability on for the chosen hours', async () => {
    const listSentBodies = await openAsVet({ 'PUT /vet-profile/emergency': buildOwnVetProfile() });
    await pressLastControl('switch', /Navbatchilik/);

    await pressLastControl('button', /6 soat/);

    await waitFor(() =>
      expect(listSentBodies('PUT /vet-profile/emergency')).toEqual([
        { until: '2027-01-11T11:00:00.000Z' },
      ]),
    );
  });
});

describe('application', () => {
  test('requires a location', async () => {
    const missing = new StubbedError(404, { reason: 'not_found' });
    await openAsVet({ 'GET /vet-profile': missing }, { name: 'VetApplication' });

    await pressLastControl('button', 'Tekshiruvga yuborish');

    expect(await screen.findByText('Klinika joyini belgilang')).toBeOnTheScreen();
  });

  test('warns a verified vet who changes the licence number', async () => {
    await openAsVet({}, { name: 'VetApplication' });

    await fillInput('Litsenziya raqami', 'VET-9999');

    expect(await screen.findByText(/profil qayta tekshiriladi/)).toBeOnTheScreen();
  });
});

test('refuses hours that overlap the schedule, naming the day', async () => {
  const period = { weekday: 2, startTime: '10:00:00', endTime: '12:00:00', slotMinutes: 60 };
  await openAsVet(
    { 'GET /vet-profile/schedule': { periods: [period] } },
    { name: 'WorkingHoursForm', params: {} },
  );

  await pressLastControl('button', 'Saqlash');

  expect(await screen.findByText(/^Seshanba, 10:00–12:00 bilan/)).toBeOnTheScreen();
});

test('keeps the entries of a completion that failed', async () => {
  const entry = { id: 'entry', treatment: { date: '2027-01-11', diagnosis: 'Mastit' } };
  await openAsVet(
    {
      'GET /bookings/booking-1': buildBooking({ animal: COW }),
      'POST /bookings/booking-1/complete': new StubbedError(409, { reason: 'animal_not_shared' }),
    },
    {
      name: 'VisitCompletion',
      params: { bookingId: 'booking-1', draft: { animal: COW, entries: [entry] } },
    },
  );

  await pressLastControl('button', 'Yakunlash');

  expect(await screen.findByText(/yozuv qoʻshib boʻlmaydi/)).toBeOnTheScreen();
  expect(screen.getByText('Mastit')).toBeOnTheScreen();
});
