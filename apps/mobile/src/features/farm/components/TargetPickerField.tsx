import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, PickerInput, Sheet } from '../../../components';
import { getAnimalTitle, joinDetails } from '../animalText';
import { useAnimal, useGroup, useGroups } from '../hooks';
import type { AnimalFilter, AnimalTarget } from '../types';
import { AnimalOptions } from './AnimalOptions';
import { GroupRow } from './GroupRow';
import type { PickerFieldProps } from './PickerFieldProps';
import { SheetList } from './SheetList';

interface TargetOptionsProps {
  value: AnimalTarget | null;
  filter?: AnimalFilter;
  onSelect: (target: AnimalTarget) => void;
}

function TargetOptions({ value, filter, onSelect }: TargetOptionsProps) {
  const { t } = useTranslation('farm');
  const { data: groups = [] } = useGroups();
  const [targetType, setTargetType] = useState(value?.targetType ?? 'animal');
  const typeOptions = [
    { value: 'animal', label: t('picker.animals') },
    { value: 'group', label: t('groups.title') },
  ] as const;

  return (
    <>
      {groups.length > 0 && (
        <ChipRow isWrapping options={typeOptions} value={targetType} onChange={setTargetType} />
      )}
      {targetType === 'group' && groups.length > 0 ? (
        <SheetList
          items={groups}
          renderRow={(group) => (
            <GroupRow
              group={group}
              role="radio"
              isSelected={group.id === value?.targetId}
              onPress={() => onSelect({ targetType: 'group', targetId: group.id })}
            />
          )}
        />
      ) : (
        <AnimalOptions
          role="radio"
          filter={filter}
          isSelected={({ id }) => id === value?.targetId}
          onPress={({ id }) => onSelect({ targetType: 'animal', targetId: id })}
        />
      )}
    </>
  );
}

/** Holds one animal or one group. `filter` narrows the animals that are offered. */
export function TargetPickerField({
  value,
  onChange,
  filter,
  ...inputProps
}: PickerFieldProps<AnimalTarget> & { filter?: AnimalFilter }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: animal } = useAnimal(value?.targetType === 'animal' ? value.targetId : null);
  const { data: group } = useGroup(value?.targetType === 'group' ? value.targetId : null);
  const groupText =
    group && joinDetails([group.name, t('counts.head', { count: group.headCount })]);

  return (
    <>
      <PickerInput
        {...inputProps}
        text={animal ? getAnimalTitle(animal) : groupText}
        onPress={() => setIsOpen(true)}
        onClear={inputProps.isOptional ? () => onChange(null) : undefined}
      />
      <Sheet isTall isOpen={isOpen} onClose={() => setIsOpen(false)} title={inputProps.label}>
        <TargetOptions
          value={value}
          filter={filter}
          onSelect={(target) => {
            setIsOpen(false);
            onChange(target);
          }}
        />
      </Sheet>
    </>
  );
}
