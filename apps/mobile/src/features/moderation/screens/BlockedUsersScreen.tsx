import { listBlockedUsersInfiniteOptions } from '@yaylov/api-client/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePagedQuery } from '../../../api';
import {
  Avatar,
  Button,
  CardList,
  EmptyState,
  ListRow,
  QueryView,
  Row,
  Screen,
} from '../../../components';
import { spacing } from '../../../theme';
import { useBlocking } from '../useBlocking';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  const { query, listProps } = usePagedQuery(listBlockedUsersInfiniteOptions());
  const { unblock, isPending } = useBlocking();
  const emptyState = (
    <EmptyState
      picture="lock"
      title={t('blockedUsers.emptyTitle')}
      message={t('blockedUsers.emptyMessage')}
    />
  );

  return (
    <Screen title={t('blockedUsers.title')} isScrollable={false}>
      <QueryView query={query} empty={emptyState}>
        {(users) => (
          <CardList
            {...listProps}
            data={users}
            keyExtractor={({ id }) => id}
            renderItem={(user) => (
              <ListRow leading={<Avatar name={user.name} tone="neutral" />} title={user.name}>
                <Row style={styles.action}>
                  <Button
                    isCompact
                    variant="secondary"
                    label={t('unblock.action')}
                    accessibilityLabel={`${t('unblock.action')}: ${user.name}`}
                    isDisabled={isPending}
                    onPress={() => unblock(user)}
                  />
                </Row>
              </ListRow>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { paddingTop: spacing.sm } });
