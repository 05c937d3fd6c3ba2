import { fireEvent, screen } from '@testing-library/react-native';

import { EMPTY_SYNC_RESPONSE, StubbedError } from '../../../testing/apiStub';
import { buildLot } from '../../../testing/auctionFactories';
import { renderApp } from '../../../testing/renderApp';

async function renderForm(api) {
  const app = await renderApp({
    arrange: (writer) => writer.create('animal', { tag: '0042', species: 'cattle', sex: 'female' }),
    route: (animalId) => ({ name: 'LotForm', params: { animalId } }),
    api: { 'POST /sync': EMPTY_SYNC_RESPONSE, 'POST /lots': buildLot(), ...api },
  });
  await screen.findByText('Xaridorlar shunday koʻradi');
  await fireEvent.changeText(screen.getByLabelText('Boshlangʻich narx'), '12 000 000');
  return app;
}

function publishLot() {
  return fireEvent.press(screen.getByRole('button', { name: 'Savdoni boshlash' }));
}

test('creates a lot that ends after the chosen preset', async () => {
  const { requests, arranged } = await renderForm();
  await fireEvent.press(screen.getByRole('radio', { name: '3 kun' }));

  await publishLot();

  await screen.findByText('Savdo boshlandi');
  expect(requests.find(({ route }) => route === 'POST /lots').body).toMatchObject({
    animalId: arranged,
    startPriceUzs: 12_000_000,
    stepUzs: 100_000,
    endsAt: '2027-01-14T05:00:00.000Z',
  });
});

test('creates no lot while the animal cannot be synced', async () => {
  const refusal = new StubbedError(422, { reason: 'invalid_request' });
  const { requests } = await renderForm({ 'POST /sync': refusal });

  await publishLot();

  await screen.findByText('Saqlanmadi');
  expect(requests.map(({ route }) => route)).not.toContain('POST /lots');
});

test('asks for the end when another time is chosen and left blank', async () => {
  await renderForm();
  await fireEvent.press(screen.getByRole('radio', { name: 'Boshqa vaqt' }));

  await publishLot();

  expect(await screen.findByText(/1 daqiqadan 14 kungacha/)).toBeOnTheScreen();
});

test('offers to add an animal when the farm has none to sell', async () => {
  await renderApp({ route: { name: 'LotForm', params: {} } });

  expect(await screen.findByRole('button', { name: 'Hayvon qoʻshish' })).toBeOnTheScreen();
});
