import type { TFunction } from 'i18next';

import { createI18n } from '../../apps/mobile/src/i18n/createI18n';
import type { Locale } from '../../apps/mobile/src/i18n/locale';

export type Translate = (key: string, values?: Record<string, unknown>) => string;

/** Reads the app's catalogues by `namespace:key`, and throws on a key that is missing. */
export function createTranslate(locale: Locale): Translate {
  const i18n = createI18n({
    lng: locale,
    fallbackLng: false,
    parseMissingKeyHandler: (key) => {
      throw new Error(`Catalogue ${locale} has no key ${key}`);
    },
  });
  return i18n.t as TFunction & Translate;
}
