import { createServer } from 'node:http';

import sirv from 'sirv';

import { listenOnLoopback } from './listen';

export interface StaticServer {
  url: string;
  stop(): void;
}

/** Serves a built single-page app from `directory` on a free loopback port. */
export async function startStaticServer(directory: string): Promise<StaticServer> {
  const server = createServer(sirv(directory, { single: true }));
  const port = await listenOnLoopback(server);
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close().closeAllConnections() };
}
