import { once } from 'node:events';
import { createServer, type IncomingMessage, request, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

import { listenOnLoopback } from '../../../../../dev/harness/listen';

export interface ProxyRequest {
  method: string;
  path: string;
  headers: IncomingMessage['headers'];
  body: Buffer;
}

export interface ProxyResponse {
  status: number;
  headers?: IncomingMessage['headers'];
  body?: Buffer;
}

/** Returns the response for the client, or null to close the connection without one. */
export type Interceptor = (
  request: ProxyRequest,
  forward: () => Promise<ProxyResponse>,
) => Promise<ProxyResponse | null>;

/** A loopback HTTP proxy between one phone and the test server, for injecting faults. */
export interface FaultProxy {
  url: string;
  serverUrl: string;
  requests: ProxyRequest[];
  /** Handles every request while it is set. */
  interceptor: Interceptor | null;
  /** Handles the next request whose path starts with `pathPrefix`. */
  interceptOnce(pathPrefix: string, interceptor: Interceptor): void;
  close(): Promise<void>;
}

async function forwardRequest(serverUrl: string, original: ProxyRequest): Promise<ProxyResponse> {
  const { method, path, headers, body } = original;
  const outgoing = request(serverUrl + path, { method, headers, agent: false }).end(body);
  const [incoming] = (await once(outgoing, 'response')) as [IncomingMessage];
  const status = incoming.statusCode ?? 502;
  return { status, headers: incoming.headers, body: await buffer(incoming) };
}

export function parseSyncRequest({ body }: ProxyRequest): { changes: unknown[] } {
  return JSON.parse(gunzipSync(body).toString()) as { changes: unknown[] };
}

export async function startFaultProxy(serverUrl: string): Promise<FaultProxy> {
  const oneTimeInterceptors = new Map<string, Interceptor>();

  function takeInterceptor(path: string): Interceptor {
    for (const [pathPrefix, interceptor] of oneTimeInterceptors) {
      if (path.startsWith(pathPrefix)) {
        oneTimeInterceptors.delete(pathPrefix);
        return interceptor;
      }
    }
    return proxy.interceptor ?? ((_, forward) => forward());
  }

  async function handleRequest(incoming: IncomingMessage, outgoing: ServerResponse): Promise<void> {
    const { method = 'GET', url: path = '/', headers } = incoming;
    const proxyRequest = { method, path, headers, body: await buffer(incoming) };
    proxy.requests.push(proxyRequest);
    const response = await takeInterceptor(path)(proxyRequest, () =>
      forwardRequest(proxy.serverUrl, proxyRequest),
    );
    if (response) {
      outgoing.writeHead(response.status, response.headers).end(response.body);
    } else {
      outgoing.destroy();
    }
  }

  const server = createServer((incoming, outgoing) => {
    handleRequest(incoming, outgoing).catch(() => outgoing.destroy());
  });
  const port = await listenOnLoopback(server);

  const proxy: FaultProxy = {
    url: `http://127.0.0.1:${String(port)}`,
    serverUrl,
    requests: [],
    interceptor: null,
    interceptOnce: (pathPrefix, interceptor) =>
      void oneTimeInterceptors.set(pathPrefix, interceptor),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return proxy;
}

/** The server handles the request, and its response never reaches the client. */
export const dropResponse: Interceptor = async (_, forward) => {
  await forward();
  return null;
};
