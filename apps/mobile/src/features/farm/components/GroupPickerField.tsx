import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Option, PickerInput, SelectSheet } from '../../../components';
import { useGroups } from '../hooks';
import { GroupNameSheet } from './GroupNameSheet';
import { GROUP_ICON } from './GroupRow';
import type { PickerFieldProps } from './PickerFieldProps';

const NEW_GROUP_VALUE = 'new';

/** Holds a group's id, and can create the group on the spot. */
export function GroupPickerField({
  value,
  onChange,
  ...inputProps
}: PickerFieldProps<string>): ReactElement {
  const { t } = useTranslation(['farm', 'common']);
  const { data: groups = [] } = useGroups();
  const [openSheet, setOpenSheet] = useState<'groups' | 'newGroup' | null>(null);
  const options: Option<string>[] = [
    ...groups.map(({ id, name, headCount }): Option<string> => ({
      value: id,
      label: name,
      description: t('common:counts.head', { count: headCount }),
      icon: GROUP_ICON,
    })),
    { value: NEW_GROUP_VALUE, label: t('groups.new'), icon: 'plus' },
  ];

  return (
    <>
      <PickerInput
        {...inputProps}
        text={groups.find(({ id }) => id === value)?.name}
        placeholder={inputProps.isOptional ? t('groups.none') : undefined}
        onPress={() => setOpenSheet(groups.length > 0 ? 'groups' : 'newGroup')}
        onClear={inputProps.isOptional ? () => onChange(null) : undefined}
      />
      <SelectSheet
        isOpen={openSheet === 'groups'}
        onClose={() => setOpenSheet(null)}
        title={inputProps.label}
        options={options}
        value={value}
        onSelect={(groupId) =>
          groupId === NEW_GROUP_VALUE ? setOpenSheet('newGroup') : onChange(groupId)
        }
      />
      <GroupNameSheet
        isOpen={openSheet === 'newGroup'}
        onClose={() => setOpenSheet(null)}
        onSaved={onChange}
      />
    </>
  );
}
