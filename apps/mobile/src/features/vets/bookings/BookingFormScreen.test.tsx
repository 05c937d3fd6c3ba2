import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, listBodies, StubbedError } from '../../../testing/apiStub';
import { fillInput, pressLastControl } from '../../../testing/interactions';
import { renderApp } from '../../../testing/renderApp';
import {
  buildBooking,
  buildListedVet,
  buildSlot,
  buildVetPage,
  VET_ID,
} from '../../../testing/vetFactories';

const SLOTS_ROUTE = `GET /vets/${VET_ID}/slots`;
const SUBMIT_LABEL = 'Soʻrov yuborish';

async function openForm(api) {
  const { requests } = await renderApp({
    route: { name: 'BookingForm', params: { vetId: VET_ID } },
    api: {
      'GET /vets': buildVetPage([buildListedVet()]),
      [SLOTS_ROUTE]: buildPage([buildSlot(10), buildSlot(11)]),
      'POST /bookings': buildBooking(),
      ...api,
    },
  });
  return () => listBodies(requests, 'POST /bookings');
}

async function fillForm() {
  await pressLastControl('radio', '10:00');
  await fillInput('Sabab', 'Yoʻtal');
}

test('requests a visit at the clinic by default, sharing no animal', async () => {
  const listSentBodies = await openForm();
  await fillForm();

  await pressLastControl('button', SUBMIT_LABEL);

  const expectedBody = { slotId: 'slot-10', place: 'clinic', address: null, animalId: null };
  await waitFor(() => expect(listSentBodies()).toMatchObject([expectedBody]));
});

test('requires an address for a visit at the farm', async () => {
  const listSentBodies = await openForm();
  await fillForm();
  await pressLastControl('radio', 'Fermada');

  await pressLastControl('button', SUBMIT_LABEL);

  expect(await screen.findByText('Bu joyni toʻldiring')).toBeOnTheScreen();
  expect(listSentBodies()).toEqual([]);
});

test('booking again after a decline keeps the reason and the farm address', async () => {
  const visit = { reason: 'Yoʻtal', place: 'farm', address: 'Toyloq' };
  const declinedBooking = buildBooking({ ...visit, status: 'declined', expiresAt: null });
  await openForm({ 'POST /bookings': ({ body }) => ({ ...declinedBooking, id: body.id }) });
  await fillForm();
  await pressLastControl('radio', 'Fermada');
  await fillInput('Ferma manzili', 'Toyloq');
  await pressLastControl('button', SUBMIT_LABEL);

  await pressLastControl('button', 'Qayta yozilish');

  expect(await screen.findByDisplayValue('Yoʻtal')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Toyloq')).toBeOnTheScreen();
});

test('shows a taken slot, refreshes the slots and keeps the typed reason', async () => {
  let slots = [buildSlot(10), buildSlot(11)];
  await openForm({
    [SLOTS_ROUTE]: () => buildPage(slots),
    'POST /bookings': () => {
      slots = [buildSlot(10, { taken: true }), buildSlot(11)];
      return new StubbedError(409, { reason: 'slot_taken' });
    },
  });
  await fillForm();

  await pressLastControl('button', SUBMIT_LABEL);

  expect(await screen.findByText('Bu vaqt band')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getAllByRole('radio', { name: /^\d\d:00$/ })).toHaveLength(1));
  expect(screen.getByDisplayValue('Yoʻtal')).toBeOnTheScreen();
});

test('repeats a failed request with the same id', async () => {
  const listSentBodies = await openForm({
    'POST /bookings': new StubbedError(409, { reason: 'too_many_requests_to_vet' }),
  });
  await fillForm();
  await pressLastControl('button', SUBMIT_LABEL);
  await screen.findByText(/ochiq murojaatlaringiz koʻp/);

  await pressLastControl('button', SUBMIT_LABEL);

  await waitFor(() => expect(listSentBodies()).toHaveLength(2));
  expect(new Set(listSentBodies().map(({ id }) => id)).size).toBe(1);
});

test('offers a call when the slots cannot be loaded', async () => {
  await openForm({ [SLOTS_ROUTE]: new StubbedError(429, { reason: 'rate_limited' }) });

  expect(await screen.findByRole('button', { name: 'Telefon orqali yozilish' })).toBeOnTheScreen();
});

test('offers no animal to a farmer who has none', async () => {
  await openForm();

  await screen.findByText('Sabab');

  expect(screen.queryByText(/^Hayvon/)).toBeNull();
});

test('says so when every slot is taken', async () => {
  await openForm({ [SLOTS_ROUTE]: buildPage([buildSlot(10, { taken: true })]) });

  expect(await screen.findByText('Boʻsh vaqt yoʻq')).toBeOnTheScreen();
});
