import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Sheet } from '../../../components';
import { LOCALE_DEFINITIONS, useLocale } from '../../../i18n';
import { LanguageOptions } from './LanguageOptions';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation('account');
  const locale = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow
        icon="translate"
        tone="info"
        title={t('language')}
        subtitle={LOCALE_DEFINITIONS[locale].nativeName}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('language')} onClose={closeSheet}>
        <LanguageOptions onSelect={closeSheet} />
      </Sheet>
    </>
  );
}
