import type { ListedVet, VetPage } from '@yaylov/api-client';
import { not } from 'drizzle-orm';

import { isOneOf, upsertRows, type Vet, vets } from '../../../database';
import type { Store } from '../../../sync';
import { normalizeSearchText } from '../../../text';
import { readStoredValue, writeStoredValue } from '../storage';

/** Only a full refresh notices a vet whose row was erased on the server. */
const FULL_REFRESH_INTERVAL_MS = 7 * 24 * 3600_000;

export type FetchVetPage = (query: { since?: string; cursor?: string }) => Promise<VetPage>;

function createRow(vet: ListedVet): Vet {
  const { profileId, name, region, clinic, address, phone, lat, lon } = vet;
  const emergencyUntil = vet.emergencyUntil && new Date(vet.emergencyUntil).toISOString();
  const searchText = normalizeSearchText(`${name} ${clinic} ${address ?? ''}`);
  const details = { name, region, clinic, address, phone, lat, lon, emergencyUntil };
  return { id: profileId, searchText, ...details };
}

async function storePage(store: Store, { items, removedIds }: VetPage): Promise<void> {
  if (items.length === 0 && removedIds.length === 0) return;
  await store.write(async ({ db }) => {
    await upsertRows(db, vets, items.map(createRow));
    await db.delete(vets).where(isOneOf(vets.id, removedIds));
  });
}

/**
 * Downloads what changed since the last refresh. Each page is stored as it arrives, so an
 * interrupted refresh keeps every known vet, and the next one starts from the same `since`.
 */
export async function refreshDirectory(
  store: Store,
  fetchPage: FetchVetPage,
  now: number,
): Promise<void> {
  const state = await readStoredValue(store.db, 'directoryState');
  const isFull = !state || Math.abs(now - state.fullyRefreshedAt) > FULL_REFRESH_INTERVAL_MS;
  const since = isFull ? undefined : state.since;

  const listedIds: string[] = [];
  let page = await fetchPage({ since });
  const { nextSince } = page;
  for (;;) {
    await storePage(store, page);
    listedIds.push(...page.items.map((vet) => vet.profileId));
    if (page.nextCursor === null) break;
    page = await fetchPage({ since, cursor: page.nextCursor });
  }

  await store.write(async ({ db }) => {
    if (isFull) await db.delete(vets).where(not(isOneOf(vets.id, listedIds)));
    await writeStoredValue(db, 'directoryState', {
      since: nextSince,
      refreshedAt: now,
      fullyRefreshedAt: isFull ? now : state.fullyRefreshedAt,
    });
  });
}
