import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, EmptyState, IconButton, QueryView, Screen } from '../../components';
import {
  type Animal,
  type AnimalGroup,
  AnimalRow,
  getAnimalTitle,
  useGroup,
  useMoveAnimals,
  usePagedAnimals,
} from '../farm';
import { useHealthMarks } from '../health';
import { AddMembersSheet } from './AddMembersSheet';
import { GroupMenu } from './GroupMenu';
import { GroupOverview } from './GroupOverview';

function MemberList({ group }: { group: AnimalGroup }) {
  const { t } = useTranslation('farm');
  const navigation = useNavigation();
  const { query, loadMore } = usePagedAnimals({ groupId: group.id });
  const moveAnimals = useMoveAnimals();
  const getHealthMarks = useHealthMarks();

  const renderMember = (animal: Animal) => (
    <AnimalRow
      animal={animal}
      onPress={() => navigation.navigate('AnimalDetail', { animalId: animal.id })}
      action={
        <IconButton
          icon="minus-circle-outline"
          label={t('groups.removeMember', { title: getAnimalTitle(animal) })}
          onPress={() => moveAnimals.mutate({ animalIds: [animal.id], groupId: null })}
        />
      }
    >
      {getHealthMarks(animal).children}
    </AnimalRow>
  );

  return (
    <QueryView query={query}>
      {(members) => (
        <CardList
          data={members}
          keyExtractor={({ id }) => id}
          renderItem={renderMember}
          onEndReached={loadMore}
          header={<GroupOverview group={group} />}
        />
      )}
    </QueryView>
  );
}

export function GroupDetailScreen({ route }: StaticScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation(['farm', 'common']);
  const { groupId } = route.params;
  const query = useGroup(groupId);
  const group = query.data ?? undefined;
  const [isAddingMembers, setIsAddingMembers] = useState(false);
  const addAction = {
    label: t('groups.addMembers'),
    icon: 'plus',
    onPress: () => setIsAddingMembers(true),
  } as const;
  const hasMembers = Boolean(group?.animalCount);

  return (
    <Screen
      isScrollable={false}
      title={group?.name ?? t('fields.groupName')}
      subtitle={group && t('common:counts.head', { count: group.headCount })}
      actions={group && <GroupMenu group={group} />}
      floatingAction={
        hasMembers
          ? { ...addAction, label: t('common:actions.add'), accessibilityLabel: addAction.label }
          : undefined
      }
    >
      <QueryView
        query={query}
        empty={
          <EmptyState
            picture="search"
            title={t('groups.missingTitle')}
            message={t('groups.missingMessage')}
          />
        }
      >
        {(loadedGroup) =>
          hasMembers ? (
            <MemberList group={loadedGroup} />
          ) : (
            <EmptyState
              picture="ewe"
              title={t('groups.noMembersTitle')}
              message={t('groups.noMembersMessage')}
              action={addAction}
            />
          )
        }
      </QueryView>
      <AddMembersSheet
        groupId={groupId}
        isOpen={isAddingMembers}
        onClose={() => setIsAddingMembers(false)}
      />
    </Screen>
  );
}
