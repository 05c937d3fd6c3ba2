import axios, { AxiosError } from 'axios';

export class StubbedError {
  constructor(
    readonly status,
    readonly body,
  ) {}
}

/**
 * Answers the requests of every axios instance created afterwards, and returns the request log.
 * A handler's key is "METHOD /path". Its value is the response body, a StubbedError, or a function
 * of the request that returns either. Any other request gets 404.
 */
export function installApiStub(handlers = {}) {
  const requests = [];
  axios.defaults.adapter = async (config) => {
    const url = new URL(axios.getUri(config));
    const isJson = typeof config.data === 'string';
    const request = {
      route: `${config.method.toUpperCase()} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: isJson ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);
    const handler = handlers[request.route] ?? new StubbedError(404, { reason: 'not_found' });
    const result = typeof handler === 'function' ? await handler(request) : handler;
    const response = { config, headers: {}, status: 200, data: result };
    if (result instanceof StubbedError) {
      const errorResponse = { ...response, status: result.status, data: result.body };
      throw new AxiosError(`Status ${result.status}`, 'ERR_BAD_REQUEST', config, {}, errorResponse);
    }
    return response;
  };
  return requests;
}

export const EMPTY_SYNC_RESPONSE = {
  rejections: [],
  records: [],
  cursor: 0,
  hasMore: false,
  epoch: 'epoch',
  isResyncRequired: false,
  serverTime: '2027-01-11T05:00:00Z',
};

export function buildPage(items, fields = {}) {
  return { items, nextCursor: null, ...fields };
}

/** Returns a stub handler that gives each of `responses` once, and then repeats the last. */
export function respondInTurn(...responses) {
  return () => (responses.length > 1 ? responses.shift() : responses[0]);
}

export function listBodies(requests, route) {
  return requests.filter((request) => request.route === route).map(({ body }) => body);
}
