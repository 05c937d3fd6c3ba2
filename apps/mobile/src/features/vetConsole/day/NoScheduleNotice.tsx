import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useIsScheduleEmpty } from '../schedule/hooks';

export function NoScheduleNotice(): ReactNode {
  const { t } = useTranslation('vetConsole');
  const navigation = useNavigation();
  if (!useIsScheduleEmpty()) return null;
  return (
    <Notice
      tone="warning"
      icon="calendar-alert"
      title={t('day.noScheduleTitle')}
      message={t('day.noScheduleMessage')}
      onPress={() => navigation.navigate('WorkingHoursForm', {})}
    />
  );
}
