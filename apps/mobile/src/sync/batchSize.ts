export const MAX_BATCH_SIZE = 1000;
/** Two thirds of the request timeout. A request that times out spends its data for nothing. */
const TARGET_DURATION_MS = 10_000;
const MAX_GROWTH_FACTOR = 2;

/**
 * Returns the batch size that follows a successful request of `durationMs`. It never shrinks,
 * because a smaller batch does not shorten the link's latency.
 */
export function growBatchSize(batchSize: number, durationMs: number): number {
  const growthFactor = Math.min(TARGET_DURATION_MS / Math.max(durationMs, 1), MAX_GROWTH_FACTOR);
  return Math.min(Math.ceil(batchSize * Math.max(growthFactor, 1)), MAX_BATCH_SIZE);
}
