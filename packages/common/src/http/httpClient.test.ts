import { AxiosError } from 'axios';

import { getErrorReason } from './errors';
import { createAuthorizedHttpClient } from './httpClient';

/** `respond` returns a status, or an axios error code for a request without a response. */
function createClient(respond) {
  const tokens = {
    accessToken: 'expired',
    refreshAccessToken: jest.fn(async () => (tokens.accessToken = 'fresh')),
  };
  const adapter = jest.fn(async (config) => {
    const status = await respond(config);
    if (typeof status === 'string') {
      throw new AxiosError('The request failed.', status, config);
    }
    const response = { status, config, headers: {}, data: { reason: 'not_found' } };
    if (status >= 400) {
      throw new AxiosError('The server refused.', undefined, config, null, response);
    }
    return response;
  });
  const http = createAuthorizedHttpClient(tokens);
  http.defaults.adapter = adapter;

  async function sendRequest() {
    const outcome = http.post('/orders').then((response) => response.status, getErrorReason);
    await jest.runAllTimersAsync();
    return outcome;
  }
  return { sendRequest, adapter, tokens };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('gives each attempt a timeout of 15 seconds', async () => {
  const { sendRequest, adapter } = createClient(() => 'ECONNABORTED');

  expect(await sendRequest()).toBe('timeout');
  expect(adapter.mock.calls.map(([config]) => config.timeout)).toEqual([15_000, 15_000, 15_000]);
});

test.each([503, 'ERR_NETWORK'])('repeats a request that failed with %s', async (failure) => {
  const { sendRequest } = createClient(jest.fn().mockReturnValueOnce(failure).mockReturnValue(200));

  expect(await sendRequest()).toBe(200);
});

test('reports a lasting connection failure as network', async () => {
  const { sendRequest } = createClient(() => 'ERR_NETWORK');

  expect(await sendRequest()).toBe('network');
});

test('reports the reason of a refusal without repeating the request', async () => {
  const { sendRequest, adapter } = createClient(() => 404);

  expect(await sendRequest()).toBe('not_found');
  expect(adapter).toHaveBeenCalledTimes(1);
});

test('repeats a request with the refreshed token after a 401', async () => {
  const { sendRequest } = createClient(({ headers }) =>
    headers.Authorization === 'Bearer fresh' ? 200 : 401,
  );

  expect(await sendRequest()).toBe(200);
});

test('refreshes only once when the server keeps answering 401', async () => {
  const { sendRequest, tokens } = createClient(() => 401);

  await sendRequest();

  expect(tokens.refreshAccessToken).toHaveBeenCalledTimes(1);
});
