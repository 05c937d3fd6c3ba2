import { Mutex } from 'async-mutex';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 2 * 60 * 1000;

/** Runs `work` one run at a time. After a failed run it calls `onRetryDue`, with backoff. */
export class RetryingTask {
  private readonly mutex = new Mutex();
  private queuedRun: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;

  constructor(
    private readonly work: () => Promise<void>,
    private readonly onRetryDue: () => void,
  ) {}

  /** Settles with a run that starts after this call. Callers that wait share that run. */
  run(): Promise<void> {
    this.queuedRun ??= this.mutex.runExclusive(async () => {
      this.queuedRun = null;
      clearTimeout(this.retryTimer);
      try {
        await this.work();
        this.failureCount = 0;
      } catch (error) {
        this.scheduleRetry();
        throw error;
      }
    });
    return this.queuedRun;
  }

  /** Ends the retries and waits for the current runs. */
  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
    await this.mutex.runExclusive(() => undefined);
  }

  private scheduleRetry(): void {
    if (this.isStopped) {
      return;
    }
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    // Jitter keeps phones from returning all at once after an outage.
    this.retryTimer = setTimeout(this.onRetryDue, delayMs * (0.5 + Math.random() / 2));
  }
}
