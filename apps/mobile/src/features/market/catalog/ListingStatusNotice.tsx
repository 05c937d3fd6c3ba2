import type { ListingStatus } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';

/** Tells the seller why buyers do not see a product. Renders nothing for a listed one. */
export function ListingStatusNotice({ status }: { status: ListingStatus }): ReactNode {
  const { t } = useTranslation('market');
  if (status === 'listed') return null;
  return (
    <Notice
      tone={status === 'hidden' ? 'danger' : 'warning'}
      icon="eye-off-outline"
      title={t(`listingStatuses.${status}.title`)}
      message={t(`listingStatuses.${status}.message`)}
    />
  );
}
