export type SocketFault = 'dropMessage' | 'dropReplies' | 'repeatMessage' | 'repeatReplies';

export interface SocketFaultControl {
  /** Applies to the next bid, and is null once it has been applied. */
  nextFault: SocketFault | null;
}

/** Returns a real WebSocket class that applies `control.nextFault`. */
export function createFaultySocketClass(control: SocketFaultControl): typeof WebSocket {
  return class extends WebSocket {
    private currentFault: SocketFault | null = null;

    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      // Registered first, so it sees each message before the app does.
      this.addEventListener('message', (event) => {
        const fault = this.currentFault;
        if (fault === 'dropReplies') {
          event.stopImmediatePropagation();
          this.close();
        } else if (fault === 'repeatReplies' && event.origin !== 'repeat') {
          const { data } = event as MessageEvent<string>;
          this.dispatchEvent(new MessageEvent('message', { data, origin: 'repeat' }));
        }
      });
    }

    override send(text: string): void {
      if ((JSON.parse(text) as { type: string }).type !== 'bid') {
        super.send(text);
        return;
      }
      this.currentFault = control.nextFault;
      control.nextFault = null;
      if (this.currentFault === 'dropMessage') {
        this.close();
        return;
      }
      super.send(text);
      if (this.currentFault === 'repeatMessage') {
        super.send(text);
      }
    }
  };
}
