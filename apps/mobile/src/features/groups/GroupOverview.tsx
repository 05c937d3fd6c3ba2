import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionGrid, ActionTile, SectionLabel, useToast } from '../../components';
import { useStore } from '../../sync';
import { type AnimalGroup, listAnimalIds } from '../farm';
import { GroupFeedingTile } from '../feeding';
import { GroupVaccinationTile } from '../health';
import { YieldTiles } from '../yields';

/** What a group shows above its members: the actions that apply to all of them. */
export function GroupOverview({ group }: { group: AnimalGroup }): ReactElement {
  const { t } = useTranslation(['farm', 'bulkActions']);
  const navigation = useNavigation();
  const store = useStore();
  const toast = useToast();

  const filter = { groupId: group.id };

  async function selectMembers() {
    const selectedIds = await listAnimalIds(store.db, filter);
    navigation.navigate('AnimalSelection', { filter, selectedIds });
  }

  return (
    <>
      <ActionGrid>
        <ActionTile
          icon="pill"
          tone="success"
          label={t('bulkActions:actions.treat')}
          onPress={() => navigation.navigate('BulkTreatment', filter)}
        />
        <GroupVaccinationTile group={group} />
        <GroupFeedingTile group={group} />
        <YieldTiles targetType="group" targetId={group.id} />
      </ActionGrid>
      <SectionLabel
        title={t('groups.members')}
        action={{
          label: t('bulkActions:selection.open'),
          onPress: () => void selectMembers().catch(toast.showError),
        }}
      />
    </>
  );
}
