import { sql } from 'drizzle-orm';

import { animals, groups } from '../../database';

/** The current weight and head count. Every query selects them from here. */
export const animalColumns = {
  weightKg: animals.weightKg,
  weighedOn: animals.weighedOn,
  isWeightEstimated: animals.isWeightEstimated,
  headCount: sql<number>`1`,
};

/** The tables that an animal is read from; a query over animals refetches when one changes. */
export const ANIMAL_TABLES = [animals, groups];
