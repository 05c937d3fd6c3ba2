import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stat, StatRow } from '../../../components';
import { useHeadCount } from '../../farm';
import { useDueSummary } from '../../health';

export function HomeStats(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const headCount = useHeadCount({});
  const { dueSoonCount } = useDueSummary();
  return (
    <StatRow>
      <Stat
        label={t('stats.animals')}
        value={headCount.data}
        onPress={() => navigation.navigate('Tabs', { screen: 'Farm' })}
      />
      <Stat
        label={t('stats.vaccinations')}
        value={dueSoonCount}
        onPress={() => navigation.navigate('Tabs', { screen: 'Health' })}
      />
    </StatRow>
  );
}
