import { useNavigation } from '@react-navigation/native';
import type { LotResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { BidBar } from '../bidding/BidBar';
import type { Standing } from '../lotState';
import { useLotActions } from './useLotActions';

function DecisionButtons({
  lot,
  party,
}: {
  lot: LotResponse;
  party: 'buyer' | 'seller';
}): ReactNode {
  const { t } = useTranslation('auction');
  const { runAction, pendingAction } = useLotActions(lot);
  return (
    <>
      <Button
        icon="handshake-outline"
        label={t(`deal.confirmAs.${party}`)}
        isLoading={pendingAction === 'confirm'}
        isDisabled={pendingAction === 'decline'}
        onPress={() => void runAction('confirm')}
      />
      <Button
        isCompact
        variant="text"
        label={t('actions.decline.label')}
        isLoading={pendingAction === 'decline'}
        isDisabled={pendingAction === 'confirm'}
        onPress={() => void runAction('decline')}
      />
    </>
  );
}

function WithdrawButton({ lot }: { lot: LotResponse }): ReactNode {
  const { t } = useTranslation('auction');
  const { runAction, pendingAction } = useLotActions(lot);
  return (
    <Button
      variant="dangerOutline"
      label={t('actions.withdraw.label')}
      isLoading={pendingAction !== null}
      onPress={() => void runAction('withdraw')}
    />
  );
}

function RelistButton({ lot, animalId }: { lot: LotResponse; animalId: string }): ReactNode {
  const { t } = useTranslation('auction');
  const navigation = useNavigation();
  const { startPriceUzs, stepUzs, description } = lot;
  return (
    <Button
      icon="refresh"
      label={t('actions.relist')}
      onPress={() =>
        navigation.navigate('LotForm', { animalId, terms: { startPriceUzs, stepUzs, description } })
      }
    />
  );
}

function OpenAnimalButton({ animalId }: { animalId: string }): ReactNode {
  const { t } = useTranslation('auction');
  const navigation = useNavigation();
  return (
    <Button
      label={t('actions.openAnimal')}
      onPress={() => navigation.navigate('AnimalDetail', { animalId })}
    />
  );
}

interface LotFooterOptions {
  lot: LotResponse;
  standing: Standing;
  isSeller: boolean;
  onOpenMaximum: () => void;
}

/** A function and not a component, because `Screen` hides its footer only for a falsy value. */
export function renderLotFooter({
  lot,
  standing,
  isSeller,
  onOpenMaximum,
}: LotFooterOptions): ReactNode {
  switch (standing) {
    case 'watching':
    case 'leading':
    case 'outbid':
      return <BidBar lot={lot} onOpenMaximum={onOpenMaximum} />;
    case 'selling':
      return lot.bidCount === 0 && <WithdrawButton lot={lot} />;
    case 'won':
      return !lot.buyerConfirmed && <DecisionButtons lot={lot} party="buyer" />;
    case 'buyerFound':
      return !lot.sellerConfirmed && <DecisionButtons lot={lot} party="seller" />;
    case 'bought':
      return lot.deal?.buyerAnimalId && <OpenAnimalButton animalId={lot.deal.buyerAnimalId} />;
    case 'unsold': {
      const canRelist = isSeller && lot.unsoldCause !== 'animal_unavailable';
      return canRelist && lot.animalId && <RelistButton lot={lot} animalId={lot.animalId} />;
    }
    case 'lost':
    case 'ended':
    case 'sold':
      return null;
  }
}
