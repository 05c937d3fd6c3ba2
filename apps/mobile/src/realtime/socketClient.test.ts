import { createFakeSocketServer } from '../../../../dev/mobile/node/socketServer';
import { REQUEST_TIMEOUT_MS } from './pendingRequests';
import { HEARTBEAT_INTERVAL_MS, SocketClient } from './socketClient';

const JOIN = { type: 'join', lotId: 'lot' };
const LEAVE = { type: 'leave', lotId: 'lot' };
const MAX_DELAY_MS = 15_000;

let server, tokens, socket;

function listReceivedTypes() {
  return server.receivedMessages.map(({ type }) => type);
}

async function startSocket() {
  socket.start();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeSocketServer();
  tokens = {
    getAccessToken: jest.fn().mockResolvedValue('first-token'),
    refreshAccessToken: jest.fn().mockResolvedValue('second-token'),
  };
  socket = new SocketClient({ apiUrl: 'https://api.test', WebSocket: server.WebSocket, tokens });
});

afterEach(() => {
  socket.stop();
  jest.useRealTimers();
});

test('sends the token as the first message', async () => {
  socket.subscribe(JOIN, LEAVE);

  await startSocket();

  expect(server.receivedMessages).toMatchObject([
    { type: 'auth', accessToken: 'first-token' },
    JOIN,
  ]);
});

test('is not connected until the server accepts the token', async () => {
  server.answerMessage = () => 'ignore';

  await startSocket();

  expect(socket.getStatus()).toBe('connecting');
});

test('passes a listener only the events of its type', async () => {
  const listener = jest.fn();
  socket.onEvent('sync.requested', listener);
  await startSocket();

  server.emit({ type: 'conversation.updated', conversationId: 'id' });
  server.emit({ type: 'sync.requested' });

  expect(listener.mock.calls).toEqual([[{ type: 'sync.requested' }]]);
});

test('joins its topics again after a reconnect', async () => {
  await startSocket();
  socket.subscribe(JOIN, LEAVE);

  server.disconnect();
  await jest.advanceTimersByTimeAsync(MAX_DELAY_MS);

  expect(listReceivedTypes()).toEqual(['auth', 'join', 'auth', 'join']);
});

test('leaves a topic when its last holder is gone', async () => {
  await startSocket();
  const [releaseFirst, releaseSecond] = [1, 2].map(() => socket.subscribe(JOIN, LEAVE));

  releaseFirst();
  expect(listReceivedTypes()).toEqual(['auth', 'join']);
  releaseSecond();

  expect(listReceivedTypes()).toEqual(['auth', 'join', 'leave']);
});

test('stays connected when a topic is refused', async () => {
  await startSocket();
  server.answerMessage = () => ({ reason: 'not_found', detail: '' });

  socket.subscribe(JOIN, LEAVE);
  await jest.advanceTimersByTimeAsync(0);

  expect(socket.getStatus()).toBe('connected');
});

test('repeats a join that failed temporarily, on the same connection', async () => {
  await startSocket();
  server.answerMessage = () => ({ reason: 'rate_limited', detail: '' });
  socket.subscribe(JOIN, LEAVE);
  server.answerMessage = () => 'ack';

  await jest.advanceTimersByTimeAsync(MAX_DELAY_MS);

  expect(listReceivedTypes()).toEqual(['auth', 'join', 'join']);
});

test('backs off while the server is unreachable', async () => {
  const connect = jest.fn(() => new server.WebSocket());
  const WebSocket = Object.assign(connect, { CLOSING: 2 });
  socket = new SocketClient({ apiUrl: 'https://api.test', WebSocket, tokens });
  server.isReachable = false;

  await startSocket();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(connect.mock.calls.length).toBeGreaterThanOrEqual(6);
  expect(connect.mock.calls.length).toBeLessThanOrEqual(8);
});

test('connects when started again after a stop during its backoff', async () => {
  server.isReachable = false;
  await startSocket();
  socket.stop();
  await jest.advanceTimersByTimeAsync(MAX_DELAY_MS);
  server.isReachable = true;

  await startSocket();

  expect(socket.getStatus()).toBe('connected');
});

test('refreshes the token when the server closes the socket as unauthorised', async () => {
  await startSocket();

  server.disconnect(4401);

  expect(tokens.refreshAccessToken).toHaveBeenCalledTimes(1);
});

test('sends a newer token with the next heartbeat', async () => {
  await startSocket();
  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);
  tokens.getAccessToken.mockResolvedValue('second-token');

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(server.receivedMessages.slice(1)).toMatchObject([
    { type: 'ping' },
    { type: 'auth', accessToken: 'second-token' },
  ]);
});

test('replaces a connection that does not answer the heartbeat', async () => {
  await startSocket();
  server.answerMessage = ({ type }) => (type === 'ping' ? 'ignore' : 'ack');

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + REQUEST_TIMEOUT_MS);
  expect(socket.getStatus()).toBe('disconnected');
  await jest.advanceTimersByTimeAsync(MAX_DELAY_MS);

  expect(socket.getStatus()).toBe('connected');
});

test("rejects a refused request with the server's error", async () => {
  const body = { reason: 'conflict', detail: '', params: { minimum: 5 } };
  await startSocket();
  server.answerMessage = () => body;

  await expect(socket.request({ type: 'ping' })).rejects.toMatchObject({
    reason: 'conflict',
    body,
  });
});

test('rejects an unanswered request when the connection ends', async () => {
  await startSocket();
  server.answerMessage = () => 'ignore';
  const reply = socket.request({ type: 'ping' });

  server.disconnect();

  await expect(reply).rejects.toMatchObject({ reason: 'network' });
});

test('never sends a request that was made while disconnected', async () => {
  await expect(socket.request({ type: 'ping' })).rejects.toMatchObject({ reason: 'network' });

  await startSocket();

  expect(listReceivedTypes()).toEqual(['auth']);
});
