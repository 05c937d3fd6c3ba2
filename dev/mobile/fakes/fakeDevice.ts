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
  const networkListeners = new Set<(isOnline: boolean) => void>();
  const pressListeners = new Set<(data: Record<string, string>) => void>();

  const hasNotificationPermission = async (): Promise<boolean> =>
    !state.deniedPermissions.includes('notifications');
  const removeScheduledNotification = (id: string): void => {
    state.scheduledNotifications = state.scheduledNotifications.filter((item) => item.id !== id);
  };

  return {
    state,
    setOnline(isOnline) {
      state.isOnline = isOnline;
      networkListeners.forEach((listener) => listener(isOnline));
    },
    pressNotification: (data) => pressListeners.forEach((listener) => listener(data)),
    services: {
      network: {
        subscribe(listener) {
          networkListeners.add(listener);
          listener(state.isOnline);
          return () => networkListeners.delete(listener);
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
        onPress(listener) {
          pressListeners.add(listener);
          return () => pressListeners.delete(listener);
        },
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
