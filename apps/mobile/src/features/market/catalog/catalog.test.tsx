import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, listBodies, StubbedError } from '../../../testing/apiStub';
import { fillInput, pressButton, pressControl } from '../../../testing/interactions';
import { buildProduct, SELLER } from '../../../testing/marketFactories';
import { renderApp } from '../../../testing/renderApp';

async function openMarket(products) {
  const app = await renderApp({ api: products && { 'GET /products': products } });
  await pressControl('tab', 'Bozor');
  return app;
}

function openProduct(product, options = {}) {
  return renderApp({
    route: { name: 'ProductDetail', params: { productId: 'hay' } },
    ...options,
    api: { 'GET /products/hay': product, ...options.api },
  });
}

async function openListingReport() {
  await pressButton('Boshqa amallar');
  await pressButton(/Eʼlon ustidan shikoyat/);
}

test('the market needs internet', async () => {
  await openMarket();

  expect(await screen.findByText('Internet kerak')).toBeOnTheScreen();
});

test('an empty market invites the first listing', async () => {
  await openMarket(buildPage([]));

  expect(await screen.findByText('Bozor hozircha boʻsh')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  let response = new StubbedError(400, { reason: 'invalid_request' });
  await openMarket(() => response);
  await screen.findByText('Yuklab boʻlmadi');
  response = buildPage([buildProduct()]);

  await pressButton('Qayta urinish');

  expect(await screen.findByText('Beda pichani')).toBeOnTheScreen();
});

test('the search text, filters and sort reach the server together', async () => {
  const { requests } = await openMarket(buildPage([buildProduct()]));

  await fillInput('Beda, arpa, dori…', ' beda ');
  await pressControl('radio', 'Ozuqa');
  await pressButton(/Filtrlar/);
  await pressControl('radio', 'Arzon');
  await pressControl('radio', 'Jizzax');

  await waitFor(() =>
    expect(requests.findLast(({ route }) => route === 'GET /products').query).toEqual({
      search: 'beda',
      category: 'feed',
      region: 'UZ-JI',
      sort: 'price_ascending',
    }),
  );
});

test('the call button dials the seller', async () => {
  const { device } = await openProduct(buildProduct());

  await pressButton('Qoʻngʻiroq');

  expect(device.state.dialedNumbers).toEqual([SELLER.phone]);
});

test('a sold-out product cannot be ordered', async () => {
  await openProduct(buildProduct({ stock: 0 }));

  expect(await screen.findByRole('button', { name: 'Tugagan' })).toBeDisabled();
});

test('its own seller can edit a product but not order it', async () => {
  await openProduct(buildProduct(), { profile: { id: SELLER.profileId } });

  expect(await screen.findByRole('button', { name: 'Tahrirlash' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Buyurtma berish' })).toBeNull();
});

test('a removed product says so', async () => {
  await openProduct(new StubbedError(404, { reason: 'not_found' }));

  expect(await screen.findByText('Mahsulot sotuvdan olingan')).toBeOnTheScreen();
});

test('a listing can be reported', async () => {
  const { requests } = await openProduct(buildProduct(), { api: { 'POST /reports': {} } });

  await openListingReport();
  await pressControl('radio', 'Firibgarlik');
  await pressButton('Yuborish');

  await screen.findByText(/Shikoyat yuborildi/);
  expect(listBodies(requests, 'POST /reports')).toMatchObject([
    { targetType: 'product', targetId: 'hay' },
  ]);
});

test('a report keeps its text when its sheet is closed and opened again', async () => {
  await openProduct(buildProduct());
  await openListingReport();
  await fillInput(/Nima boʻldi/, 'Narxi boshqa');

  await pressButton('Yopish');
  await openListingReport();

  expect(await screen.findByDisplayValue('Narxi boshqa')).toBeOnTheScreen();
});

test('a seller can be blocked from their listing', async () => {
  const route = `PUT /blocked-users/${SELLER.profileId}`;
  const { requests } = await openProduct(buildProduct(), { api: { [route]: {} } });

  await pressButton('Boshqa amallar');
  await pressButton(/Xabarlarini bloklash/);
  await pressButton('Bloklash');

  await waitFor(() => expect(listBodies(requests, route)).toHaveLength(1));
});
