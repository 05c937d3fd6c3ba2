import type { Region, Species } from '@yaylov/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, SelectSheet } from '../../../components';
import { REGION_CODES } from '../../../i18n';
import { SPECIES } from '../../farm';

const ALL_REGIONS = 'all';

export interface LotFilterValues {
  species?: Species;
  region?: Region;
}

interface LotFiltersProps {
  filters: LotFilterValues;
  onChange: (filters: LotFilterValues) => void;
}

export function LotFilters({ filters, onChange }: LotFiltersProps): ReactNode {
  const { t } = useTranslation(['auction', 'common']);
  const [isRegionSheetOpen, setIsRegionSheetOpen] = useState(false);
  const { region } = filters;
  return (
    <>
      <ChipGroup label={t('common:actions.filters')}>
        <Chip
          role="button"
          icon="map-marker-outline"
          label={region ? t(`common:regionsShort.${region}`) : t('list.region')}
          isSelected={region !== undefined}
          onPress={() => setIsRegionSheetOpen(true)}
        />
        {SPECIES.map((species) => (
          <Chip
            key={species}
            label={t(`common:speciesPlural.${species}`)}
            isSelected={species === filters.species}
            onPress={() =>
              onChange({ region, species: species === filters.species ? undefined : species })
            }
          />
        ))}
      </ChipGroup>
      <SelectSheet<Region | typeof ALL_REGIONS>
        isOpen={isRegionSheetOpen}
        onClose={() => setIsRegionSheetOpen(false)}
        title={t('list.region')}
        options={[
          { value: ALL_REGIONS, label: t('list.allRegions') },
          ...REGION_CODES.map((value) => ({ value, label: t(`common:regions.${value}`) })),
        ]}
        value={region ?? ALL_REGIONS}
        onSelect={(value) =>
          onChange({ ...filters, region: value === ALL_REGIONS ? undefined : value })
        }
      />
    </>
  );
}
