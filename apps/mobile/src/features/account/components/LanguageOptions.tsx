import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionCards, useToast } from '../../../components';
import {
  changeLocale,
  getProfileLanguage,
  type Locale,
  LOCALE_DEFINITIONS,
  LOCALES,
  useLocale,
} from '../../../i18n';
import { useSession } from '../../../session';

const OPTIONS = LOCALES.map((locale) => ({
  value: locale,
  label: LOCALE_DEFINITIONS[locale].nativeName,
}));

/** Switches the language at once, also offline and while signed out. */
export function LanguageOptions({ onSelect }: { onSelect?: () => void }): ReactNode {
  const { t } = useTranslation('account');
  const locale = useLocale();
  const toast = useToast();
  const { saveLanguage } = useSession();

  function selectLocale(selectedLocale: Locale) {
    onSelect?.();
    Promise.all([
      changeLocale(selectedLocale),
      saveLanguage(getProfileLanguage(selectedLocale)),
    ]).catch(toast.showError);
  }

  return (
    <OptionCards label={t('language')} options={OPTIONS} value={locale} onChange={selectLocale} />
  );
}
