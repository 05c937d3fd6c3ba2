import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stat, StatRow } from '../../../components';
import { useRestoreStatus } from '../../../sync';
import { useHeadCount } from '../../farm';
import { useDueSummary } from '../../health';
import { useUpcomingAppointments } from '../../vets';

export function HomeStats(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const headCount = useHeadCount({});
  const { dueSoonCount } = useDueSummary();
  const restoreStatus = useRestoreStatus();
  const appointments = useUpcomingAppointments();
  const isFarmUnknown =
    restoreStatus === 'loading' || (restoreStatus === 'interrupted' && headCount.data === 0);
  return (
    <StatRow>
      <Stat
        label={t('statUnits.animals', { count: headCount.data ?? 0 })}
        accessibilityLabel={t('stats.animals')}
        value={isFarmUnknown ? undefined : headCount.data}
        onPress={() => navigation.navigate('Tabs', { screen: 'Farm' })}
      />
      <Stat
        label={t('statUnits.vaccinations', { count: dueSoonCount ?? 0 })}
        accessibilityLabel={t('stats.vaccinations')}
        value={isFarmUnknown ? undefined : dueSoonCount}
        onPress={() => navigation.navigate('Tabs', { screen: 'Health' })}
      />
      <Stat
        label={t('statUnits.appointments', { count: appointments?.length ?? 0 })}
        accessibilityLabel={t('stats.appointments')}
        value={appointments?.length}
        onPress={() => navigation.navigate('BookingList', { party: 'farmer' })}
      />
    </StatRow>
  );
}
