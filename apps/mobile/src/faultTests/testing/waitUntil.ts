import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
  timeoutMs = 60_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`${condition.toString()} stayed false for ${timeoutMs} ms.`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
