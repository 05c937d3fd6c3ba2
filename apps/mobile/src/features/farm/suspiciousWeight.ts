import { countDaysBetween } from '../../text';
import type { NewWeight } from './weights';

const SUSPICIOUS_RATIO = 2;
const SUSPICIOUS_DAY_COUNT = 60;

type Weight = Pick<NewWeight, 'weightKg' | 'weighedOn'>;

/** Doubling or halving within two months is more often a typing error, which would change a dose. */
export function isSuspiciousWeight(current: Weight, entered: Weight): boolean {
  const ratio = entered.weightKg / current.weightKg;
  const dayCount = Math.abs(countDaysBetween(current.weighedOn, entered.weighedOn));
  return dayCount <= SUSPICIOUS_DAY_COUNT && Math.max(ratio, 1 / ratio) >= SUSPICIOUS_RATIO;
}
