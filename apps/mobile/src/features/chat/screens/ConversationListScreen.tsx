import { useInfiniteQuery } from '@tanstack/react-query';
import { listConversationsInfiniteOptions } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPagedListProps, pagingOptions } from '../../../api';
import { CardList, EmptyState, QueryView, Screen } from '../../../components';
import { ConnectionStrip } from '../../../realtime';
import { ConversationRow } from '../components/ConversationRow';

export function ConversationListScreen(): ReactNode {
  const { t } = useTranslation('chat');
  const query = useInfiniteQuery({ ...listConversationsInfiniteOptions(), ...pagingOptions });
  return (
    <Screen title={t('title')} strip={query.data && <ConnectionStrip />} isScrollable={false}>
      <QueryView
        query={query}
        empty={<EmptyState picture="chat" title={t('empty.title')} message={t('empty.message')} />}
      >
        {(conversations) => (
          <CardList
            {...getPagedListProps(query)}
            data={conversations}
            keyExtractor={({ id }) => id}
            renderItem={(conversation) => <ConversationRow conversation={conversation} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
