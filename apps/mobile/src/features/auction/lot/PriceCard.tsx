import type { LotResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { NO_BREAK_SPACE } from '../../../text';
import { Countdown } from '../Countdown';
import { getDeadline, type Standing } from '../lotState';

function getPriceLabelKey({ status, bidCount }: LotResponse) {
  if (bidCount === 0) return 'lot.startPrice';
  return status === 'live' ? 'lot.currentPrice' : 'lot.finalPrice';
}

export function PriceCard({ lot, standing }: { lot: LotResponse; standing: Standing }): ReactNode {
  const { t } = useTranslation(['auction', 'common']);
  const format = useFormat();
  const deadline = getDeadline(lot, standing);
  return (
    <Card>
      <Column gap="xxs">
        <Row justify="space-between">
          <Text variant="caption">{t(getPriceLabelKey(lot))}</Text>
          {deadline && <Text variant="caption">{t('lot.remaining')}</Text>}
        </Row>
        <Row justify="space-between" align="baseline" isWrapping>
          <Text variant="headline" aria-live="polite">
            {format.number(lot.currentPriceUzs)}
            <Text variant="bodyStrong">{NO_BREAK_SPACE + t('common:units.uzs')}</Text>
          </Text>
          {deadline && <Countdown deadline={deadline} variant="heading" />}
        </Row>
      </Column>
    </Card>
  );
}
