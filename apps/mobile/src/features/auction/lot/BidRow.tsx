import type { LotBid } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { useFormat } from '../../../i18n';
import { joinDetails } from '../../farm';

export function BidRow({ bid }: { bid: LotBid }): ReactNode {
  const { t } = useTranslation('auction');
  const format = useFormat();
  return (
    <ListRow
      icon={bid.isAutomatic ? 'auto-mode' : 'gavel'}
      tone={bid.isMine ? 'primary' : 'neutral'}
      title={format.money(bid.amountUzs)}
      subtitle={joinDetails([
        bid.isMine ? t('you') : t('bids.bidder', { number: bid.bidderNumber }),
        bid.isAutomatic && t('bids.automatic'),
        format.dateTime(bid.placedAt),
      ])}
    />
  );
}
