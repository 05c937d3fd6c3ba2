import { useQuery } from '@tanstack/react-query';
import { getDealCountsOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { useLotText } from './useLotText';

/** The user's own deals, as others see them. Renders nothing before the first deal. */
export function DealCountsRow(): ReactNode {
  const { t } = useTranslation('auction');
  const { getDealCounts } = useLotText();
  const { data: counts } = useQuery(getDealCountsOptions());
  if (!counts || counts.completedDealCount + counts.abandonedDealCount === 0) return null;
  return (
    <ListRow
      icon="handshake-outline"
      tone="warning"
      title={t('dealCounts.title')}
      subtitle={getDealCounts(counts)}
    />
  );
}
