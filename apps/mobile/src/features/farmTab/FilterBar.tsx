import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, SearchField } from '../../components';
import { useFormat } from '../../i18n';
import { type AnimalFilter, SPECIES, useGroup, useSpeciesCounts } from '../farm';
import { countActiveFilters, FilterSheet } from './FilterSheet';

interface FilterBarProps {
  filter: AnimalFilter;
  onChange: (filter: AnimalFilter) => void;
}

/** Shows a removable chip for each filter that is set in the sheet, then one chip per species on the farm. */
function FilterChipRow({ filter, onChange }: FilterBarProps) {
  const { t } = useTranslation(['common', 'farm']);
  const format = useFormat();
  const { groupId, status = 'active' } = filter;
  const { data: group } = useGroup(groupId);
  const { data: speciesCounts = [] } = useSpeciesCounts({ groupId, status });
  const headCounts = new Map(speciesCounts.map(({ species, headCount }) => [species, headCount]));
  const shownSpecies = SPECIES.filter(
    (species) => headCounts.has(species) || species === filter.species,
  );

  return (
    <ChipGroup label={t('actions.filters')}>
      {status !== 'active' && (
        <Chip
          isSelected
          icon="close"
          label={t(`farm:status.${status}`)}
          onPress={() => onChange({ ...filter, status: undefined })}
        />
      )}
      {groupId !== undefined && (
        <Chip
          isSelected
          icon="close"
          label={
            groupId === null ? t('farm:groups.none') : (group?.name ?? t('farm:fields.groupName'))
          }
          onPress={() => onChange({ ...filter, groupId: undefined })}
        />
      )}
      <Chip
        role="radio"
        label={t('all')}
        isSelected={!filter.species}
        onPress={() => onChange({ ...filter, species: undefined })}
      />
      {shownSpecies.map((species) => (
        <Chip
          key={species}
          role="radio"
          label={`${t(`speciesPlural.${species}`)} ${format.number(headCounts.get(species) ?? 0)}`}
          isSelected={species === filter.species}
          onPress={() => onChange({ ...filter, species })}
        />
      ))}
    </ChipGroup>
  );
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation('farm');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SearchField
        value={filter.search ?? ''}
        onChangeText={(search) => onChange({ ...filter, search })}
        placeholder={t('searchPlaceholder')}
        onFilterPress={() => setIsSheetOpen(true)}
        activeFilterCount={countActiveFilters(filter)}
      />
      <FilterChipRow filter={filter} onChange={onChange} />
      <FilterSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        filter={filter}
        onChange={onChange}
      />
    </>
  );
}
