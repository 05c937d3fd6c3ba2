import type { Vet } from '../../../database';
import { REGION_COORDINATES, type RegionCode } from '../../../i18n/regions';
import type { Coordinates } from '../../../services/types';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface RankedVet {
  vet: Vet;
  /** Null when the farmer's position is unknown. */
  distanceKm: number | null;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, latitudeTerm + cosines * longitudeTerm);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

export function getRegionCenter(region: RegionCode): Coordinates {
  const { latitude, longitude } = REGION_COORDINATES[region];
  return { lat: latitude, lon: longitude };
}

export function rankByDistance(vets: readonly Vet[], position: Coordinates): RankedVet[] {
  return vets
    .map((vet) => ({ vet, distanceKm: getDistanceKm(position, vet) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

/** Orders regions by their distance from `region`, and each region's vets by the same measure. */
export function rankByRegion(vets: readonly Vet[], region: RegionCode): RankedVet[] {
  const center = getRegionCenter(region);
  return vets
    .map((vet) => ({
      vet,
      regionKm: getDistanceKm(center, getRegionCenter(vet.region)),
      vetKm: getDistanceKm(center, vet),
    }))
    .sort((first, second) => first.regionKm - second.regionKm || first.vetKm - second.vetKm)
    .map(({ vet }) => ({ vet, distanceKm: null }));
}

export function isOnDuty({ emergencyUntil }: Pick<Vet, 'emergencyUntil'>, now: number): boolean {
  return emergencyUntil !== null && Date.parse(emergencyUntil) > now;
}
