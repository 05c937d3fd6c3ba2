import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnimalPickerField, useHeadCount } from '../../farm';

interface SharedAnimalFieldProps {
  value: string | null;
  onChange: (animalId: string | null) => void;
}

/** False for a farm without animals, where a picker would be empty. */
export function useCanShareAnimal(): boolean {
  return Boolean(useHeadCount().data);
}

/** Chooses the animal to attach, and says what attaching it discloses. */
export function SharedAnimalField(props: SharedAnimalFieldProps): ReactNode {
  const { t } = useTranslation('vets');
  if (!useCanShareAnimal() && props.value === null) return null;
  return (
    <AnimalPickerField isOptional label={t('sharing.field')} hint={t('sharing.hint')} {...props} />
  );
}
