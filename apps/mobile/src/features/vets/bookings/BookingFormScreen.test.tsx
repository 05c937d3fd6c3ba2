import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, StubbedError } from '../../../testing/apiStub';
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
  return () => requests.filter(({ route }) => route === 'POST /bookings').map(({ body }) => body);
}

async function fillForm() {
  await pressLastControl('radio', '10:00');
  await fillInput('Sabab', 'Yoʻtal');
}

test('requests a visit at the clinic by default, sharing no animal', async () => {
  const listBodies = await openForm();
  await fillForm();

  await pressLastControl('button', SUBMIT_LABEL);

  const expectedBody = { slotId: 'slot-10', place: 'clinic', address: null, animalId: null };
  await waitFor(() => expect(listBodies()).toMatchObject([expectedBody]));
});

test('requires an address for a visit at the farm', async () => {
  const listBodies = await openForm();
  await fillForm();
  await pressLastControl('radio', 'Fermada');

  await pressLastControl('button', SUBMIT_LABEL);

  expect(await screen.findByText('Bu joyni toʻldiring')).toBeOnTheScreen();
  expect(listBodies()).toEqual([]);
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
  const listBodies = await openForm({
    'POST /bookings': new StubbedError(409, { reason: 'too_many_requests_to_vet' }),
  });
  await fillForm();
  await pressLastControl('button', SUBMIT_LABEL);
  await screen.findByText(/ochiq murojaatlaringiz koʻp/);

  await pressLastControl('button', SUBMIT_LABEL);

  await waitFor(() => expect(listBodies()).toHaveLength(2));
  expect(new Set(listBodies().map(({ id }) => id)).size).toBe(1);
});

test('says so when every slot is taken', async () => {
  await openForm({ [SLOTS_ROUTE]: buildPage([buildSlot(10, { taken: true })]) });

  expect(await screen.findByText('Boʻsh vaqt yoʻq')).toBeOnTheScreen();
});
