import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Text } from '../../../components';
import { joinDetails } from '../../farm';
import { useWithdrawalBatches } from '../hooks';
import { useHealthText } from '../useHealthText';
import { PRODUCT_ICONS } from '../withdrawal/productIcons';
import { getWithdrawalScope, type WithdrawalBatch } from '../withdrawal/queries';
import { listRestrictions, type Product } from '../withdrawal/rules';

const MAX_SHOWN_BATCH_COUNT = 2;

/** The product that the farmer would otherwise use soonest. */
function getLeadingProduct({ withdrawal }: WithdrawalBatch): Product {
  return listRestrictions(withdrawal)[0]?.[0] ?? 'meat';
}

/** Home's summary of the animals under withdrawal. Renders nothing when there are none. */
export function FarmWithdrawalNotice(): ReactNode {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const { getCohortName, getHeadCount, getWithdrawalText } = useHealthText();
  const batches = useWithdrawalBatches().data ?? [];
  const [firstBatch] = batches;
  if (!firstBatch) return null;

  const product = getLeadingProduct(firstBatch);
  const isOneProduct = batches.every((batch) => getLeadingProduct(batch) === product);
  const hiddenHeadCount = batches
    .slice(MAX_SHOWN_BATCH_COUNT)
    .reduce((total, { headCount }) => total + headCount, 0);
  const openDetails = () =>
    batches.length === 1
      ? navigation.navigate('WithdrawalDetail', getWithdrawalScope(firstBatch))
      : navigation.navigate('Tabs', { screen: 'Health' });

  return (
    <Notice
      tone="warning"
      icon={isOneProduct ? PRODUCT_ICONS[product] : 'timer-sand'}
      title={t(isOneProduct ? `withdrawal.warning.${product}` : 'withdrawal.warning.mixed')}
      onPress={openDetails}
    >
      {batches.slice(0, MAX_SHOWN_BATCH_COUNT).map((batch, index) => (
        <Text key={index} variant="caption" color="warning">
          <Text variant="caption" color="warning" weight="semibold">
            {joinDetails([getCohortName(batch), getHeadCount(batch.headCount)])}
          </Text>
          {`\n${getWithdrawalText(batch.withdrawal)}`}
        </Text>
      ))}
      {hiddenHeadCount > 0 && (
        <Text variant="caption" color="warning" weight="semibold">
          {t('withdrawal.moreHeads', { count: hiddenHeadCount })}
        </Text>
      )}
    </Notice>
  );
}
