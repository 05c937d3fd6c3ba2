import { useQuery } from '@tanstack/react-query';
import { listEditableItemsOptions } from '@yaylov/api-client/query';
import { useTranslation } from 'react-i18next';

import { listNames } from './content/kinds';

/** The names, by id, of the medications that phones know and that a guide may therefore link. */
export function useMedicationNames(): Map<string, string> {
  const { i18n } = useTranslation();
  const { data } = useQuery(listEditableItemsOptions({ query: { kind: 'medication' } }));
  const entries = (data?.items ?? [])
    .filter(({ status }) => status !== 'draft')
    .map(
      ({ id, publishedContent }) =>
        [id, listNames(publishedContent, i18n.language)[0] ?? id] as const,
    );
  return new Map(entries.sort(([, first], [, second]) => first.localeCompare(second)));
}
