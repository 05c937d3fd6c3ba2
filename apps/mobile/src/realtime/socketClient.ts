import type { SocketClientMessage, SocketServerEvent } from '@yaylov/api-client';
import { Emitter } from '@yaylov/common/events';
import ReconnectingWebSocket from 'reconnecting-websocket';

import type { SocketConstructor, Unsubscribe } from '../services';
import { PendingRequests, SocketRequestError } from './pendingRequests';

export const HEARTBEAT_INTERVAL_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;
const CONNECTION_TIMEOUT_MS = 15_000;
const MIN_RECONNECTION_DELAY_MS = 1000;
const MAX_RECONNECTION_DELAY_MS = 15_000;
const RETRY_DELAY_MS = 5000;
const TEMPORARY_REASONS = ['timeout', 'rate_limited', 'service_unavailable'];

/** `connecting` lasts from `start` until the first success or failure. */
export type SocketStatus = 'connecting' | 'connected' | 'disconnected';

export type SocketEventType = SocketServerEvent['type'];
export type SocketEvent<Type extends SocketEventType> = Extract<SocketServerEvent, { type: Type }>;

interface SocketClientOptions {
  apiUrl: string;
  WebSocket: SocketConstructor;
  tokens: { getAccessToken(): Promise<string>; refreshAccessToken(): Promise<string> };
}

interface Subscription {
  joinMessage: SocketClientMessage;
  holderCount: number;
}

/** The app's one WebSocket: authenticates, reconnects with backoff and restores subscriptions. */
export class SocketClient {
  private socket: ReconnectingWebSocket | null = null;
  private status: SocketStatus = 'connecting';
  /** Changes whenever a connection ends, so that work begun on it stops. */
  private connectionId = 0;
  private sentAccessToken: string | null = null;
  private heartbeatTimer?: ReturnType<typeof setTimeout>;
  private readonly requests = new PendingRequests();
  private readonly subscriptions = new Map<string, Subscription>();
  private readonly statusChanges = new Emitter();
  private readonly events = new Emitter<SocketServerEvent>();

  constructor(private readonly options: SocketClientOptions) {}

  readonly getStatus = (): SocketStatus => this.status;

  readonly onStatusChange = this.statusChanges.subscribe;

  onEvent<Type extends SocketEventType>(
    type: Type,
    listener: (event: SocketEvent<Type>) => void,
  ): Unsubscribe {
    return this.events.subscribe((event) => {
      if (event.type === type) {
        listener(event as SocketEvent<Type>);
      }
    });
  }

  start(): void {
    if (this.socket) {
      return;
    }
    this.setStatus('connecting');
    // A new instance each time: one that was closed during its backoff never connects again.
    this.socket = new ReconnectingWebSocket(
      `${this.options.apiUrl.replace(/^http/, 'ws')}/ws`,
      [],
      {
        WebSocket: this.options.WebSocket,
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        // The random part spreads the reconnects after a server restart.
        minReconnectionDelay: MIN_RECONNECTION_DELAY_MS * (1 + Math.random()),
        maxReconnectionDelay: MAX_RECONNECTION_DELAY_MS,
        reconnectionDelayGrowFactor: 2,
        // A queued bid would be placed whenever the signal returns.
        maxEnqueuedMessages: 0,
      },
    );
    this.socket.onopen = () => void this.runOnConnection(() => this.openSession());
    this.socket.onmessage = ({ data }) => {
      this.handleEvent(JSON.parse(String(data)) as SocketServerEvent);
    };
    this.socket.onclose = ({ code }) => {
      this.endConnection();
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        // A refused refresh signs out. After any other failure the next attempt tries again.
        this.options.tokens.refreshAccessToken().catch(() => undefined);
      }
    };
  }

  stop(): void {
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
    this.endConnection();
  }

  /** Resolves when the server has committed `message`. Rejects with a `SocketRequestError`. */
  async request(message: SocketClientMessage): Promise<void> {
    if (this.status !== 'connected') {
      throw new SocketRequestError('network');
    }
    await this.send(message);
  }

  /** Sends `joinMessage` on every connection, and `leaveMessage` when its last holder is gone. */
  subscribe(joinMessage: SocketClientMessage, leaveMessage: SocketClientMessage): Unsubscribe {
    const key = JSON.stringify(joinMessage);
    const subscription = this.subscriptions.get(key) ?? { joinMessage, holderCount: 0 };
    this.subscriptions.set(key, subscription);
    if (++subscription.holderCount === 1 && this.status === 'connected') {
      void this.joinTopic(key);
    }
    return () => {
      if (--subscription.holderCount > 0) {
        return;
      }
      this.subscriptions.delete(key);
      if (this.status === 'connected') {
        // After a failure the topic's events still arrive, and no listener uses them.
        this.send(leaveMessage).catch(() => undefined);
      }
    };
  }

  private send(message: SocketClientMessage): Promise<void> {
    const { requestId, reply } = this.requests.create();
    this.socket?.send(JSON.stringify({ ...message, requestId }));
    return reply;
  }

  /** A join that fails temporarily is repeated while it is held and its connection lasts. */
  private async joinTopic(key: string): Promise<void> {
    const { connectionId } = this;
    const subscription = this.subscriptions.get(key);
    if (!subscription) {
      return;
    }
    try {
      await this.send(subscription.joinMessage);
    } catch (error) {
      if (error instanceof SocketRequestError && TEMPORARY_REASONS.includes(error.reason)) {
        setTimeout(() => {
          if (connectionId === this.connectionId) {
            void this.joinTopic(key);
          }
        }, RETRY_DELAY_MS);
      }
    }
  }

  private async openSession(): Promise<void> {
    await this.sendHeartbeat();
    for (const key of this.subscriptions.keys()) {
      void this.joinTopic(key);
    }
    this.setStatus('connected');
  }

  /** Detects a dead connection, and extends the session with a new token before the old expires. */
  private async sendHeartbeat(): Promise<void> {
    const { connectionId } = this;
    const accessToken = await this.options.tokens.getAccessToken();
    if (connectionId !== this.connectionId) {
      throw new SocketRequestError('network');
    }
    const isTokenSent = accessToken === this.sentAccessToken;
    this.sentAccessToken = accessToken;
    await this.send(isTokenSent ? { type: 'ping' } : { type: 'auth', accessToken });
    this.heartbeatTimer = setTimeout(
      () => void this.runOnConnection(() => this.sendHeartbeat()),
      HEARTBEAT_INTERVAL_MS,
    );
  }

  /** Replaces the current connection, after a delay, when `task` fails on it. */
  private async runOnConnection(task: () => Promise<void>): Promise<void> {
    const { connectionId } = this;
    try {
      await task();
    } catch {
      if (connectionId === this.connectionId) {
        this.endConnection();
        this.heartbeatTimer = setTimeout(() => this.socket?.reconnect(), RETRY_DELAY_MS);
      }
    }
  }

  private handleEvent(event: SocketServerEvent): void {
    if (event.type === 'ack') {
      this.requests.settle(event.requestId ?? '');
    } else if (event.type === 'rejection') {
      const error = new SocketRequestError(event.error.reason, event.error);
      this.requests.settle(event.requestId ?? '', error);
    } else {
      this.events.emit(event);
    }
  }

  private endConnection(): void {
    this.connectionId += 1;
    this.sentAccessToken = null;
    clearTimeout(this.heartbeatTimer);
    this.requests.rejectAll();
    this.setStatus('disconnected');
  }

  private setStatus(status: SocketStatus): void {
    if (status === this.status) {
      return;
    }
    this.status = status;
    this.statusChanges.emit();
  }
}
