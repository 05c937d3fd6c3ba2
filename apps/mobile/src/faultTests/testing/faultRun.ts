import { hash } from 'node:crypto';

import { type ApiServer, startApiServer } from '../../../../../dev/harness/apiServer';

export const IS_FULL_RUN = process.env.FAULT_RUN === 'full';
const SEED = Number(process.env.FAULT_SEED ?? 20270111);
export const TEST_TIMEOUT_MS = IS_FULL_RUN ? 1_800_000 : 240_000;

const UNREACHED_RATE_LIMIT = '100000/minute';

/** Runs one real server for the test file. */
export function setUpServer(environment: Record<string, string> = {}): () => ApiServer {
  let server: ApiServer;
  beforeAll(async () => {
    server = await startApiServer({
      environment: {
        RATE_LIMIT_PER_ACCOUNT: UNREACHED_RATE_LIMIT,
        RATE_LIMIT_BIDS: UNREACHED_RATE_LIMIT,
        ...environment,
      },
    });
  });
  afterAll(() => server.stop());
  return () => server;
}

/** Returns a seeded generator of integers from 0 to `count` - 1. */
export function createRandom(): (count: number) => number {
  let index = 0;
  return (count) => hash('sha256', `${SEED}/${index++}`, 'buffer').readUInt32BE() % count;
}

/** Returns each fault name as many times as its count, in a seeded random order. */
export function planFaults<Name extends string>(counts: Record<Name, number>): Name[] {
  const random = createRandom();
  const faults: Name[] = [];
  for (const name of Object.keys(counts) as Name[]) {
    for (let index = 0; index < counts[name]; index += 1) {
      faults.splice(random(faults.length + 1), 0, name);
    }
  }
  return faults;
}

/** Fails unless every planned fault took place. */
export function verifyFaultCount(scenario: string, faultCount: number, plannedCount: number): void {
  expect(faultCount).toBeGreaterThan(0);
  expect(faultCount).toBe(plannedCount);
  if (IS_FULL_RUN) {
    process.stdout.write(`${scenario}: ${faultCount} faults injected with seed ${SEED}\n`);
  }
}
