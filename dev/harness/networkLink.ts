import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { listenOnLoopback } from './listen';
import { createTrafficShaper, type LinkSpeed } from './trafficShaper';

/** One phone's connection to the server: a loopback TCP proxy that can be cut or stalled. */
export interface NetworkLink {
  url: string;
  /** Cutting the link resets open connections, WebSockets included, and refuses new ones. */
  setConnected(isConnected: boolean): void;
  /** While stalled, requests reach the server and its responses are held back. */
  setStalled(isStalled: boolean): void;
  close(): Promise<void>;
}

/** Without `speed` the link adds no delay. */
export async function createNetworkLink(
  serverUrl: string,
  speed?: LinkSpeed,
): Promise<NetworkLink> {
  const pipeUplink = createTrafficShaper(speed);
  const pipeDownlink = createTrafficShaper(speed);
  const serverPort = Number(new URL(serverUrl).port);
  const connections = new Set<Socket>();
  const state = { isConnected: true, isStalled: false };

  const proxy = createServer({ noDelay: true }, (downstream) => {
    if (!state.isConnected) {
      downstream.destroy();
      return;
    }
    const upstream = connect({ host: '127.0.0.1', port: serverPort, noDelay: true });
    connections.add(downstream);
    pipeUplink(downstream, upstream);
    pipeDownlink(upstream, downstream);
    if (state.isStalled) {
      downstream.cork();
    }
    upstream.on('error', () => downstream.destroy());
    downstream.on('error', () => upstream.destroy());
    downstream.on('close', () => {
      connections.delete(downstream);
      upstream.destroy();
    });
  });
  const port = await listenOnLoopback(proxy);

  function setConnected(isConnected: boolean): void {
    state.isConnected = isConnected;
    if (!isConnected) {
      connections.forEach((downstream) => downstream.destroy());
    }
  }

  return {
    url: `http://127.0.0.1:${port}`,
    setConnected,
    setStalled(isStalled) {
      state.isStalled = isStalled;
      for (const downstream of connections) {
        downstream[isStalled ? 'cork' : 'uncork']();
      }
    },
    async close() {
      setConnected(false);
      await once(proxy.close(), 'close');
    },
  };
}
