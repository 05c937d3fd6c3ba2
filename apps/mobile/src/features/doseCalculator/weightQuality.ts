import { type CalendarDate, countDaysBetween } from '../../text';

const MAX_CURRENT_WEIGHT_AGE_DAYS = 60;

export type WeightQuality = 'measured' | 'estimated' | 'old' | 'undated';

interface StoredWeight {
  weighedOn: CalendarDate | null;
  isWeightEstimated: boolean;
}

export function getWeightQuality(weight: StoredWeight, today: CalendarDate): WeightQuality {
  if (weight.weighedOn === null) return 'undated';
  if (countDaysBetween(weight.weighedOn, today) > MAX_CURRENT_WEIGHT_AGE_DAYS) return 'old';
  return weight.isWeightEstimated ? 'estimated' : 'measured';
}
