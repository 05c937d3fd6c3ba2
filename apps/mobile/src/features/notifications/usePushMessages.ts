import AsyncStorage from '@react-native-async-storage/async-storage';
import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { refetchApiQueries, useSocket } from '../../realtime';
import { type LocalNotifications, type PushMessage, useServices } from '../../services';
import { raiseAlerts } from './alerts';
import { INBOX_QUERY_TAG, useOpenNotification } from './queries';
import { getSubject } from './subjects';

const PERMISSION_REQUESTED_KEY = 'wasNotificationPermissionRequested';

const visibleSubjectIds = new Set<string>();

/** While the calling screen is in front, news about `subjectId` raises no system notification. */
export function useSuppressAlerts(subjectId: string): void {
  useFocusEffect(
    useCallback(() => {
      visibleSubjectIds.add(subjectId);
      return () => void visibleSubjectIds.delete(subjectId);
    }, [subjectId]),
  );
}

async function requestPermissionOnce(localNotifications: LocalNotifications): Promise<void> {
  if ((await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) === null) {
    await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    await localNotifications.requestPermission();
  }
}

/** Receives notifications while signed in, and opens the subject of a pressed one. */
export function usePushMessages(): void {
  const services = useServices();
  const { push, localNotifications, crashReporter } = services;
  const socket = useSocket();
  const queryClient = useQueryClient();
  const openNotification = useOpenNotification();

  const handleMessage = useEffectEvent((message: PushMessage) => {
    const { queryTags } = getSubject(message.subjectType);
    void refetchApiQueries(queryClient, [INBOX_QUERY_TAG, ...queryTags]);
    if (!visibleSubjectIds.has(message.subjectId)) {
      raiseAlerts(services, [message]).catch((error: unknown) => crashReporter.recordError(error));
    }
  });

  const handlePress = useEffectEvent((data: Record<string, string>) => {
    const { notificationId, subjectType, subjectId } = data;
    if (notificationId && subjectType && subjectId) {
      openNotification({ id: notificationId, subjectType, subjectId });
    }
  });

  useEffect(() => push.onMessage((message) => handleMessage(message)), [push]);
  useEffect(() => localNotifications.onPress((data) => handlePress(data)), [localNotifications]);
  useEffect(
    () =>
      push.register((listener) =>
        socket.onEvent('notification.new', ({ notification }) => listener(notification)),
      ),
    [push, socket],
  );
  useEffect(() => {
    requestPermissionOnce(localNotifications).catch((error: unknown) =>
      crashReporter.recordError(error),
    );
  }, [localNotifications, crashReporter]);
}
