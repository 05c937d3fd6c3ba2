import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Notice, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { isFarAbove, splitAmount } from './amounts';

interface AmountSummaryProps {
  amountUzs: number;
  minimumBidUzs: number;
  /** Repeats the amount in large digits above its words. */
  hasDigits?: boolean;
}

/** Spells out the amount, and warns when it is far above the price. */
export function AmountSummary({
  amountUzs,
  minimumBidUzs,
  hasDigits,
}: AmountSummaryProps): ReactNode {
  const { t } = useTranslation(['auction', 'common']);
  const format = useFormat();
  const words = splitAmount(amountUzs).map(({ scale, count }) =>
    scale === 'ones' ? String(count) : t(`scales.${scale}`, { count }),
  );
  return (
    <>
      <Column gap="xxs">
        {hasDigits && (
          <Text variant="headline" align="center">
            {format.money(amountUzs)}
          </Text>
        )}
        <Text color="textSecondary" weight="semibold" align="center">
          {[...words, t('common:units.uzs')].join(' ')}
        </Text>
      </Column>
      {isFarAbove(amountUzs, minimumBidUzs) && (
        <Notice
          isAlert
          tone="warning"
          title={t('bid.farAbove.title')}
          message={t('bid.farAbove.message', { minimum: format.money(minimumBidUzs) })}
        />
      )}
    </>
  );
}
