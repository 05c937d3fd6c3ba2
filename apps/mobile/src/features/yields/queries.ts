import { and, desc, eq, gte, type SQL, sql } from 'drizzle-orm';

import { animals, dailyYields, type Db, groups } from '../../database';
import type { Undo, Writer } from '../../sync';
import type { CalendarDate } from '../../text';
import type { DayTotal, YieldSource } from './rules';

function matchSource({ targetId, product }: YieldSource): SQL | undefined {
  return and(
    eq(dailyYields.targetId, targetId),
    eq(dailyYields.product, product),
    eq(dailyYields.isDeleted, false),
  );
}

/** Returns one total a day, newest first. Of two phones' entries for a day, the later counts. */
export async function listDayTotals(db: Db, source: YieldSource): Promise<DayTotal[]> {
  const rows = await db
    .select({ date: dailyYields.date, quantity: dailyYields.quantity })
    .from(dailyYields)
    .where(matchSource(source))
    .orderBy(desc(dailyYields.date), dailyYields.updatedAt, dailyYields.id);
  return [...new Map(rows.map((row) => [row.date, row])).values()];
}

function listDayRows(db: Db, source: YieldSource, date: CalendarDate) {
  return db
    .select({ id: dailyYields.id, quantity: dailyYields.quantity })
    .from(dailyYields)
    .where(and(matchSource(source), eq(dailyYields.date, date)))
    .orderBy(dailyYields.updatedAt, dailyYields.id);
}

export async function deleteDayTotal(
  writer: Writer,
  source: YieldSource,
  date: CalendarDate,
): Promise<Undo> {
  const ids = (await listDayRows(writer.db, source, date)).map(({ id }) => id);
  await writer.delete('dailyYield', ids);
  // Restoring only the row that counted keeps it the latest.
  return (undoWriter) => undoWriter.restore('dailyYield', ids.slice(-1));
}

/** Replaces the day's total, if it has one. */
export async function saveDayTotal(
  writer: Writer,
  { targetType, targetId, product }: YieldSource,
  { date, quantity }: DayTotal,
): Promise<Undo> {
  const source = { targetType, targetId, product };
  const restorePrevious = await deleteDayTotal(writer, source, date);
  const id = await writer.create('dailyYield', { ...source, date, quantity });
  return async (undoWriter) => {
    await undoWriter.delete('dailyYield', [id]);
    await restorePrevious(undoWriter);
  };
}

export interface RecentSource extends YieldSource {
  tag: string | null;
  name: string | null;
  lastDate: CalendarDate;
}

/** Lists the active animals and the groups that have an entry since `startDate`. */
export function listRecentSources(db: Db, startDate: CalendarDate): Promise<RecentSource[]> {
  const { targetType, targetId, product, date, isDeleted } = dailyYields;
  return db
    .select({
      targetType,
      targetId,
      product,
      tag: animals.tag,
      name: sql<string | null>`coalesce(${animals.name}, ${groups.name})`,
      lastDate: sql<CalendarDate>`max(${date})`,
    })
    .from(dailyYields)
    .leftJoin(animals, eq(animals.id, targetId))
    .leftJoin(groups, eq(groups.id, targetId))
    .where(
      and(
        gte(date, startDate),
        eq(isDeleted, false),
        sql`not coalesce(${animals.isDeleted} or ${animals.status} != 'active', ${groups.isDeleted})`,
      ),
    )
    .groupBy(targetId, product)
    .orderBy(desc(product), animals.tagKey, groups.name);
}
