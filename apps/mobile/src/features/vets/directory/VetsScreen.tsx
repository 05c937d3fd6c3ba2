import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Screen } from '../../../components';
import { MessagesButton } from '../../chat';
import { OfflineStrip } from '../OfflineStrip';
import { useDirectoryRefresh, useVetList } from './hooks';
import { usePosition } from './usePosition';
import { VetList } from './VetList';

export function VetsScreen(): ReactNode {
  const { t } = useTranslation('vets');
  const navigation = useNavigation();
  const { refetch } = useDirectoryRefresh();
  const position = usePosition();
  const list = useVetList(position.coordinates);

  // A tab stays mounted, so only its focus shows that the user has come back.
  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      strip={<OfflineStrip query={list.query} />}
      actions={
        <>
          <IconButton
            icon="calendar-check-outline"
            label={t('bookings.title.farmer')}
            onPress={() => navigation.navigate('BookingList', { party: 'farmer' })}
          />
          <MessagesButton />
        </>
      }
    >
      <VetList
        list={list}
        position={position}
        header={
          <Button
            variant="danger"
            icon="phone-alert"
            label={t('emergency.button')}
            onPress={() => navigation.navigate('Emergency')}
          />
        }
      />
    </Screen>
  );
}
