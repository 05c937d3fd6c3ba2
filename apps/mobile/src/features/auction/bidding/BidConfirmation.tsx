import type { LotResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { AmountSummary } from './AmountSummary';
import { BidFailure } from './BidFailure';
import { usePlaceBid } from './usePlaceBid';

interface BidConfirmationProps {
  lot: LotResponse;
  /** Stays as the user chose it, whatever happens to the price. */
  amountUzs: number;
  onChangeAmount: (amountUzs: number) => void;
  onPlaced: () => void;
}

export function BidConfirmation({
  lot,
  amountUzs,
  onChangeAmount,
  onPlaced,
}: BidConfirmationProps): ReactNode {
  const { t } = useTranslation('auction');
  const format = useFormat();
  const { mutate, reset, error, isIdle, isError, isPending } = usePlaceBid(lot);
  const { minimumBidUzs } = lot;
  const isOvertaken = amountUzs < minimumBidUzs && (isIdle || isError);

  return (
    <>
      <AmountSummary hasDigits amountUzs={amountUzs} minimumBidUzs={minimumBidUzs} />
      {isOvertaken ? (
        <>
          <Notice
            isAlert
            tone="danger"
            title={t('bid.overtaken')}
            message={t('bid.tooLow', { minimum: format.money(minimumBidUzs) })}
          />
          <Button
            variant="secondary"
            label={t('bid.raiseTo', { amount: format.money(minimumBidUzs) })}
            onPress={() => {
              reset();
              onChangeAmount(minimumBidUzs);
            }}
          />
        </>
      ) : (
        <>
          <BidFailure error={error} />
          <Text variant="caption" align="center">
            {t('bid.terms')}
          </Text>
          <Button
            icon="gavel"
            label={t('bid.confirm')}
            isLoading={isPending}
            onPress={() => mutate({ amountUzs }, { onSuccess: onPlaced })}
          />
        </>
      )}
    </>
  );
}
