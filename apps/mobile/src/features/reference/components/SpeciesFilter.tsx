import type { Species } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../../components';

const SPECIES: Species[] = ['cattle', 'sheep', 'goat', 'horse', 'poultry'];

export type SpeciesFilterValue = Species | 'all';

interface SpeciesFilterProps {
  value: SpeciesFilterValue;
  onChange: (value: SpeciesFilterValue) => void;
}

export function SpeciesFilter({ value, onChange }: SpeciesFilterProps): ReactNode {
  const { t } = useTranslation();
  const options = [
    { value: 'all' as const, label: t('all') },
    ...SPECIES.map((species) => ({ value: species, label: t(`species.${species}`) })),
  ];
  return <ChipRow options={options} value={value} onChange={onChange} />;
}
