import { isOnDuty, type RankedVet } from '../directory/ranking';

/** Few enough that distant vets on duty never push the nearest others off the list. */
const MAX_ON_DUTY_COUNT = 5;
const MAX_OTHER_COUNT = 10;

export interface EmergencyVets {
  onDuty: RankedVet[];
  others: RankedVet[];
}

/** Splits the nearest vets by their availability at `now`, keeping the order of `rankedVets`. */
export function selectEmergencyVets(rankedVets: readonly RankedVet[], now: number): EmergencyVets {
  return {
    onDuty: rankedVets.filter(({ vet }) => isOnDuty(vet, now)).slice(0, MAX_ON_DUTY_COUNT),
    others: rankedVets.filter(({ vet }) => !isOnDuty(vet, now)).slice(0, MAX_OTHER_COUNT),
  };
}
