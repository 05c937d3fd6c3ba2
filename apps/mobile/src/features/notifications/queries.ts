import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  countUnreadNotificationsOptions,
  markNotificationReadMutation,
} from '@yaylov/api-client/query';

import { refetchApiQueries } from '../../realtime';
import { getSubject } from './subjects';

export const INBOX_QUERY_TAG = 'notifications';

export function useUnreadNotificationCount(): number {
  return useQuery(countUnreadNotificationsOptions()).data?.count ?? 0;
}

interface NotificationLink {
  id: string;
  subjectType: string;
  subjectId: string;
}

/** Returns a function that opens a notification's subject and marks the notification as read. */
export function useOpenNotification(): (link: NotificationLink) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const markRead = useMutation({
    ...markNotificationReadMutation(),
    // Offline, the mark waits for the connection.
    networkMode: 'online',
    onSuccess: () => refetchApiQueries(queryClient, [INBOX_QUERY_TAG]),
  });
  return ({ id, subjectType, subjectId }) => {
    markRead.mutate({ path: { id } });
    getSubject(subjectType).open?.(navigation, subjectId);
  };
}
