import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stat, StatRow } from '../../../components';
import { useHeadCount } from '../../farm';

export function HomeStats(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const headCount = useHeadCount({});
  return (
    <StatRow>
      <Stat
        label={t('stats.animals')}
        value={headCount.data}
        onPress={() => navigation.navigate('Tabs', { screen: 'Farm' })}
      />
    </StatRow>
  );
}
