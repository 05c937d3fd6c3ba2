import { useTranslation } from 'react-i18next';

import type { Option } from '../../components';
import { GROUP_ICON } from './components/GroupRow';
import { useGroups } from './hooks';

export const NEW_GROUP_VALUE = 'new';

/** Returns an option for each group, whose value is its id, and then one for a new group. */
export function useGroupOptions(): Option<string>[] {
  const { t } = useTranslation(['farm', 'common']);
  const { data: groups = [] } = useGroups();
  return [
    ...groups.map(({ id, name, headCount }): Option<string> => ({
      value: id,
      label: name,
      description: t('common:counts.head', { count: headCount }),
      icon: GROUP_ICON,
    })),
    { value: NEW_GROUP_VALUE, label: t('groups.new'), icon: 'plus' },
  ];
}
