import { i18n, LOCALES } from '../../i18n';
import { normalizeSearchText } from '../../text';

function listBreedNames(locale: string): Record<string, string> {
  return i18n.t('farm:breeds', { lng: locale, returnObjects: true });
}

let knownBreeds: { key: string; searchText: string }[] | undefined;

function findBreedKey(name: string): string | undefined {
  knownBreeds ??= LOCALES.flatMap((locale) => Object.entries(listBreedNames(locale))).map(
    ([key, text]) => ({ key, searchText: normalizeSearchText(text) }),
  );
  const searchText = normalizeSearchText(name);
  return knownBreeds.find((breed) => breed.searchText === searchText)?.key;
}

/** A seller names the breed in their own language. A breed outside the catalogue stays as typed. */
export function translateBreed(name: string, locale: string): string {
  const key = findBreedKey(name);
  return (key && listBreedNames(locale)[key]) ?? name;
}
