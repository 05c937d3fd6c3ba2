import { useTranslation } from 'react-i18next';

import { getSpeciesPicture, type Option } from '../../components';
import { SPECIES, type Species } from './types';

export function useSpeciesOptions(): Option<Species>[] {
  const { t } = useTranslation();
  return SPECIES.map((species) => ({
    value: species,
    label: t(`species.${species}`),
    picture: getSpeciesPicture(species),
  }));
}
