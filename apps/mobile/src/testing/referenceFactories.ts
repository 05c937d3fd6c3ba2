import { referenceItems, upsertRows } from '../database';

export { buildDosage, buildGuide, buildMedication } from '@yaylov/common/testing';

/** A body of GET /reference. */
export function buildReferenceChanges(fields = {}) {
  const emptyLists = { medications: [], guides: [], vaccineTemplates: [], feeds: [] };
  return { ...emptyLists, nextSince: '2027-01-01T05:00:00Z', ...fields };
}

/** Fills the phone's copy, as after a download: `{ medications: [...], guides: [...] }`. */
export async function writeReference(writer, itemsByKind) {
  const rows = Object.entries(itemsByKind).flatMap(([kind, items]) =>
    items.map((item) => ({ id: item.id, kind, isRetired: item.isRetired, content: item })),
  );
  await upsertRows(writer.db, referenceItems, rows);
}
