import { createInstance, type i18n as I18n, type InitOptions } from 'i18next';

import { DEFAULT_LOCALE, LOCALE_DEFINITIONS, LOCALES } from './locale';

/** A Cyrillic Uzbek month loses its soft sign before a suffix: январь, январгача. */
function dropFinalSoftSign(value: unknown): string {
  return String(value).replace(/ь$/, '');
}

/** Catalogues are bundled, so the returned instance is initialised at once. */
export function createI18n(options: InitOptions = {}): I18n {
  const instance = createInstance();
  void instance.init({
    resources: Object.fromEntries(
      LOCALES.map((locale) => [locale, LOCALE_DEFINITIONS[locale].catalogue]),
    ),
    lng: DEFAULT_LOCALE,
    fallbackLng: DEFAULT_LOCALE,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
    ...options,
  });
  instance.services.formatter?.add('beforeSuffix', dropFinalSoftSign);
  return instance;
}
