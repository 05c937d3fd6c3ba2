import { useNavigation } from '@react-navigation/native';
import { listConversationsInfiniteOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../../api';
import { CardList, EmptyState, QueryView, Screen } from '../../../components';
import { ConnectionStrip } from '../../../realtime';
import { ConversationRow } from '../components/ConversationRow';

export function ConversationListScreen(): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { query, listProps } = usePagedQuery(listConversationsInfiniteOptions());
  const askVet = {
    label: t('empty.action'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Vets' }, { pop: true }),
  };
  return (
    <Screen title={t('title')} strip={query.data && <ConnectionStrip />} isScrollable={false}>
      <QueryView
        query={query}
        empty={
          <EmptyState
            picture="chat"
            title={t('empty.title')}
            message={t('empty.message')}
            action={askVet}
          />
        }
      >
        {(conversations) => (
          <CardList
            {...listProps}
            data={conversations}
            keyExtractor={({ id }) => id}
            renderItem={(conversation) => <ConversationRow conversation={conversation} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
