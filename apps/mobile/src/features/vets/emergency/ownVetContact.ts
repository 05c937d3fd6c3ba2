import type { UseMutationResult } from '@tanstack/react-query';
import { desc, eq } from 'drizzle-orm';

import { type Db, vetContacts } from '../../../database';
import { useLocalMutation, useLocalQuery, type Writer } from '../../../sync';

export type OwnVetContact = Pick<typeof vetContacts.$inferSelect, 'name' | 'phone' | 'vetId'>;

const IS_CURRENT = eq(vetContacts.isDeleted, false);

async function readOwnVetContact(db: Db): Promise<OwnVetContact | null> {
  const [contact] = await db
    .select({ name: vetContacts.name, phone: vetContacts.phone, vetId: vetContacts.vetId })
    .from(vetContacts)
    .where(IS_CURRENT)
    .orderBy(desc(vetContacts.updatedAt), vetContacts.id)
    .limit(1);
  return contact ?? null;
}

/** Replaces the row instead of editing it, so that a merge never mixes two vets' fields. */
async function saveOwnVetContact(writer: Writer, contact: OwnVetContact | null): Promise<void> {
  const rows = await writer.db.select().from(vetContacts).where(IS_CURRENT);
  const replacedIds = rows.map(({ id }) => id);
  await writer.delete('vetContact', replacedIds);
  if (contact) await writer.create('vetContact', contact);
}

export function useOwnVetContact(): { contact: OwnVetContact | null; isLoaded: boolean } {
  const { data } = useLocalQuery({
    queryKey: ['ownVetContact'],
    tables: [vetContacts],
    queryFn: readOwnVetContact,
  });
  return { contact: data ?? null, isLoaded: data !== undefined };
}

/** Null removes the contact. */
export function useSaveOwnVetContact(): UseMutationResult<void, Error, OwnVetContact | null> {
  return useLocalMutation(saveOwnVetContact);
}
