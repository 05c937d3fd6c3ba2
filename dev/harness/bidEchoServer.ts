import { createServer } from 'node:http';

import type { LotUpdatedEvent, SocketClientMessage, SocketServerEvent } from '@yaylov/api-client';
import { type WebSocket, WebSocketServer } from 'ws';

import { listenOnLoopback } from './listen';

/** A stand-in for /ws with one lot. It accepts any token and echoes valid bids to all sockets. */
export interface BidEchoServer {
  url: string;
  getLot(): LotUpdatedEvent;
  /** Applies a bid as if another phone had sent it. Returns false when it is too low. */
  placeBid(bidderId: string, amountUzs: number): boolean;
  /** While false, open sockets are dropped and new ones refused. */
  setReachable(isReachable: boolean): void;
  stop(): void;
}

interface BidEchoOptions {
  lot: LotUpdatedEvent;
  stepUzs: number;
  /** The profile that every socket bids as. */
  bidderId: string;
}

function sendEvent(socket: WebSocket, event: SocketServerEvent): void {
  socket.send(JSON.stringify(event));
}

export async function startBidEchoServer(options: BidEchoOptions): Promise<BidEchoServer> {
  let { lot } = options;
  let isAccepting = true;
  const httpServer = createServer();
  const server = new WebSocketServer({ server: httpServer, verifyClient: () => isAccepting });

  function placeBid(bidderId: string, amountUzs: number): boolean {
    if (amountUzs < lot.minimumBidUzs) return false;
    lot = {
      ...lot,
      version: lot.version + 1,
      bidCount: lot.bidCount + 1,
      leaderId: bidderId,
      currentPriceUzs: amountUzs,
      minimumBidUzs: amountUzs + options.stepUzs,
    };
    server.clients.forEach((socket) => sendEvent(socket, lot));
    return true;
  }

  function answerMessage(socket: WebSocket, message: SocketClientMessage): void {
    const requestId = message.requestId ?? null;
    if (message.type === 'join') sendEvent(socket, lot);
    if (message.type === 'bid' && !placeBid(options.bidderId, message.amountUzs ?? 0)) {
      const detail = `amountUzs is below ${lot.minimumBidUzs}.`;
      sendEvent(socket, { type: 'rejection', requestId, error: { reason: 'bid_too_low', detail } });
    } else {
      sendEvent(socket, { type: 'ack', requestId });
    }
  }

  function setReachable(isReachable: boolean): void {
    isAccepting = isReachable;
    if (!isReachable) server.clients.forEach((socket) => socket.terminate());
  }

  server.on('connection', (socket) =>
    socket.on('message', (data: Buffer) =>
      answerMessage(socket, JSON.parse(data.toString()) as SocketClientMessage),
    ),
  );
  return {
    url: `http://127.0.0.1:${await listenOnLoopback(httpServer)}`,
    getLot: () => lot,
    placeBid,
    setReachable,
    stop() {
      setReachable(false);
      httpServer.close();
    },
  };
}
