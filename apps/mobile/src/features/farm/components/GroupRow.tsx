import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '../../../components';
import type { AnimalGroup } from '../types';

export const GROUP_ICON = 'folder-outline';

export function GroupRow({
  group,
  ...rowProps
}: Partial<ListRowProps> & { group: AnimalGroup }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={GROUP_ICON}
      title={group.name}
      subtitle={t('counts.head', { count: group.headCount })}
      {...rowProps}
    />
  );
}
