import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerInput, Sheet } from '../../../components';
import { getAnimalTitle } from '../animalText';
import { useAnimal } from '../hooks';
import type { Animal, AnimalFilter } from '../types';
import { AnimalOptions } from './AnimalOptions';
import type { PickerFieldProps } from './PickerFieldProps';

interface AnimalPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  filter?: AnimalFilter;
  /** The id of the animal to mark as chosen. */
  value?: string | null;
  onSelect: (animal: Animal) => void;
}

export function AnimalPickerSheet({
  isOpen,
  onClose,
  title,
  filter,
  value,
  onSelect,
}: AnimalPickerSheetProps): ReactElement {
  const { t } = useTranslation('farm');
  return (
    <Sheet isTall isOpen={isOpen} onClose={onClose} title={title ?? t('picker.chooseAnimal')}>
      <AnimalOptions
        role="radio"
        filter={filter}
        isSelected={({ id }) => id === value}
        onPress={(animal) => {
          onClose();
          onSelect(animal);
        }}
      />
    </Sheet>
  );
}

/** Holds an animal's id. */
export function AnimalPickerField({
  value,
  onChange,
  filter,
  ...inputProps
}: PickerFieldProps<string> & { filter?: AnimalFilter }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { data: animal } = useAnimal(value);
  return (
    <>
      <PickerInput
        {...inputProps}
        text={animal && getAnimalTitle(animal)}
        onPress={() => setIsOpen(true)}
        onClear={inputProps.isOptional ? () => onChange(null) : undefined}
      />
      <AnimalPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={inputProps.label}
        filter={filter}
        value={value}
        onSelect={({ id }) => onChange(id)}
      />
    </>
  );
}
