import { screen } from '@testing-library/react-native';

import { buildPage, listBodies, respondInTurn, StubbedError } from '../../testing/apiStub';
import { fillInput, pressButton, pressControl } from '../../testing/interactions';
import { buildOrder, buildProduct, SELLER } from '../../testing/marketFactories';
import { renderApp } from '../../testing/renderApp';

const PATCH_ROUTE = 'PATCH /products/hay';

function renderSeller(route, api) {
  return renderApp({
    profile: { isSeller: true },
    route,
    api: { 'GET /seller': { seller: SELLER }, ...api },
  });
}

function openEditForm(response) {
  return renderSeller(
    { name: 'ProductForm', params: { productId: 'hay' } },
    { 'GET /products/hay': buildProduct(), [PATCH_ROUTE]: response },
  );
}

test("Home lists a seller's new orders", async () => {
  await renderSeller(undefined, { 'GET /orders': buildPage([buildOrder({ role: 'seller' })]) });

  expect(await screen.findByRole('button', { name: /Beda pichani/ })).toBeOnTheScreen();
});

test('Settings leads a farmer to the shop form, which explains the licence', async () => {
  await renderApp({ route: { name: 'Settings' }, api: { 'GET /seller': { seller: null } } });

  await pressButton(/Sotuvchi boʻlish/);

  expect(await screen.findByText(/Oʻzbekiston qonuni talab qiladi/)).toBeOnTheScreen();
});

test('choosing medicine shows why the licence was rejected', async () => {
  const seller = { ...SELLER, licenceStatus: 'rejected', licenceRejectionReason: 'Muddati oʻtgan' };
  await renderSeller({ name: 'ProductForm', params: {} }, { 'GET /seller': { seller } });

  await pressControl('radio', 'Dori');

  expect(await screen.findByText('Sababi: Muddati oʻtgan')).toBeOnTheScreen();
});

test('a new product offers no delivery unless the seller turns it on', async () => {
  await renderSeller({ name: 'ProductForm', params: {} });

  expect(await screen.findByRole('switch', { name: 'Yetkazib beraman' })).not.toBeChecked();
});

test('an edit sends only the changed fields', async () => {
  const { requests } = await openEditForm(buildProduct());
  await fillInput('Narxi', '50 000');

  await pressButton('Saqlash');

  await screen.findByText('Saqlandi');
  expect(listBodies(requests, PATCH_ROUTE)).toEqual([{ priceUzs: 50_000 }]);
});

test('a stock edit that met an order is confirmed against the current stock', async () => {
  const refusal = new StubbedError(409, { reason: 'stock_changed', params: { stock: 8 } });
  const { requests } = await openEditForm(respondInTurn(refusal, buildProduct()));
  await fillInput('Qoldiq', '20');
  await pressButton('Saqlash');
  await screen.findByText(/qoldiq hozir 8 toy/);

  await pressButton('Saqlash');

  await screen.findByText('Saqlandi');
  expect(listBodies(requests, PATCH_ROUTE)).toEqual([
    { stock: 20, expectedStock: 10 },
    { stock: 20, expectedStock: 8 },
  ]);
});

test('a deleted product leaves the list', async () => {
  const products = [buildProduct()];
  await renderSeller(
    { name: 'SellerConsole', params: { section: 'products' } },
    {
      'GET /seller/products': () => buildPage([...products]),
      'DELETE /products/hay': () => products.pop(),
    },
  );

  await pressButton('Boshqa amallar: Beda pichani');
  await pressButton(/Oʻchirish/);
  await screen.findByText('«Beda pichani» oʻchirilsinmi?');
  await pressButton('Oʻchirish');

  expect(await screen.findByText('Birinchi mahsulotni qoʻshing')).toBeOnTheScreen();
});
