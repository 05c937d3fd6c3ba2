import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  listNotificationsInfiniteOptions,
  markAllNotificationsReadMutation,
} from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../../api';
import { CardList, EmptyState, IconButton, QueryView, Screen, useToast } from '../../../components';
import { useFormat } from '../../../i18n';
import { ConnectionStrip, refetchApiQueries } from '../../../realtime';
import { NotificationRow } from '../components/NotificationRow';
import { PermissionNotice } from '../components/PermissionNotice';
import { INBOX_QUERY_TAG, useOpenNotification, useUnreadNotificationCount } from '../queries';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const format = useFormat();
  const toast = useToast();
  const queryClient = useQueryClient();
  const { query, listProps } = usePagedQuery(listNotificationsInfiniteOptions());
  const unreadCount = useUnreadNotificationCount();
  const openNotification = useOpenNotification();
  const markAllRead = useMutation({
    ...markAllNotificationsReadMutation(),
    onSuccess: () => refetchApiQueries(queryClient, [INBOX_QUERY_TAG]),
    onError: toast.showError,
  });

  const actions = (
    <>
      {unreadCount > 0 && (
        <IconButton
          icon="check-all"
          label={t('markAllRead')}
          onPress={() => markAllRead.mutate({})}
        />
      )}
      <IconButton
        icon="forum-outline"
        label={t('openConversations')}
        onPress={() => navigation.navigate('ConversationList')}
      />
    </>
  );

  return (
    <Screen
      title={t('title')}
      actions={actions}
      strip={query.data && <ConnectionStrip />}
      isScrollable={false}
    >
      <PermissionNotice />
      <QueryView
        query={query}
        empty={<EmptyState picture="bell" title={t('empty.title')} message={t('empty.message')} />}
      >
        {(notifications) => (
          <CardList
            {...listProps}
            data={notifications}
            keyExtractor={({ id }) => id}
            getSectionTitle={({ createdAt }) => format.relativeDate(createdAt)}
            renderItem={(notification) => (
              <NotificationRow
                notification={notification}
                onPress={() => openNotification(notification)}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
