import * as Notifications from 'expo-notifications';

import type { LocalNotification, LocalNotifications } from '../types';

const CHANNEL_ID = 'default';

/** Android 13 shows no permission prompt until a channel exists. Does nothing on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Yaylov',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function submitNotification(
  { id, ...content }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

export function createLocalNotifications(): LocalNotifications {
  // Without a handler, a notification that fires in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

    async requestPermission() {
      await createChannel();
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    show: (notification) => submitNotification(notification, { channelId: CHANNEL_ID }),

    schedule: (notification, fireAt) =>
      submitNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: CHANNEL_ID,
      }),

    async getScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    onPress(listener) {
      const handleResponse = (response: Notifications.NotificationResponse): void => {
        // Deferred, so that every listener added in this tick sees the launch response.
        queueMicrotask(() => Notifications.clearLastNotificationResponse());
        listener(response.notification.request.content.data as Record<string, string>);
      };
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
