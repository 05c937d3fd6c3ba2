import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../i18n';
import { joinDetails } from '../../farm';
import type { RankedVet } from './ranking';

const FRACTIONAL_DISTANCE_LIMIT_KM = 10;

/** Returns a function that gives a vet's quiet line: `2,4 km · Samarqand`. */
export function useVetSummary(): (rankedVet: RankedVet) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ vet, distanceKm }) =>
    joinDetails([
      distanceKm !== null &&
        format.quantity(distanceKm, 'km', distanceKm < FRACTIONAL_DISTANCE_LIMIT_KM ? 1 : 0),
      t(`regionsShort.${vet.region}`),
    ]);
}
