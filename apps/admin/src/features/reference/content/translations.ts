import type { ContentFields } from './kinds';

export const LANGUAGE_SUFFIXES = ['Uz', 'Ru'] as const;

export type LanguageSuffix = (typeof LANGUAGE_SUFFIXES)[number];

/** Splits `nameUz` into `name` and `Uz`. A field that is not translated has no suffix. */
export function splitFieldName(field: string): [baseName: string, suffix?: LanguageSuffix] {
  const suffix = LANGUAGE_SUFFIXES.find((candidate) => field.endsWith(candidate));
  return suffix ? [field.slice(0, -suffix.length), suffix] : [field];
}

export function isBlank(value: unknown): boolean {
  return String(value ?? '').trim() === '';
}

/** Returns each language that lacks a text which the other language has, in dosages too. */
export function listIncompleteLanguages(content: ContentFields): LanguageSuffix[] {
  const records = [content, ...((content.dosages as ContentFields[] | undefined) ?? [])];
  return LANGUAGE_SUFFIXES.filter((suffix) =>
    records.some((record) =>
      Object.entries(record).some(([field, value]) => {
        const [baseName, ownSuffix] = splitFieldName(field);
        return ownSuffix && !isBlank(value) && isBlank(record[`${baseName}${suffix}`]);
      }),
    ),
  );
}
