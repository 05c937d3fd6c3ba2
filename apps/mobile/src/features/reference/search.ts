import type { Guide, Medication } from '@yaylov/api-client';

import { matchesSearch, transliterateToCyrillic } from '../../text';

/** Includes the Cyrillic spelling, which differs in loanwords: vaksina, вакцина. */
function matchesEitherScript(text: string, query: string): boolean {
  return matchesSearch(text, query) || matchesSearch(transliterateToCyrillic(text), query);
}

/**
 * Matches the names, the source's product name or the indications, in both languages. Every word
 * must occur in the same one: the "LA" of a name would otherwise match "davolash" of another drug.
 */
export function matchesMedication(medication: Medication, query: string): boolean {
  const indications = medication.dosages.flatMap((dosage) => [
    dosage.indicationUz,
    dosage.indicationRu,
  ]);
  const textGroups = [[medication.nameUz, medication.nameRu], [medication.sourceName], indications];
  return textGroups.some((texts) => matchesEitherScript(texts.join(' '), query));
}

/** Matches the titles and the signs, in both languages. */
export function matchesGuide(guide: Guide, query: string): boolean {
  const texts = [guide.titleUz, guide.titleRu, ...guide.signsUz, ...guide.signsRu];
  return matchesEitherScript(texts.join(' '), query);
}
