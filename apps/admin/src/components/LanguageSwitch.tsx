import type { Language } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '../i18n';
import { FilterTabs } from './FilterTabs';

export function LanguageSwitch({ isOnDark }: { isOnDark?: boolean }): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    <FilterTabs
      label={t('app.language')}
      values={Object.keys(LANGUAGE_NAMES) as Language[]}
      value={i18n.language as Language}
      getLabel={(language) => LANGUAGE_NAMES[language]}
      onChange={(language) => void i18n.changeLanguage(language)}
      isOnDark={isOnDark}
    />
  );
}
