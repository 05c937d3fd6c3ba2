import type { Language } from '@yaylov/api-client';
import { getErrorReason } from '@yaylov/common/http';
import { lightFormat } from 'date-fns';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';

import ru from './locales/ru.json';
import uz from './locales/uz.json';

const STORAGE_KEY = 'language';

export type Catalogue = typeof uz;
export type ErrorKey = `errors.${keyof Catalogue['errors']}`;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

/** Never translated, so that an admin can always find their own. */
export const LANGUAGE_NAMES: Record<Language, string> = { uz: 'Oʻzbekcha', ru: 'Русский' };

const resources: Record<Language, { translation: Catalogue }> = {
  uz: { translation: uz },
  ru: { translation: ru },
};

i18n.on('languageChanged', (language) => {
  localStorage.setItem(STORAGE_KEY, language);
  document.documentElement.lang = language;
});

void i18n.use(initReactI18next).init({
  resources,
  lng: localStorage.getItem(STORAGE_KEY) ?? (navigator.language.startsWith('ru') ? 'ru' : 'uz'),
  fallbackLng: 'uz',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function getErrorKey(error: unknown): ErrorKey {
  const reason = getErrorReason(error);
  return reason in uz.errors ? (`errors.${reason}` as ErrorKey) : 'errors.unknown';
}

export function formatDateTime(instant: string): string {
  return lightFormat(new Date(instant), 'dd.MM.yyyy, HH:mm');
}
