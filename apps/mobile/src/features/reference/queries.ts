import type { UseQueryResult } from '@tanstack/react-query';
import type { Feed, Guide, Medication, VaccineTemplate } from '@yaylov/api-client';

import { referenceItems } from '../../database';
import { pickLocalizedText, useLocale } from '../../i18n';
import { useLocalQuery } from '../../sync';
import {
  getReferenceItem,
  listReferenceItems,
  type ReferenceItem,
  type ReferenceKind,
} from './cache';

/** The unretired items of `kind`, sorted by their `sortField` in the current language. */
function useReferenceItems<Kind extends ReferenceKind>(
  kind: Kind,
  sortField: 'name' | 'title',
): UseQueryResult<ReferenceItem<Kind>[]> {
  const locale = useLocale();
  const getSortText = (item: ReferenceItem<ReferenceKind>) =>
    pickLocalizedText(item, sortField, locale);
  return useLocalQuery({
    queryKey: ['reference', kind, locale],
    tables: [referenceItems],
    queryFn: async (db) => {
      const items = await listReferenceItems(db, kind);
      return items.sort((first, second) => getSortText(first).localeCompare(getSortText(second)));
    },
  });
}

function useReferenceItem<Kind extends ReferenceKind>(
  kind: Kind,
  id: string | null,
): UseQueryResult<ReferenceItem<Kind> | null> {
  return useLocalQuery({
    queryKey: ['referenceItem', kind, id],
    tables: [referenceItems],
    queryFn: async (db) => (id === null ? null : getReferenceItem(db, kind, id)),
  });
}

export function useMedications(): UseQueryResult<Medication[]> {
  return useReferenceItems('medications', 'name');
}

export function useGuides(): UseQueryResult<Guide[]> {
  return useReferenceItems('guides', 'title');
}

export function useVaccineTemplates(): UseQueryResult<VaccineTemplate[]> {
  return useReferenceItems('vaccineTemplates', 'name');
}

export function useFeeds(): UseQueryResult<Feed[]> {
  return useReferenceItems('feeds', 'name');
}

/** Finds a retired medication too. */
export function useMedication(id: string | null): UseQueryResult<Medication | null> {
  return useReferenceItem('medications', id);
}

export function useGuide(id: string): UseQueryResult<Guide | null> {
  return useReferenceItem('guides', id);
}

/** Includes retired medications, so that past records keep their names. */
export function useMedicationsById(): UseQueryResult<Map<string, Medication>> {
  return useLocalQuery({
    queryKey: ['medicationsById'],
    tables: [referenceItems],
    queryFn: async (db) => {
      const medications = await listReferenceItems(db, 'medications', { includesRetired: true });
      return new Map(medications.map((medication) => [medication.id, medication]));
    },
  });
}
