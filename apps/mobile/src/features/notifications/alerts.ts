import AsyncStorage from '@react-native-async-storage/async-storage';
import { listNotifications, type NotificationResponse } from '@yaylov/api-client';
import { Mutex } from 'async-mutex';

import { createFormatter, getLocale, restoreLocale } from '../../i18n';
import type { Services } from '../../services';
import { getBackgroundSession } from '../../session';
import { getNotificationText } from './notificationText';

const STORAGE_KEY = 'alertedNotificationIds';
const MAX_STORED_ID_COUNT = 200;
const MAX_ALERTS_PER_POLL = 5;

const storageMutex = new Mutex();

/** Records `notifications` as alerted, and returns those that were not recorded before. */
function claimNotifications(
  notifications: NotificationResponse[],
): Promise<NotificationResponse[]> {
  return storageMutex.runExclusive(async () => {
    const alertedIds = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]') as string[];
    const newNotifications = notifications.filter(({ id }) => !alertedIds.includes(id));
    const ids = [...newNotifications.map(({ id }) => id), ...alertedIds];
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(ids.slice(0, MAX_STORED_ID_COUNT)));
    return newNotifications;
  });
}

/** Raises a system notification for each of `notifications` (newest first) that needs one, once. */
export async function raiseAlerts(
  { clock, localNotifications }: Pick<Services, 'clock' | 'localNotifications'>,
  notifications: NotificationResponse[],
): Promise<void> {
  const format = createFormatter(getLocale(), () => new Date(clock.getTime()));
  const newNotifications = await claimNotifications(
    notifications.filter(({ isRead, isMuted }) => !isRead && !isMuted),
  );
  for (const notification of newNotifications.slice(0, MAX_ALERTS_PER_POLL).reverse()) {
    const { id, subjectType, subjectId } = notification;
    await localNotifications.show({
      // The latest news about a subject replaces the earlier.
      id: `subject-${subjectId}`,
      ...getNotificationText(notification, format),
      data: { notificationId: id, subjectType, subjectId },
    });
  }
}

/** The background task. It may run while no screen is mounted. */
export async function pollInbox(services: Services): Promise<void> {
  const session = await getBackgroundSession(services);
  if (!session) {
    return;
  }
  const { data: page } = await listNotifications(session.connection);
  await restoreLocale();
  await raiseAlerts(services, page.items);
}
