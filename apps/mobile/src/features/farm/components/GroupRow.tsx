import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getSpeciesPicture,
  ListRow,
  type ListRowProps,
  type PictureName,
} from '../../../components';
import type { AnimalGroup } from '../types';

export const GROUP_ICON = 'folder-outline';

export function getGroupPicture({ species }: AnimalGroup): PictureName {
  return getSpeciesPicture(species ?? 'other');
}

export function GroupRow({
  group,
  ...rowProps
}: Partial<ListRowProps> & { group: AnimalGroup }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      picture={getGroupPicture(group)}
      title={group.name}
      subtitle={t('counts.head', { count: group.headCount })}
      {...rowProps}
    />
  );
}
