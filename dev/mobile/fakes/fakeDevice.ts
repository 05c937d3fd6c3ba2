import { Emitter } from '@yaylov/common/events';
import type { Services } from '@yaylov/mobile/src/services/types';

import { createDeviceState, type DeviceState } from './deviceState';

type FakedService =
  'network' | 'location' | 'localNotifications' | 'calendar' | 'links' | 'haptics';

/** In-memory services shared by the browser preview and Jest, with the controls that drive them. */
export interface FakeDevice {
  state: DeviceState;
  services: Pick<Services, FakedService>;
  setOnline(isOnline: boolean): void;
  pressNotification(data: Record<string, string>): void;
}

export function createFakeDevice(initialState: Partial<DeviceState> = {}): FakeDevice {
  const state = createDeviceState(initialState);
  const networkChanges = new Emitter<boolean>();
  const notificationPresses = new Emitter<Record<string, string>>();

  const hasNotificationPermission = async (): Promise<boolean> =>
    !state.deniedPermissions.includes('notifications');
  const removeScheduledNotification = (id: string): void => {
    state.scheduledNotifications = state.scheduledNotifications.filter((item) => item.id !== id);
  };

  return {
    state,
    setOnline(isOnline) {
      state.isOnline = isOnline;
      networkChanges.emit(isOnline);
    },
    pressNotification: notificationPresses.emit,
    services: {
      network: {
        subscribe(listener) {
          listener(state.isOnline);
          return networkChanges.subscribe(listener);
        },
      },
      location: { getPosition: async () => state.location },
      localNotifications: {
        hasPermission: hasNotificationPermission,
        requestPermission: hasNotificationPermission,
        show: async (notification) => void state.shownNotifications.push(notification),
        async schedule(notification, fireAt) {
          removeScheduledNotification(notification.id);
          state.scheduledNotifications.push({ ...notification, fireAt });
        },
        getScheduledIds: async () => state.scheduledNotifications.map(({ id }) => id),
        cancel: async (id) => removeScheduledNotification(id),
        onPress: notificationPresses.subscribe,
      },
      calendar: { addEvent: async (event) => void state.calendarEvents.push(event) },
      links: {
        dial: async (phone) => void state.dialedNumbers.push(phone),
        openUrl: async (url) => void state.openedUrls.push(url),
        openAppSettings: async () => void state.openedUrls.push('app-settings:'),
      },
      haptics: { notifySuccess: () => undefined, notifyError: () => undefined },
    },
  };
}
