import { randomUUID } from 'node:crypto';

import { getLot } from '@yaylov/api-client';
import { client } from '@yaylov/api-client/client';

import { sendBid } from '../features/auction/bidding/sendBid';
import { HTTP_FAULT_COUNTS, setUpInjector } from './testing/faultInjector';
import {
  IS_FULL_RUN,
  planFaults,
  setUpServer,
  TEST_TIMEOUT_MS,
  verifyFaultCount,
} from './testing/faultRun';
import { createFaultySocketClass } from './testing/faultySocket';
import {
  createSocketClient,
  getConnection,
  openLot,
  setUpUsers,
  START_PRICE_UZS,
  STEP_UZS,
} from './testing/users';
import { waitUntil } from './testing/waitUntil';

const SOCKET_FAULT_COUNT = IS_FULL_RUN ? 24 : 1;
const SOCKET_FAULT_COUNTS = {
  dropMessage: SOCKET_FAULT_COUNT,
  dropReplies: SOCKET_FAULT_COUNT,
  repeatMessage: SOCKET_FAULT_COUNT,
  repeatReplies: SOCKET_FAULT_COUNT,
  killApp: SOCKET_FAULT_COUNT,
  killDatabaseConnectionsOnSocket: SOCKET_FAULT_COUNT,
  killServerOnSocket: IS_FULL_RUN ? 4 : 1,
};

const getServer = setUpServer();
const getInjector = setUpInjector(getServer);
const startUser = setUpUsers(getServer);
const sockets = [];

jest.setTimeout(TEST_TIMEOUT_MS);

afterEach(() => sockets.splice(0).forEach((socket) => socket.stop()));

async function connectSocket(phone, socketConstructor) {
  const socket = createSocketClient(phone, socketConstructor);
  sockets.push(socket);
  socket.start();
  await waitUntil(() => socket.getStatus() === 'connected');
  return socket;
}

/** A socket that is down makes `sendBid` use HTTP. */
function bidOverHttp(phone, lotId, bid) {
  client.setConfig(getConnection(phone));
  return sendBid(createSocketClient(phone), lotId, bid);
}

async function bidOverSocket(phone, lotId, bid, fault, injector) {
  const isKill = fault.startsWith('kill');
  const control = { nextFault: isKill ? null : fault };
  const socket = await connectSocket(phone, createFaultySocketClass(control));
  client.setConfig(getConnection(phone));
  try {
    if (fault === 'killApp') {
      const request = socket.request({ type: 'bid', lotId, ...bid });
      socket.stop();
      await Promise.allSettled([request, phone.restart()]);
      throw new Error('The app was killed.');
    }
    const request = sendBid(socket, lotId, bid);
    if (fault === 'killServerOnSocket') await injector.killServerDuring(request);
    else if (isKill) await injector.killDatabaseConnectionsDuring(request);
    await request;
  } finally {
    injector.faultCount += control.nextFault === null ? 1 : 0;
    socket.stop();
  }
}

/** A restarted app has forgotten the bid's id, so the same amount is a new bid, perhaps too low. */
async function repeatBidAfterRestart(phone, lotId, bid) {
  await bidOverHttp(phone, lotId, { ...bid, id: randomUUID() }).catch((error) => {
    expect(error.response?.data.reason).toBe('bid_too_low');
  });
}

async function bidWithFault(phone, lotId, bid, fault, injector) {
  try {
    if (fault in SOCKET_FAULT_COUNTS) {
      await bidOverSocket(phone, lotId, bid, fault, injector);
    } else {
      injector.injectOnce(phone, '/lots', fault);
      await bidOverHttp(phone, lotId, bid);
    }
    await injector.recover();
  } catch {
    await injector.recover();
    // After an error the user bids again.
    await (fault === 'killApp' ? repeatBidAfterRestart : bidOverHttp)(phone, lotId, bid);
  }
}

/** Follows the lot as its screen does, and returns a getter of the last state received. */
async function watchLot(phone, lotId) {
  const socket = await connectSocket(phone);
  let state;
  socket.onEvent('lot.updated', (event) => (state = event));
  socket.subscribe({ type: 'join', lotId }, { type: 'leave', lotId });
  await waitUntil(() => state !== undefined);
  return () => state;
}

async function readLot(phone, id) {
  return (await getLot({ ...getConnection(phone), path: { id } })).data;
}

test('every confirmed bid is stored once, and a watching phone ends on the last one', async () => {
  const injector = getInjector();
  const [seller, ...bidders] = [await startUser(), await startUser(), await startUser()];
  const lotId = await openLot(seller);
  const getWatchedState = await watchLot(seller, lotId);
  const faults = planFaults({ ...HTTP_FAULT_COUNTS, killServer: 0, ...SOCKET_FAULT_COUNTS });
  const expectedBids = [];

  for (const [index, fault] of faults.entries()) {
    const bidder = bidders[injector.random(bidders.length)];
    const amountUzs = START_PRICE_UZS + index * STEP_UZS;
    await bidWithFault(bidder, lotId, { id: randomUUID(), amountUzs }, fault, injector);
    expectedBids.push({ bidderId: bidder.account.id, amountUzs });
  }
  await injector.recover({ retainedRequestCount: 0 });

  const storedBids = await injector.database.listRows(
    `SELECT bidder_id AS "bidderId", amount_uzs::int AS "amountUzs"
     FROM bid WHERE lot_id = $1 ORDER BY number`,
    lotId,
  );
  const { bidderId, amountUzs } = expectedBids.at(-1);
  const expectedState = { leaderId: bidderId, currentPriceUzs: amountUzs, bidCount: faults.length };
  expect(storedBids).toEqual(expectedBids);
  expect(await readLot(bidders[0], lotId)).toMatchObject(expectedState);
  await waitUntil(() => getWatchedState().currentPriceUzs === amountUzs);
  expect(getWatchedState()).toMatchObject(expectedState);
  verifyFaultCount('Bidding', injector.faultCount, faults.length);
});

test('a watching phone gets the bids made while LISTEN was lost, and those after it', async () => {
  const { database } = getInjector();
  const [seller, bidder] = [await startUser(), await startUser()];
  const lotId = await openLot(seller);
  const getWatchedState = await watchLot(seller, lotId);
  const outageCount = IS_FULL_RUN ? 4 : 1;
  let amountUzs = START_PRICE_UZS;
  let terminatedCount = 0;

  async function bidAndWaitForWatcher() {
    amountUzs += STEP_UZS;
    await bidOverHttp(bidder, lotId, { id: randomUUID(), amountUzs });
    await waitUntil(() => getWatchedState().currentPriceUzs === amountUzs);
  }

  for (let outageIndex = 0; outageIndex < outageCount; outageIndex += 1) {
    terminatedCount += await database.terminateListeners();
    await bidAndWaitForWatcher();
    await bidAndWaitForWatcher();
  }

  const { version, bidCount } = await readLot(seller, lotId);
  expect(getWatchedState()).toMatchObject({ version, bidCount });
  expect(bidCount).toBe(2 * outageCount);
  verifyFaultCount('LISTEN', terminatedCount, outageCount);
});
