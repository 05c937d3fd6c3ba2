import type { LotResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stat, StatRow } from '../../../components';
import { useAnimalText } from '../../farm';

export function LotStats({ lot: { animal, bidCount } }: { lot: LotResponse }): ReactNode {
  const { t } = useTranslation('auction');
  const { getAge, getWeight } = useAnimalText();
  return (
    <StatRow>
      <Stat value={getAge(animal) ?? undefined} label={t('lot.age')} />
      <Stat
        value={getWeight(animal) ?? undefined}
        label={t(animal.isFlock ? 'lot.headWeight' : 'lot.weight')}
      />
      <Stat value={bidCount} label={t('bids.label')} />
    </StatRow>
  );
}
