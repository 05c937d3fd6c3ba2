import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerInput, SelectSheet } from '../../../components';
import { useGroups } from '../hooks';
import { NEW_GROUP_VALUE, useGroupOptions } from '../useGroupOptions';
import { GroupNameSheet } from './GroupNameSheet';
import type { PickerFieldProps } from './PickerFieldProps';

/** Holds a group's id, and can create the group on the spot. */
export function GroupPickerField({
  value,
  onChange,
  ...inputProps
}: PickerFieldProps<string>): ReactElement {
  const { t } = useTranslation('farm');
  const { data: groups = [] } = useGroups();
  const [openSheet, setOpenSheet] = useState<'groups' | 'newGroup' | null>(null);
  const options = useGroupOptions();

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
