import { screen } from '@testing-library/react-native';

import { listBodies, respondInTurn, StubbedError } from '../../../testing/apiStub';
import { fillInput, pressButton } from '../../../testing/interactions';
import { buildOrder, buildProduct } from '../../../testing/marketFactories';
import { renderApp } from '../../../testing/renderApp';

const SUBMIT_LABEL = 'Buyurtmani yuborish';

async function openOrderForm({ response = buildOrder(), lastAddress = 'Urgut', locale } = {}) {
  const app = await renderApp({
    locale,
    route: { name: 'OrderForm', params: { productId: 'hay' } },
    api: {
      'GET /products/hay': buildProduct(),
      'GET /orders/overview': { newOrderCount: 0, lastAddress },
      'POST /orders': response,
    },
  });
  await screen.findByDisplayValue(lastAddress ?? '1');
  return app;
}

function openOrder(order, api = {}) {
  return renderApp({
    route: { name: 'OrderDetail', params: { orderId: 'order' } },
    api: { 'GET /orders/order': order, ...api },
  });
}

test('the total follows the quantity before the order is sent', async () => {
  await openOrderForm();

  await pressButton('Koʻpaytirish');

  expect(await screen.findByText('90 000 soʻm')).toBeOnTheScreen();
});

test('the order carries the shown price and the remembered address', async () => {
  const { requests } = await openOrderForm();

  await pressButton(SUBMIT_LABEL);

  await screen.findByText('Buyurtma sotuvchiga yuborildi');
  expect(listBodies(requests, 'POST /orders')).toMatchObject([
    { productId: 'hay', qty: 1, expectedPriceUzs: 45_000, delivery: 'delivery', address: 'Urgut' },
  ]);
});

test('delivery needs an address', async () => {
  await openOrderForm({ lastAddress: null });

  await pressButton(SUBMIT_LABEL);

  expect(await screen.findByText('Yetkazib berish uchun manzilni yozing')).toBeOnTheScreen();
});

test('a stock refusal says how many are left, in the plural form of the unit', async () => {
  const response = new StubbedError(409, { reason: 'out_of_stock', params: { stock: 3 } });
  await openOrderForm({ response, locale: 'ru' });
  await fillInput('Количество', '4');

  await pressButton('Отправить заказ');

  expect(await screen.findByText('В наличии только 3 тюка')).toBeOnTheScreen();
});

test('after a price refusal the same order is sent again at the new price', async () => {
  const refusal = new StubbedError(409, { reason: 'price_changed', params: { priceUzs: 50_000 } });
  const { requests } = await openOrderForm({ response: respondInTurn(refusal, buildOrder()) });
  await pressButton(SUBMIT_LABEL);
  await screen.findByText('Yangi narx: 50 000 soʻm / toy');

  await pressButton(SUBMIT_LABEL);

  await screen.findByText('Buyurtma sotuvchiga yuborildi');
  const [firstBody, secondBody] = listBodies(requests, 'POST /orders');
  expect(secondBody).toEqual({ ...firstBody, expectedPriceUzs: 50_000 });
});

test('a shipped pickup order reads as ready for pickup', async () => {
  await openOrder(buildOrder({ status: 'shipped', lastAction: 'ship' }));

  expect(await screen.findByText('Buyurtmani olib ketishingiz mumkin')).toBeOnTheScreen();
});

test('an order that the server closed does not read as received', async () => {
  const timeline = ['placed', 'accepted', 'shipped', 'received'].map((status) => ({
    status,
    occurredAt: '2027-01-11T04:00:00Z',
  }));

  await openOrder(buildOrder({ status: 'received', lastAction: 'close', timeline }));

  expect(await screen.findByText('Yopildi')).toBeOnTheScreen();
  expect(screen.queryByText('Olindi')).toBeNull();
});

test('a cancel that lost to an accept shows the accepted order', async () => {
  let order = buildOrder({ availableActions: ['cancel'] });
  await openOrder(() => order, {
    'POST /orders/order/cancel': () => {
      order = buildOrder({ status: 'accepted', lastAction: 'accept' });
      return new StubbedError(409, { reason: 'invalid_order_transition' });
    },
  });

  await pressButton('Buyurtmani bekor qilish');
  await pressButton('Ha, kerak emas');

  expect(await screen.findByText('Buyurtmaning holati hozirgina oʻzgardi.')).toBeOnTheScreen();
  expect(await screen.findByText('Sotuvchi buyurtmani tayyorlayapti')).toBeOnTheScreen();
});

test('a decline needs a reason', async () => {
  await openOrder(buildOrder({ role: 'seller', availableActions: ['accept', 'decline'] }));

  await pressButton('Rad etish');
  await pressButton('Buyurtmani rad etish');

  expect(await screen.findByText('Bu joyni toʻldiring')).toBeOnTheScreen();
});

test('an order outlives the account of the other party', async () => {
  await openOrder(buildOrder({ counterparty: null, productId: null }));

  expect(await screen.findByText('Bu foydalanuvchi hisobini oʻchirgan.')).toBeOnTheScreen();
});
