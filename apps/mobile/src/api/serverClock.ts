import type { Clock } from '../services/types';

/** The device clock, corrected by the times that the server reports. */
export class ServerClock implements Clock {
  constructor(
    readonly deviceClock: Clock,
    /** Server time minus device time. */
    public offsetMs = 0,
  ) {}

  getTime(): number {
    return this.deviceClock.getTime() + this.offsetMs;
  }

  now(): Date {
    return new Date(this.getTime());
  }

  /**
   * Takes the `serverTime` of a response that has just arrived, whose request left at device time
   * `sentAtMs`. An offset that fits is kept, so a slow response does not make it less accurate.
   */
  observe(serverTime: string, sentAtMs: number): void {
    const serverTimeMs = Date.parse(serverTime);
    const minOffsetMs = serverTimeMs - this.deviceClock.getTime();
    const maxOffsetMs = serverTimeMs - sentAtMs;
    if (this.offsetMs < minOffsetMs || this.offsetMs > maxOffsetMs) {
      this.offsetMs = Math.round((minOffsetMs + maxOffsetMs) / 2);
    }
  }
}
