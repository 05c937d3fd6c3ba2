import { and, eq, gt, inArray, isNull, lte, ne, or, type SQL, sql } from 'drizzle-orm';

import { type Db, type Vet, vets } from '../../../database';
import { REGION_CODES, type RegionCode } from '../../../i18n/regions';
import type { Coordinates } from '../../../services/types';
import { normalizeSearchText } from '../../../text';
import { getDistanceKm, getLongitudeScale, getRegionCenter, type RankedVet } from './ranking';

/** Few enough that distant vets on duty never push the nearest others off the emergency list. */
const EMERGENCY_ON_DUTY_COUNT = 5;
const EMERGENCY_OTHER_COUNT = 10;

/** Whose list it is. Without a position the vets are ranked by region. */
export interface Viewer {
  profileId: string;
  region: RegionCode;
  position: Coordinates | null;
}

export interface VetSearch {
  text: string;
  /** In the user's language. */
  regionNames: Partial<Record<RegionCode, string>>;
}

export interface EmergencyVets {
  ownVet: RankedVet | null;
  onDuty: RankedVet[];
  others: RankedVet[];
}

/** The squared distance on a flat map, which orders like the true one and needs no trigonometry. */
function orderByDistance(origin: Coordinates): SQL {
  const north = sql`(${vets.lat} - ${origin.lat})`;
  const east = sql`((${vets.lon} - ${origin.lon}) * ${getLongitudeScale(origin)})`;
  return sql`${north} * ${north} + ${east} * ${east}`;
}

function orderByRegion(region: RegionCode): SQL[] {
  const center = getRegionCenter(region);
  const cases = REGION_CODES.map(
    (code) => sql`when ${code} then ${getDistanceKm(center, getRegionCenter(code))}`,
  );
  return [sql`case ${vets.region} ${sql.join(cases, sql` `)} end`, orderByDistance(center)];
}

/** Every word must occur in the vet's name, clinic, address or region. */
function matchSearch({ text, regionNames }: VetSearch): SQL | undefined {
  const words = normalizeSearchText(text).split(' ').filter(Boolean);
  const conditions = words.map((word) => {
    const regions = REGION_CODES.filter((code) =>
      normalizeSearchText(regionNames[code] ?? '').includes(word),
    );
    return or(sql`instr(${vets.searchText}, ${word}) > 0`, inArray(vets.region, regions));
  });
  return and(...conditions);
}

/** SQLite ranks all vets and returns only `limit`, so a long directory costs a phone little. */
async function selectNearest(
  db: Db,
  { profileId, region, position }: Viewer,
  condition: SQL | undefined,
  limit: number,
): Promise<RankedVet[]> {
  const rows: Vet[] = await db
    .select()
    .from(vets)
    .where(and(ne(vets.id, profileId), condition))
    .orderBy(...(position ? [orderByDistance(position)] : orderByRegion(region)), vets.id)
    .limit(limit);
  if (!position) return rows.map((vet) => ({ vet, distanceKm: null }));
  // Hundreds of kilometres away, the flat order can differ from the distances that are shown.
  return rows
    .map((vet) => ({ vet, distanceKm: getDistanceKm(position, vet) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

export function listNearestVets(
  db: Db,
  viewer: Viewer,
  { search, limit }: { search?: VetSearch; limit: number },
): Promise<RankedVet[]> {
  return selectNearest(db, viewer, search && matchSearch(search), limit);
}

/** The viewer's own vet, if listed, and the nearest others by their availability at `now`. */
export async function listEmergencyVets(
  db: Db,
  viewer: Viewer,
  ownVetId: string | null,
  now: Date,
): Promise<EmergencyVets> {
  const isOther = ownVetId === null ? undefined : ne(vets.id, ownVetId);
  const isOnDuty = gt(vets.emergencyUntil, now.toISOString());
  const isOffDuty = or(isNull(vets.emergencyUntil), lte(vets.emergencyUntil, now.toISOString()));
  const ownVets =
    ownVetId === null ? [] : await selectNearest(db, viewer, eq(vets.id, ownVetId), 1);
  return {
    ownVet: ownVets[0] ?? null,
    onDuty: await selectNearest(db, viewer, and(isOther, isOnDuty), EMERGENCY_ON_DUTY_COUNT),
    others: await selectNearest(db, viewer, and(isOther, isOffDuty), EMERGENCY_OTHER_COUNT),
  };
}
