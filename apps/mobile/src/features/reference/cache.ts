import type { ReferenceChanges } from '@yaylov/api-client';
import { and, eq, sql } from 'drizzle-orm';

import { type Db, referenceItems, referenceState, upsertRows } from '../../database';
import type { Store } from '../../sync';

const STATE_ROW_ID = 1;

export type ReferenceKind = (typeof referenceItems.kind.enumValues)[number];
export type ReferenceItem<Kind extends ReferenceKind> = ReferenceChanges[Kind][number];

export async function listReferenceItems<Kind extends ReferenceKind>(
  db: Db,
  kind: Kind,
  { includesRetired = false } = {},
): Promise<ReferenceItem<Kind>[]> {
  const rows = await db
    .select({ content: referenceItems.content })
    .from(referenceItems)
    .where(
      and(
        eq(referenceItems.kind, kind),
        includesRetired ? undefined : eq(referenceItems.isRetired, false),
      ),
    );
  return rows.map((row) => row.content as ReferenceItem<Kind>);
}

/** Finds a retired item too. */
export async function getReferenceItem<Kind extends ReferenceKind>(
  db: Db,
  kind: Kind,
  id: string,
): Promise<ReferenceItem<Kind> | null> {
  const [row] = await db
    .select({ content: referenceItems.content })
    .from(referenceItems)
    .where(and(eq(referenceItems.kind, kind), eq(referenceItems.id, id)));
  return row ? (row.content as ReferenceItem<Kind>) : null;
}

/** Returns undefined before the first download. */
async function readNextSince(db: Db): Promise<string | undefined> {
  const [state] = await db.select().from(referenceState);
  return state?.nextSince;
}

/** A full download also replaces the items that a restored server no longer has. */
async function retireAllItems(db: Db): Promise<void> {
  const content = sql`json_set(${referenceItems.content}, '$.isRetired', json('true'))`;
  await db.update(referenceItems).set({ isRetired: true, content });
}

/** Stores the items that changed since the last call, together with the next cursor. */
export async function refreshReference(
  store: Store,
  fetchChanges: (since: string | undefined) => Promise<ReferenceChanges>,
): Promise<void> {
  const since = await readNextSince(store.db);
  const changes = await fetchChanges(since);
  const rows = referenceItems.kind.enumValues.flatMap((kind) =>
    changes[kind].map((item) => ({ id: item.id, kind, isRetired: item.isRetired, content: item })),
  );
  if (rows.length === 0) return;
  await store.write(async ({ db }) => {
    // A resync cleared the cursor during the request.
    if ((await readNextSince(db)) !== since) return;
    if (since === undefined) await retireAllItems(db);
    await upsertRows(db, referenceItems, rows);
    await upsertRows(db, referenceState, [{ id: STATE_ROW_ID, nextSince: changes.nextSince }]);
  });
}
