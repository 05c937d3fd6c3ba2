import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionGrid, SectionLabel } from '../../components';
import type { AnimalGroup } from '../farm';
import { GroupFeedingTile } from '../feeding';
import { GroupVaccinationTile } from '../health';
import { YieldTiles } from '../yields';

/** What a group shows above its members: the actions that apply to all of them. */
export function GroupOverview({ group }: { group: AnimalGroup }): ReactElement | null {
  const { t } = useTranslation('farm');
  if (group.animalCount === 0) return null;
  return (
    <>
      <ActionGrid>
        <GroupVaccinationTile group={group} />
        <GroupFeedingTile group={group} />
        <YieldTiles targetType="group" targetId={group.id} />
      </ActionGrid>
      <SectionLabel title={t('groups.members')} />
    </>
  );
}
