import type { LotResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { NO_BREAK_SPACE } from '../../../text';
import { spacing } from '../../../theme';
import { Countdown } from '../Countdown';
import { getDeadline, type Standing } from '../lotState';

/** From here on, a headline would leave the countdown no room on a narrow phone. */
const LONG_PRICE_UZS = 10_000_000;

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
      <Row justify="space-between" align="stretch" isWrapping>
        <Column gap="xxs">
          <Text variant="caption">{t(getPriceLabelKey(lot))}</Text>
          <Text
            variant={lot.currentPriceUzs < LONG_PRICE_UZS ? 'headline' : 'title'}
            aria-live="polite"
          >
            {format.number(lot.currentPriceUzs)}
            <Text variant="label">{NO_BREAK_SPACE + t('common:units.uzs')}</Text>
          </Text>
        </Column>
        {deadline && (
          <Column gap="xxs" align="flex-end" justify="space-between" style={styles.timer}>
            <Text variant="caption">{t('lot.remaining')}</Text>
            <Countdown deadline={deadline} urgentVariant="title" />
          </Column>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ timer: { marginLeft: 'auto', paddingBottom: spacing.xxs } });
