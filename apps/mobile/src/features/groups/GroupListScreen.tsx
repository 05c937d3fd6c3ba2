import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, EmptyState, QueryView, Screen } from '../../components';
import { GroupNameSheet, GroupRow, useGroups } from '../farm';

export function GroupListScreen(): ReactElement {
  const { t } = useTranslation('farm');
  const navigation = useNavigation();
  const query = useGroups();
  const [isCreating, setIsCreating] = useState(false);
  const hasGroups = Boolean(query.data?.length);
  const createAction = {
    label: t('groups.new'),
    icon: 'plus',
    onPress: () => setIsCreating(true),
  } as const;
  const openGroup = (groupId: string) => navigation.navigate('GroupDetail', { groupId });

  return (
    <Screen
      title={t('groups.title')}
      isScrollable={!hasGroups}
      floatingAction={hasGroups ? createAction : undefined}
    >
      <QueryView
        query={query}
        empty={
          <EmptyState
            picture="ewe"
            title={t('groups.emptyTitle')}
            message={t('groups.emptyMessage')}
            action={createAction}
          />
        }
      >
        {(groups) => (
          <CardList
            data={groups}
            keyExtractor={({ id }) => id}
            renderItem={(group) => <GroupRow group={group} onPress={() => openGroup(group.id)} />}
          />
        )}
      </QueryView>
      <GroupNameSheet
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        onSaved={openGroup}
      />
    </Screen>
  );
}
