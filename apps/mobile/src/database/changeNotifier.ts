import type { Unsubscribe } from '../services/types';

export const DEFERRED_NOTIFICATION_DELAY_MS = 3000;

export type ChangeListener = (tableNames: ReadonlySet<string>) => void;

/** Tells listeners which tables were written. Deferred notifications are merged into one. */
export class ChangeNotifier {
  private readonly listeners = new Set<ChangeListener>();
  private pendingTableNames = new Set<string>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  readonly subscribe = (listener: ChangeListener): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  notify(tableNames: ReadonlySet<string>, isDeferred: boolean): void {
    if (tableNames.size === 0) {
      return;
    }
    tableNames.forEach((name) => this.pendingTableNames.add(name));
    if (isDeferred) {
      this.timer ??= setTimeout(() => this.flush(), DEFERRED_NOTIFICATION_DELAY_MS);
    } else {
      this.flush();
    }
  }

  cancelTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private flush(): void {
    this.cancelTimer();
    const tableNames = this.pendingTableNames;
    this.pendingTableNames = new Set();
    for (const listener of this.listeners) {
      listener(tableNames);
    }
  }
}
