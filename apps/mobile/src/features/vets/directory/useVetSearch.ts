import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { REGION_CODES } from '../../../i18n';
import { createSearchMatcher, normalizeSearchText } from '../../../text';
import type { RankedVet } from './ranking';

/** Keeps the vets whose name, clinic, address or region matches `search`. */
export function useVetSearch(rankedVets: RankedVet[] | undefined, search: string): RankedVet[] {
  const { t } = useTranslation();
  const query = useDeferredValue(search.trim());
  return useMemo(() => {
    if (!rankedVets || query === '') return rankedVets ?? [];
    const isMatch = createSearchMatcher(query);
    const regionTexts = new Map(
      REGION_CODES.map((code) => [code, normalizeSearchText(t(`regions.${code}`))]),
    );
    return rankedVets.filter(({ vet }) =>
      isMatch(`${vet.searchText} ${regionTexts.get(vet.region) ?? ''}`),
    );
  }, [rankedVets, query, t]);
}
