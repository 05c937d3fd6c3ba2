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
  const cosines = getLongitudeScale(from) * getLongitudeScale(to);
  const haversine = Math.min(1, latitudeTerm + cosines * longitudeTerm);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

export function getRegionCenter(region: RegionCode): Coordinates {
  const { latitude, longitude } = REGION_COORDINATES[region];
  return { lat: latitude, lon: longitude };
}

/** The length of a degree of longitude at `position`, relative to a degree of latitude. */
export function getLongitudeScale({ lat }: Coordinates): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

export function isOnDuty({ emergencyUntil }: Pick<Vet, 'emergencyUntil'>, now: number): boolean {
  return emergencyUntil !== null && Date.parse(emergencyUntil) > now;
}
