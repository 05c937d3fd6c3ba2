import { sql } from 'drizzle-orm';

import type { WithdrawalPeriod } from '../../../database';
import { openFarm, type TestFarm } from '../../farm/testing/openFarm';

export { TODAY } from '../../farm/testing/openFarm';

export const ONE_HEAD = sql<number>`1`;

export function buildPeriod(days: number): WithdrawalPeriod {
  return { status: 'period', days };
}

/** Gives each test an empty farm in a real SQLite database. */
export function setUpFarm(): TestFarm {
  const farm = {} as TestFarm;
  beforeEach(async () => {
    Object.assign(farm, await openFarm());
  });
  afterEach(() => farm.close());
  return farm;
}
