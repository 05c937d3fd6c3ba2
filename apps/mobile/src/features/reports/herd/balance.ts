import type { Period } from '../period';
import type { Movement, MovementReason } from './movements';

/** `openingCount` plus all `changes` equals `closingCount`. */
export interface HerdBalance extends Period {
  /** Before anything that happened on `startDate`. */
  openingCount: number;
  /** Negative for the reasons by which heads leave. */
  changes: Record<MovementReason, number>;
  /** At the end of `endDate`. */
  closingCount: number;
}

export function calculateBalance(movements: readonly Movement[], period: Period): HerdBalance {
  const changes = { initial: 0, born: 0, bought: 0, sold: 0, slaughtered: 0, died: 0, lost: 0 };
  let openingCount = 0;
  let closingCount = 0;
  for (const { date, reason, headCountChange } of movements) {
    if (date > period.endDate) continue;
    closingCount += headCountChange;
    if (date < period.startDate) openingCount += headCountChange;
    else changes[reason] += headCountChange;
  }
  return { ...period, openingCount, changes, closingCount };
}
