import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, EmptyState, ListRow, QueryView, Screen, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { getTargetName, useCurrentPlans } from '../hooks';
import { calculateTotals, KG_FRACTION_DIGITS } from '../totals';

export function FeedingPlanListScreen(): ReactNode {
  const { t } = useTranslation('feeding');
  const navigation = useNavigation();
  const format = useFormat();
  const query = useCurrentPlans();
  const addAction = { label: t('add'), onPress: () => navigation.navigate('FeedingPlanForm') };
  const empty = (
    <EmptyState picture="feed" title={t('empty')} message={t('emptyMessage')} action={addAction} />
  );

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      floatingAction={query.data?.length ? addAction : undefined}
    >
      <QueryView query={query} empty={empty}>
        {(plans) => (
          <CardList
            data={plans}
            keyExtractor={({ id }) => id}
            renderItem={(plan) => {
              const { dailyKg } = calculateTotals(plan.items, 1);
              const quantity = format.quantity(dailyKg, 'kg', KG_FRACTION_DIGITS);
              return (
                <ListRow
                  picture={plan.targetType === 'group' ? 'feed' : 'grain'}
                  title={getTargetName(plan)}
                  subtitle={plan.name}
                  onPress={() => navigation.navigate('FeedingPlanDetail', { planId: plan.id })}
                >
                  <Text variant="caption" color="textSecondary">
                    {t('perDay', { quantity })}
                  </Text>
                </ListRow>
              );
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
