import { Emitter } from '@yaylov/common/events';

export const DEFERRED_NOTIFICATION_DELAY_MS = 3000;

export type ChangeListener = (tableNames: ReadonlySet<string>) => void;

/** Tells listeners which tables were written. Deferred notifications are merged into one. */
export class ChangeNotifier {
  private readonly changes = new Emitter<ReadonlySet<string>>();
  private pendingTableNames = new Set<string>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  readonly subscribe = this.changes.subscribe;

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
    this.changes.emit(tableNames);
  }
}
