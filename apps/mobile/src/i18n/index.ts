export { getErrorMessage } from './errorMessages';
export { fieldSchemas } from './fieldSchemas';
export { createFormatter, type Formatter, type Unit } from './formatter';
export { useFormat, useLocale } from './hooks';
export { getLocale, i18n } from './instance';
export { getLanguage, type Locale, LOCALE_DEFINITIONS, LOCALES, pickLocalizedText } from './locale';
export { changeLocale, restoreLocale } from './localePreference';
export { REGION_CODES } from './regions';
export { useClockValue, useToday } from './useToday';
