import type { ErrorResponse, SocketClientMessage, SocketServerEvent } from '@yaylov/api-client';

import type { SocketConstructor } from '@yaylov/mobile/src/services/types';

const ABNORMAL_CLOSE_CODE = 1006;

type Listener = (event: object) => void;

/** An in-memory stand-in for /ws, for tests. */
export interface FakeSocketServer {
  WebSocket: SocketConstructor;
  receivedMessages: SocketClientMessage[];
  /** While false, connection attempts fail. */
  isReachable: boolean;
  /** Decides each reply. By default every message is acknowledged. */
  answerMessage: (message: SocketClientMessage) => 'ack' | 'ignore' | ErrorResponse;
  emit(event: SocketServerEvent): void;
  disconnect(code?: number): void;
}

export function createFakeSocketServer(): FakeSocketServer {
  const openSockets = new Set<FakeWebSocket>();

  class FakeWebSocket {
    static readonly CLOSING = 2;
    readyState = 0;
    private readonly listeners = new Map<string, Listener>();

    constructor() {
      void Promise.resolve().then(() => {
        if (!server.isReachable) {
          this.close(ABNORMAL_CLOSE_CODE);
        } else if (this.readyState === 0) {
          this.readyState = 1;
          openSockets.add(this);
          this.listeners.get('open')?.({});
        }
      });
    }

    addEventListener(type: string, listener: Listener): void {
      this.listeners.set(type, listener);
    }

    removeEventListener(type: string): void {
      this.listeners.delete(type);
    }

    send(data: string): void {
      const message = JSON.parse(data) as SocketClientMessage;
      server.receivedMessages.push(message);
      const answer = server.answerMessage(message);
      const requestId = message.requestId ?? null;
      if (answer === 'ack') {
        this.receive({ type: 'ack', requestId });
      } else if (answer !== 'ignore') {
        this.receive({ type: 'rejection', requestId, error: answer });
      }
    }

    receive(event: SocketServerEvent): void {
      this.listeners.get('message')?.({ data: JSON.stringify(event) });
    }

    close(code: number): void {
      this.readyState = 3;
      openSockets.delete(this);
      this.listeners.get('close')?.({ code });
    }
  }

  const server: FakeSocketServer = {
    WebSocket: FakeWebSocket,
    receivedMessages: [],
    isReachable: true,
    answerMessage: () => 'ack',
    emit: (event) => openSockets.forEach((socket) => socket.receive(event)),
    disconnect: (code = ABNORMAL_CLOSE_CODE) => openSockets.forEach((socket) => socket.close(code)),
  };
  return server;
}
