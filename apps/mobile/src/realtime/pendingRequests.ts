import type { ErrorResponse } from '@yaylov/api-client';

export const REQUEST_TIMEOUT_MS = 10_000;

/** A message that the server refused or did not answer. `body` is the server's error, if any. */
export class SocketRequestError extends Error {
  constructor(
    readonly reason: ErrorResponse['reason'] | 'network' | 'timeout',
    readonly body: ErrorResponse | null = null,
  ) {
    super(`The socket request failed with the reason "${reason}".`);
  }
}

/** The messages that were sent and await an `ack` or a `rejection`. */
export class PendingRequests {
  private lastId = 0;
  private readonly callbacks = new Map<string, (error?: SocketRequestError) => void>();

  create(): { requestId: string; reply: Promise<void> } {
    const requestId = String(++this.lastId);
    const reply = new Promise<void>((resolve, reject) => {
      const timer = setTimeout(() => {
        this.settle(requestId, new SocketRequestError('timeout'));
      }, REQUEST_TIMEOUT_MS);
      this.callbacks.set(requestId, (error) => {
        clearTimeout(timer);
        if (error) {
          reject(error);
        } else {
          resolve();
        }
      });
    });
    return { requestId, reply };
  }

  settle(requestId: string, error?: SocketRequestError): void {
    this.callbacks.get(requestId)?.(error);
    this.callbacks.delete(requestId);
  }

  rejectAll(): void {
    for (const requestId of this.callbacks.keys()) {
      this.settle(requestId, new SocketRequestError('network'));
    }
  }
}
