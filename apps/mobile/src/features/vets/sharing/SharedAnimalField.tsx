import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnimalPickerField } from '../../farm';

interface SharedAnimalFieldProps {
  value: string | null;
  onChange: (animalId: string | null) => void;
}

/** Chooses the animal to attach, and says what attaching it discloses. */
export function SharedAnimalField(props: SharedAnimalFieldProps): ReactNode {
  const { t } = useTranslation('vets');
  return (
    <AnimalPickerField isOptional label={t('sharing.field')} hint={t('sharing.hint')} {...props} />
  );
}
