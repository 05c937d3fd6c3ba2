import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Option, SelectSheet } from '../../../components';
import { useGroups } from '../hooks';
import { GroupNameSheet } from './GroupNameSheet';
import { getGroupPicture } from './GroupRow';

const NEW_GROUP_VALUE = 'new';
const NO_GROUP_VALUE = 'none';

interface GroupPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** The id of the group to mark as chosen. */
  value?: string | null;
  /** Adds an option that selects null. */
  hasNoGroupOption?: boolean;
  onSelect: (groupId: string | null) => void;
}

/** Selects a group or creates one. On a farm without groups it asks for a name at once. */
export function GroupPickerSheet({
  isOpen,
  onClose,
  title,
  value,
  hasNoGroupOption,
  onSelect,
}: GroupPickerSheetProps): ReactElement {
  const { t } = useTranslation(['farm', 'common']);
  const { data: groups = [] } = useGroups();
  const [isCreating, setIsCreating] = useState(false);
  const hasGroups = groups.length > 0;

  const options: Option<string>[] = groups.map((group) => ({
    value: group.id,
    label: group.name,
    description: t('common:counts.head', { count: group.headCount }),
    picture: getGroupPicture(group),
  }));
  options.push({ value: NEW_GROUP_VALUE, label: t('groups.new'), icon: 'plus' });
  if (hasNoGroupOption) {
    options.push({ value: NO_GROUP_VALUE, label: t('groups.none'), icon: 'minus-circle-outline' });
  }

  function selectOption(optionValue: string) {
    if (optionValue === NEW_GROUP_VALUE) setIsCreating(true);
    else onSelect(optionValue === NO_GROUP_VALUE ? null : optionValue);
  }

  function closeNameSheet() {
    setIsCreating(false);
    onClose();
  }

  return (
    <>
      <SelectSheet
        isOpen={isOpen && hasGroups}
        onClose={onClose}
        title={title}
        options={options}
        value={value}
        onSelect={selectOption}
      />
      <GroupNameSheet
        isOpen={isCreating || (isOpen && !hasGroups)}
        onClose={closeNameSheet}
        onSaved={onSelect}
      />
    </>
  );
}
