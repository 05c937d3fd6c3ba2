import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';

export function EmptySchedule(): ReactNode {
  const { t } = useTranslation('vetConsole');
  const navigation = useNavigation();
  return (
    <EmptyState
      picture="calendar"
      title={t('schedule.emptyTitle')}
      message={t('schedule.emptyMessage')}
      action={{
        label: t('schedule.add'),
        onPress: () => navigation.navigate('WorkingHoursForm', {}),
      }}
    />
  );
}
