import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../../services';

const STORAGE_KEY = 'areVaccinationRemindersOff';

/** `denied`: switched on in the app, but the phone does not allow notifications. */
type ReminderStatus = 'on' | 'off' | 'denied';

interface ReminderSetting {
  /** Undefined while loading. */
  status: ReminderStatus | undefined;
  setEnabled: (isEnabled: boolean) => Promise<void>;
  /** Shows the system's question unless reminders are switched off. Resolves to the new status. */
  requestPermission: () => Promise<ReminderStatus | undefined>;
}

export function useReminderSetting(): ReminderSetting {
  const { localNotifications } = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['vaccinationReminderStatus'],
    networkMode: 'always',
    // The permission can change in the system's settings while the app is in the background.
    refetchOnWindowFocus: 'always',
    queryFn: async (): Promise<ReminderStatus> => {
      if ((await AsyncStorage.getItem(STORAGE_KEY)) === 'true') return 'off';
      return (await localNotifications.hasPermission()) ? 'on' : 'denied';
    },
  });

  async function requestPermission() {
    const currentStatus = (await refetch()).data;
    if (currentStatus !== 'denied') return currentStatus;
    await localNotifications.requestPermission();
    return (await refetch()).data;
  }

  return {
    status,
    requestPermission,
    async setEnabled(isEnabled) {
      await AsyncStorage.setItem(STORAGE_KEY, String(!isEnabled));
      await requestPermission();
    },
  };
}
