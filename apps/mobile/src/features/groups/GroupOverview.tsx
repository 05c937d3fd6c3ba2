import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '../../components';
import type { AnimalGroup } from '../farm';

/** What a group shows above its members: the actions that apply to all of them. */
export function GroupOverview({ group }: { group: AnimalGroup }): ReactElement | null {
  const { t } = useTranslation('farm');
  if (group.animalCount === 0) return null;
  return (
    <>
      <SectionLabel title={t('groups.members')} />
    </>
  );
}
