import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services';
import { createFormatter, type Formatter } from './formatter';
import { DEFAULT_LOCALE, isLocale, type Locale } from './locale';

/** Returns the current locale and re-renders the caller when it changes. */
export function useLocale(): Locale {
  const { language } = useTranslation().i18n;
  return isLocale(language) ? language : DEFAULT_LOCALE;
}

export function useFormat(): Formatter {
  const locale = useLocale();
  const { clock } = useServices();
  return useMemo(() => createFormatter(locale, () => new Date(clock.getTime())), [locale, clock]);
}
