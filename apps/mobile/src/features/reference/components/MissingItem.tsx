import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';

/** For an id that the phone's copy lacks, such as one in a record made on another phone. */
export function MissingItem(): ReactNode {
  const { t } = useTranslation('reference');
  return <EmptyState picture="books" title={t('missing.title')} message={t('missing.message')} />;
}
