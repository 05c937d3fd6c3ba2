import { once } from 'node:events';

import { WebSocket } from 'ws';

import { startBidEchoServer } from '../../../../../../dev/harness/bidEchoServer';
import { SocketClient } from '../../../realtime/socketClient';
import { buildLotEvent, LOT_ID, RIVAL_ID, STEP_UZS } from '../../../testing/auctionFactories';

let server, socket, events;

function requestBid(amountUzs) {
  return socket.request({ type: 'bid', lotId: LOT_ID, amountUzs });
}

async function waitForLotEvent() {
  const [{ detail }] = await once(events, 'lot.updated');
  return detail;
}

async function disconnect() {
  server.setReachable(false);
  await once(events, 'disconnected');
}

beforeEach(async () => {
  server = await startBidEchoServer({ lot: buildLotEvent(), stepUzs: STEP_UZS, bidderId: 'me' });
  const getAccessToken = async () => 'token';
  const tokens = { getAccessToken, refreshAccessToken: getAccessToken };
  socket = new SocketClient({ apiUrl: server.url, WebSocket, tokens });
  events = new EventTarget();
  socket.onStatusChange(() => events.dispatchEvent(new Event(socket.getStatus())));
  socket.onEvent('lot.updated', (detail) =>
    events.dispatchEvent(new CustomEvent('lot.updated', { detail })),
  );
  socket.subscribe({ type: 'join', lotId: LOT_ID }, { type: 'leave', lotId: LOT_ID });
  socket.start();
  await waitForLotEvent();
});

afterEach(() => {
  socket.stop();
  server.stop();
});

test('receives the echo of a valid bid', async () => {
  const [event] = await Promise.all([waitForLotEvent(), requestBid(5_100_000)]);

  expect(event).toMatchObject({ currentPriceUzs: 5_100_000, leaderId: 'me' });
});

test('rejects a bid below the step with its reason', async () => {
  await expect(requestBid(5_050_000)).rejects.toMatchObject({ reason: 'bid_too_low' });
});

test('receives the price that it missed after a reconnect', async () => {
  await disconnect();
  server.placeBid(RIVAL_ID, 5_700_000);

  server.setReachable(true);

  expect(await waitForLotEvent()).toMatchObject({ currentPriceUzs: 5_700_000 });
});

test('does not send a bid from the outage after a reconnect', async () => {
  await disconnect();
  await expect(requestBid(5_100_000)).rejects.toMatchObject({ reason: 'network' });

  server.setReachable(true);
  await waitForLotEvent();

  expect(server.getLot().currentPriceUzs).toBe(5_000_000);
});
