import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipRow, FieldFrame, Sheet } from '../../../components';
import { REGION_CODES } from '../../../i18n';
import { useProfile } from '../../../session';
import { type ProductFilters, SORTS } from './filters';

interface FilterSheetProps {
  isOpen: boolean;
  filters: ProductFilters;
  onChange: (filters: ProductFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ isOpen, filters, onChange, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation(['market', 'common']);
  const ownRegion = useProfile().region;
  const regions = [
    ...REGION_CODES.filter((code) => code === ownRegion),
    ...REGION_CODES.filter((code) => code !== ownRegion),
  ];
  const regionOptions = [
    { value: null, label: t('filters.allRegions') },
    ...regions.map((value) => ({ value, label: t(`common:regionsShort.${value}`) })),
  ];

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('common:actions.filters')}>
      <FieldFrame label={t('filters.sort')}>
        <ChipRow
          isWrapping
          label={t('filters.sort')}
          options={SORTS.map((value) => ({ value, label: t(`sorts.${value}`) }))}
          value={filters.sort}
          onChange={(sort) => onChange({ ...filters, sort })}
        />
      </FieldFrame>
      <FieldFrame label={t('fields.region')}>
        <ChipRow
          isWrapping
          label={t('fields.region')}
          options={regionOptions}
          value={filters.region ?? null}
          onChange={(region) => onChange({ ...filters, region: region ?? undefined })}
        />
      </FieldFrame>
      <Button label={t('filters.show')} onPress={onClose} />
    </Sheet>
  );
}
