import type { AnimalProfile, DealCounts, Region } from '@yaylov/api-client';
import { useTranslation } from 'react-i18next';

import { joinDetails, useAnimalText } from '../farm';
import { translateBreed } from './breeds';

interface LotText {
  /** `Qoʻchqor · Hisori` */
  getTitle: (animal: AnimalProfile) => string;
  /** `2 yosh · 96 kg · Samarqand` */
  getDetails: (animal: AnimalProfile, region: Region | null) => string;
  getBreed: (animal: AnimalProfile) => string | null;
  /** `3 ta yakunlangan bitim · Buzilgan bitim: 1` */
  getDealCounts: (counts: DealCounts) => string;
}

export function useLotText(): LotText {
  const { t, i18n } = useTranslation(['auction', 'common']);
  const { getKind, getAge, getWeight } = useAnimalText();
  const getBreed = ({ breed }: AnimalProfile) => breed && translateBreed(breed, i18n.language);
  return {
    getBreed,
    getTitle: (animal) => joinDetails([getKind(animal), getBreed(animal)]),
    getDetails: (animal, region) =>
      joinDetails([
        getAge(animal),
        getWeight(animal),
        region && t(`common:regionsShort.${region}`),
      ]),
    getDealCounts: ({ completedDealCount, abandonedDealCount }) =>
      joinDetails([
        completedDealCount > 0 && t('dealCounts.completed', { count: completedDealCount }),
        abandonedDealCount > 0 && t('dealCounts.abandoned', { number: abandonedDealCount }),
      ]) || t('dealCounts.none'),
  };
}
