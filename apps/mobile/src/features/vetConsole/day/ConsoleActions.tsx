import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionGrid, ActionTile } from '../../../components';

export function ConsoleActions(): ReactNode {
  const { t } = useTranslation('vetConsole');
  const navigation = useNavigation();
  return (
    <ActionGrid>
      <ActionTile
        icon="calendar-sync"
        label={t('tiles.schedule')}
        onPress={() => navigation.navigate('VetSchedule')}
      />
      <ActionTile
        icon="calendar-remove-outline"
        tone="warning"
        label={t('tiles.slots')}
        onPress={() => navigation.navigate('VetSlots')}
      />
      <ActionTile
        icon="history"
        tone="success"
        label={t('tiles.bookings')}
        onPress={() => navigation.navigate('BookingList', { party: 'vet' })}
      />
      <ActionTile
        icon="card-account-details-outline"
        tone="info"
        label={t('tiles.profile')}
        onPress={() => navigation.navigate('VetApplication')}
      />
    </ActionGrid>
  );
}
