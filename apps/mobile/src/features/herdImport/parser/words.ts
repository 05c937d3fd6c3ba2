import { normalizeSearchText } from '../../../text';

/** Splits `text` into words that are the same in any case, script and apostrophe spelling. */
export function splitWords(text: string): string[] {
  const spacedText = text
    .normalize('NFKC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[-_.,:;/()[\]#*]/g, ' ');
  return normalizeSearchText(spacedText).split(/\s+/).filter(Boolean);
}

export function getPhraseKey(text: string): string {
  return splitWords(text).join('');
}

const MAX_CACHE_SIZE = 1000;

/**
 * Returns a function that finds the value of a phrase. Each entry pairs a value with its
 * comma-separated phrases. A column repeats a few phrases thousands of times, so results are cached.
 */
export function createPhraseLookup<Value>(
  entries: readonly (readonly [Value, string])[],
): (text: string) => Value | undefined {
  const valuesByKey = new Map(
    entries.flatMap(([value, phrases]) =>
      phrases.split(',').map((phrase) => [getPhraseKey(phrase), value]),
    ),
  );
  const cache = new Map<string, Value | undefined>();
  return (text) => {
    if (cache.size > MAX_CACHE_SIZE) cache.clear();
    if (!cache.has(text)) cache.set(text, valuesByKey.get(getPhraseKey(text)));
    return cache.get(text);
  };
}
