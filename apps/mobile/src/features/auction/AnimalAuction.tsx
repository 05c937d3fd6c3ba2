import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile, Notice } from '../../components';
import { useFormat } from '../../i18n';
import { useOpenLot } from './lotQueries';

export function AuctionTile({ animalId }: { animalId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lot = useOpenLot(animalId);
  return (
    <ActionTile
      icon="gavel"
      tone="warning"
      label={t('tabs.auction')}
      onPress={() =>
        lot
          ? navigation.navigate('Lot', { lotId: lot.id })
          : navigation.navigate('LotForm', { animalId })
      }
    />
  );
}

/** Renders nothing unless the animal is in an open lot. */
export function OpenLotNotice({ animalId }: { animalId: string | null }): ReactNode {
  const { t } = useTranslation('auction');
  const format = useFormat();
  const navigation = useNavigation();
  const lot = useOpenLot(animalId);
  if (!lot) return null;
  return (
    <Notice
      icon="gavel"
      title={t('openLot')}
      message={format.money(lot.currentPriceUzs)}
      onPress={() => navigation.navigate('Lot', { lotId: lot.id })}
    />
  );
}
