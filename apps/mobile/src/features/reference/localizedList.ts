import { type Locale, pickLocalizedText } from '../../i18n';

type LocalizedLists<Field extends string> = Record<`${Field}Uz` | `${Field}Ru`, string[]>;

/** `pickLocalizedText` for a list of single-line texts. */
export function pickLocalizedList<Field extends string>(
  item: LocalizedLists<NoInfer<Field>>,
  field: Field,
  locale: Locale,
): string[] {
  const uzbekLines: string[] = item[`${field}Uz`];
  const russianLines: string[] = item[`${field}Ru`];
  const texts = { textUz: uzbekLines.join('\n'), textRu: russianLines.join('\n') };
  return pickLocalizedText(texts, 'text', locale).split('\n').filter(Boolean);
}
