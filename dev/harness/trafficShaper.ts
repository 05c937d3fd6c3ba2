import type { Socket } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

const SEGMENT_BYTES = 1400;

export interface LinkSpeed {
  bitsPerSecond: number;
  /** One way, so a round trip takes twice as long. */
  latencyMs: number;
}

type PipeSockets = (source: Socket, target: Socket) => void;

/** Returns a pipe function for one direction of a link, whose connections share its bandwidth. */
export function createTrafficShaper(speed?: LinkSpeed): PipeSockets {
  if (!speed) {
    return (source, target) => void source.pipe(target);
  }
  const { bitsPerSecond, latencyMs } = speed;
  let busyUntilMs = 0;

  async function transmitChunk(chunk: Buffer, target: Socket): Promise<void> {
    for (let offset = 0; offset < chunk.length && !target.destroyed; offset += SEGMENT_BYTES) {
      const segment = chunk.subarray(offset, offset + SEGMENT_BYTES);
      const durationMs = (segment.length * 8 * 1000) / bitsPerSecond;
      busyUntilMs = Math.max(busyUntilMs, Date.now()) + durationMs;
      await delay(busyUntilMs - Date.now());
      setTimeout(() => target.writable && target.write(segment), latencyMs);
    }
  }

  return (source, target) => {
    let transmission = Promise.resolve();
    source.on('data', (chunk: Buffer) => {
      transmission = transmission.then(() => transmitChunk(chunk, target));
    });
    source.on('end', () => {
      void transmission.then(() => setTimeout(() => target.end(), latencyMs));
    });
  };
}
