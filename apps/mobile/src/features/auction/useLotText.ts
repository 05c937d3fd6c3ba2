import type { AnimalProfile, DealCounts, Region } from '@yaylov/api-client';
import { useTranslation } from 'react-i18next';

import { joinDetails, useAnimalText } from '../farm';

interface LotText {
  /** `Qoʻchqor · Hisori` */
  getTitle: (animal: AnimalProfile) => string;
  /** `2 yosh · 96 kg · Samarqand` */
  getDetails: (animal: AnimalProfile, region: Region | null) => string;
  getDealCounts: (counts: DealCounts) => string;
}

export function useLotText(): LotText {
  const { t } = useTranslation(['auction', 'common']);
  const { getKind, getAge, getWeight } = useAnimalText();
  return {
    getTitle: (animal) => joinDetails([getKind(animal), animal.breed]),
    getDetails: (animal, region) =>
      joinDetails([
        getAge(animal),
        getWeight(animal),
        region && t(`common:regionsShort.${region}`),
      ]),
    getDealCounts: ({ completedDealCount, abandonedDealCount }) =>
      t('dealCounts.summary', { completed: completedDealCount, abandoned: abandonedDealCount }),
  };
}
