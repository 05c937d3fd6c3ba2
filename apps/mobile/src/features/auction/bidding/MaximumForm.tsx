import type { LotResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Input, Text } from '../../../components';
import { AmountSummary } from './AmountSummary';
import { BidFailure } from './BidFailure';
import { useAmountInput } from './useAmountInput';
import { usePlaceBid } from './usePlaceBid';

interface MaximumFormProps {
  lot: LotResponse;
  onSaved: () => void;
}

export function MaximumForm({ lot, onSaved }: MaximumFormProps): ReactNode {
  const { t } = useTranslation(['auction', 'common']);
  const { amountUzs, inputProps, validate } = useAmountInput(
    lot.minimumBidUzs,
    lot.myMaxBidUzs ?? undefined,
  );
  const { mutate, error, isPending } = usePlaceBid(lot);

  function submitMaximum(): void {
    const maxBidUzs = validate();
    if (maxBidUzs !== null) mutate({ maxBidUzs }, { onSuccess: onSaved });
  }

  return (
    <>
      <Text variant="bodySmall" color="textSecondary">
        {t('maximum.explanation')}
      </Text>
      <Input {...inputProps} label={t('maximum.amount')} unit={t('common:units.uzs')} />
      {amountUzs !== null && (
        <AmountSummary amountUzs={amountUzs} minimumBidUzs={lot.minimumBidUzs} />
      )}
      <BidFailure error={error} />
      <Text variant="caption" align="center">
        {t('bid.terms')}
      </Text>
      <Button label={t('maximum.confirm')} isLoading={isPending} onPress={submitMaximum} />
    </>
  );
}
