import { and, desc, eq, sql } from 'drizzle-orm';

import { type Db, type HealthRecord, healthRecords } from '../../../database';
import { listAnimalVaccinations } from '../vaccinations/queries';
import { buildTimeline, type TimelineEntry } from './timeline';

const isVisible = eq(healthRecords.isDeleted, false);

function listAnimalRecords(db: Db, animalId: string): Promise<HealthRecord[]> {
  return db
    .select()
    .from(healthRecords)
    .where(and(eq(healthRecords.animalId, animalId), isVisible))
    .orderBy(desc(healthRecords.date), desc(sql`rowid`));
}

export async function listTimeline(db: Db, animalId: string): Promise<TimelineEntry[]> {
  const [records, doses] = await Promise.all([
    listAnimalRecords(db, animalId),
    listAnimalVaccinations(db, animalId),
  ]);
  return buildTimeline(records, doses);
}

export async function getHealthRecord(db: Db, recordId: string): Promise<HealthRecord | null> {
  const [record] = await db
    .select()
    .from(healthRecords)
    .where(and(eq(healthRecords.id, recordId), isVisible));
  return record ?? null;
}
