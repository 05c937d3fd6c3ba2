// Hermes has no Intl.PluralRules, and i18next reads it during initialisation.
import 'intl-pluralrules';

import { initReactI18next } from 'react-i18next';

import { createI18n } from './createI18n';
import { DEFAULT_LOCALE, isLocale, type Locale } from './locale';

export const i18n = createI18n();
initReactI18next.init(i18n);

export function getLocale(): Locale {
  return isLocale(i18n.language) ? i18n.language : DEFAULT_LOCALE;
}
