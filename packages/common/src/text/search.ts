import { APOSTROPHE_PATTERN, transliterateToLatin } from './transliteration';

/**
 * Returns the form in which text is stored for search and in which queries are compared:
 * lower-case Latin, no apostrophes, single spaces.
 */
export function normalizeSearchText(text: string): string {
  return (
    transliterateToLatin(text.normalize('NFC').toLowerCase())
      .replace(APOSTROPHE_PATTERN, '')
      // ё equals е in Russian and "yo" in Uzbek, so all spellings share one form.
      .replace(/y[oe]/g, 'e')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

/** Returns a predicate over normalised text: every word of `query` must occur in it. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(' ');
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** Returns true when every word of `query` occurs in `text`. An empty query matches any text. */
export function matchesSearch(text: string, query: string): boolean {
  return createSearchMatcher(query)(normalizeSearchText(text));
}
