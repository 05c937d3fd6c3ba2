import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';

export function MissingAnimal(): ReactElement {
  const { t } = useTranslation('farm');
  return <EmptyState picture="search" title={t('missing.title')} message={t('missing.message')} />;
}
