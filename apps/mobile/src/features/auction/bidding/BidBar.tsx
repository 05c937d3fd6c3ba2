import type { LotResponse } from '@yaylov/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Input, Sheet, Stepper } from '../../../components';
import { useProfile } from '../../../session';
import { MAX_MONEY_UZS } from '../../../text';
import { typography } from '../../../theme';
import { isLeader } from '../lotState';
import { BidConfirmation } from './BidConfirmation';
import { useAmountInput } from './useAmountInput';

interface BidBarProps {
  lot: LotResponse;
  onOpenMaximum: () => void;
}

function BidControls({ lot }: { lot: LotResponse }): ReactNode {
  const { t } = useTranslation('auction');
  const { typedUzs, inputProps, selectAmount, validate } = useAmountInput(lot.minimumBidUzs);
  const [pendingAmountUzs, setPendingAmountUzs] = useState<number | null>(null);

  function finishBid(): void {
    setPendingAmountUzs(null);
    selectAmount(lot.minimumBidUzs);
  }

  return (
    <>
      <Stepper
        label={t('bid.steps')}
        value={typedUzs ?? 0}
        min={lot.minimumBidUzs}
        max={MAX_MONEY_UZS}
        step={lot.stepUzs}
        onChange={selectAmount}
      >
        <Input {...inputProps} isLabelHidden label={t('bid.amount')} style={styles.amount} />
      </Stepper>
      <Button icon="gavel" label={t('bid.place')} onPress={() => setPendingAmountUzs(validate())} />
      {pendingAmountUzs !== null && (
        <Sheet isOpen title={t('bid.confirmTitle')} onClose={() => setPendingAmountUzs(null)}>
          <BidConfirmation
            lot={lot}
            amountUzs={pendingAmountUzs}
            onChangeAmount={setPendingAmountUzs}
            onPlaced={finishBid}
          />
        </Sheet>
      )}
    </>
  );
}

/** The footer of a live lot. The leader is offered a maximum instead of outbidding themselves. */
export function BidBar({ lot, onOpenMaximum }: BidBarProps): ReactNode {
  const { t } = useTranslation('auction');
  const isLeading = isLeader(lot, useProfile().id);
  if (!isLeading) return <BidControls lot={lot} />;
  return (
    <Button
      variant="secondary"
      icon="auto-mode"
      label={t(lot.myMaxBidUzs ? 'maximum.change' : 'maximum.set')}
      onPress={onOpenMaximum}
    />
  );
}

const styles = StyleSheet.create({
  amount: { ...typography.heading, textAlign: 'center' },
});
