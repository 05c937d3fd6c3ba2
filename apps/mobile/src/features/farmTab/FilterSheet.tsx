import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipRow, FieldFrame, type Option, Sheet } from '../../components';
import { type AnimalFilter, SPECIES, STATUSES, useGroups } from '../farm';

interface FilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  filter: AnimalFilter;
  onChange: (filter: AnimalFilter) => void;
}

export function countActiveFilters({ species, groupId, status = 'active' }: AnimalFilter): number {
  return [species !== undefined, groupId !== undefined, status !== 'active'].filter(Boolean).length;
}

function FilterChips<Value>(props: {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}) {
  return (
    <FieldFrame label={props.label}>
      <ChipRow isWrapping {...props} />
    </FieldFrame>
  );
}

export function FilterSheet({ isOpen, onClose, filter, onChange }: FilterSheetProps): ReactElement {
  const { t } = useTranslation(['common', 'farm']);
  const { data: groups = [] } = useGroups();
  const allOption = { value: undefined, label: t('all') };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('actions.filters')}>
      <FilterChips<AnimalFilter['status']>
        label={t('farm:fields.status')}
        options={[
          ...STATUSES.map((value) => ({ value, label: t(`farm:status.${value}`) })),
          { value: 'all', label: t('all') },
        ]}
        value={filter.status ?? 'active'}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <FilterChips<AnimalFilter['species']>
        label={t('farm:fields.species')}
        options={[
          allOption,
          ...SPECIES.map((value) => ({ value, label: t(`speciesPlural.${value}`) })),
        ]}
        value={filter.species}
        onChange={(species) => onChange({ ...filter, species })}
      />
      {groups.length > 0 && (
        <FilterChips<AnimalFilter['groupId']>
          label={t('farm:fields.groupName')}
          options={[
            allOption,
            ...groups.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t('farm:groups.none') },
          ]}
          value={filter.groupId}
          onChange={(groupId) => onChange({ ...filter, groupId })}
        />
      )}
      <Button label={t('actions.done')} onPress={onClose} />
      {countActiveFilters(filter) > 0 && (
        <Button
          isCompact
          variant="text"
          label={t('actions.reset')}
          onPress={() => onChange({ search: filter.search })}
        />
      )}
    </Sheet>
  );
}
