import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { useFormat } from '../../../i18n';

interface MaximumRowProps {
  maxBidUzs: number | null;
  onPress: () => void;
}

export function MaximumRow({ maxBidUzs, onPress }: MaximumRowProps): ReactNode {
  const { t } = useTranslation('auction');
  const format = useFormat();
  return (
    <ListRow
      icon="auto-mode"
      tone="info"
      title={t('maximum.title')}
      subtitle={
        maxBidUzs ? t('maximum.active', { amount: format.money(maxBidUzs) }) : t('maximum.hint')
      }
      subtitleTone={maxBidUzs ? 'info' : undefined}
      onPress={onPress}
    />
  );
}
