/** Calls its listeners synchronously, in the order in which they subscribed. */
export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  /** Returns the function that unsubscribes, as `useSyncExternalStore` expects. */
  readonly subscribe = (listener: (event: Event) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly emit = (event: Event): void => {
    this.listeners.forEach((listener) => listener(event));
  };
}
