export { getErrorMessage } from './errorMessages';
export { fieldSchemas } from './fieldSchemas';
export { createFormatter, type Formatter, type Unit } from './formatter';
export { useFormat, useLocale } from './hooks';
export { getLocale, i18n } from './instance';
export {
  getProfileLanguage,
  getProfileLocale,
  type Locale,
  LOCALE_DEFINITIONS,
  LOCALES,
  pickLocalizedText,
  type ProfileLanguage,
} from './locale';
export { changeLocale, readStoredLocale, restoreLocale } from './localePreference';
export { REGION_CODES } from './regions';
export { useClockValue, useToday } from './useToday';
