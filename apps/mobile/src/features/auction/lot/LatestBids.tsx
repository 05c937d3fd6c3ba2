import { useNavigation } from '@react-navigation/native';
import type { LotResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, SectionLabel } from '../../../components';
import { BidRow } from './BidRow';

export function LatestBids({ lot }: { lot: LotResponse }): ReactNode {
  const { t } = useTranslation(['auction', 'common']);
  const navigation = useNavigation();
  if (lot.bids.length === 0) return null;
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('BidHistory', { lotId: lot.id }),
  };
  return (
    <>
      <SectionLabel
        title={t('bids.title')}
        action={lot.bidCount > lot.bids.length ? seeAllAction : undefined}
      />
      <ListCard>
        {lot.bids.map((bid) => (
          <BidRow key={bid.number} bid={bid} />
        ))}
      </ListCard>
    </>
  );
}
