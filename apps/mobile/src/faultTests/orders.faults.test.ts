import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';

import {
  cancelOrder,
  createProduct,
  getProduct,
  listOrders,
  placeOrder,
  saveSeller,
} from '@yaylov/api-client';

import { HTTP_FAULT_COUNTS, setUpInjector } from './testing/faultInjector';
import {
  IS_FULL_RUN,
  planFaults,
  setUpServer,
  TEST_TIMEOUT_MS,
  verifyFaultCount,
} from './testing/faultRun';
import { getConnection, PHONE_NUMBER, setUpUsers } from './testing/users';

const INITIAL_STOCK = 100_000;
const PRICE_UZS = 45_000;

const getServer = setUpServer();
const getInjector = setUpInjector(getServer);
const startUser = setUpUsers(getServer);

jest.setTimeout(TEST_TIMEOUT_MS);

async function openShop(seller) {
  const connection = getConnection(seller);
  const shop = { shopName: 'Yem', phone: PHONE_NUMBER, region: 'UZ-SA', pickupAddress: 'Dahbed' };
  const product = { category: 'feed', title: 'Beda', unit: 'bale', priceUzs: PRICE_UZS };
  await saveSeller({ ...connection, body: shop });
  const body = { id: randomUUID(), stock: INITIAL_STOCK, ...product };
  return (await createProduct({ ...connection, body })).data.id;
}

/** Returns each order as "id qty status", sorted. */
function describeOrders(orders) {
  return orders.map(({ id, qty, status }) => `${id} ${qty} ${status}`).sort();
}

async function listAllOrders(phone, role) {
  const orders = [];
  let cursor;
  do {
    const { data } = await listOrders({ ...getConnection(phone), query: { role, cursor } });
    orders.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return orders;
}

/** Every fourth action cancels an order, which returns its stock. The others place one. */
function planAction(orders, productId, random) {
  const openOrder = [...orders.values()].find((order) => order.status !== 'cancelled');
  if (openOrder && random(4) === 0) {
    return (options) => cancelOrder({ ...options, path: { id: openOrder.id } });
  }
  const terms = { qty: 1 + random(5), expectedPriceUzs: PRICE_UZS, delivery: 'pickup' };
  const body = { id: randomUUID(), productId, ...terms };
  return (options) => placeOrder({ ...options, body });
}

/** The server handles the request, and the app dies before it reads the response. */
async function killAppDuring(sendRequest, buyer, injector) {
  const controller = new AbortController();
  const { promise: handledResponse, resolve } = Promise.withResolvers();
  injector.injectOnce(buyer, '/orders', async (_, forward) => {
    controller.abort();
    resolve(await forward());
    return null;
  });
  await expect(
    sendRequest({ ...getConnection(buyer), signal: controller.signal }),
  ).rejects.toThrow();
  await buyer.restart();
  const { body, headers } = await handledResponse;
  return JSON.parse((headers['content-encoding'] ? gunzipSync(body) : body).toString());
}

test('every confirmed order exists once, and the stock adds up', async () => {
  const injector = getInjector();
  const [seller, buyer] = [await startUser(), await startUser()];
  const productId = await openShop(seller);
  const faults = planFaults({ ...HTTP_FAULT_COUNTS, killApp: IS_FULL_RUN ? 48 : 2 });
  const orders = new Map();

  for (const fault of faults) {
    const sendRequest = planAction(orders, productId, injector.random);
    let order;
    if (fault === 'killApp') {
      order = await killAppDuring(sendRequest, buyer, injector);
    } else {
      injector.injectOnce(buyer, '/orders', fault);
      const response = await sendRequest(getConnection(buyer)).catch(() => null);
      await injector.recover();
      // After an error the user presses the button again, and the form sends the same id.
      order = (response ?? (await sendRequest(getConnection(buyer)))).data;
    }
    orders.set(order.id, order);
  }
  await injector.recover({ retainedRequestCount: 0 });

  const expectedOrders = describeOrders([...orders.values()]);
  const orderedQuantity = [...orders.values()]
    .filter((order) => order.status !== 'cancelled')
    .reduce((sum, order) => sum + order.qty, 0);
  const serverRows = await injector.database.listRows('SELECT id, qty, status FROM market_order');
  const { data: product } = await getProduct({ ...getConnection(buyer), path: { id: productId } });
  expect(describeOrders(serverRows)).toEqual(expectedOrders);
  expect(describeOrders(await listAllOrders(buyer, 'buyer'))).toEqual(expectedOrders);
  expect(describeOrders(await listAllOrders(seller, 'seller'))).toEqual(expectedOrders);
  expect(product.stock).toBe(INITIAL_STOCK - orderedQuantity);
  verifyFaultCount('Ordering', injector.faultCount, faults.length);
});
