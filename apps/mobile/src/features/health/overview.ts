import type { CalendarDate } from '../../text';
import type { DueBatch } from './vaccinations/queries';
import { getDuePeriod } from './vaccinations/rules';
import type { WithdrawalBatch } from './withdrawal/queries';

export type OverviewItem = { key: string } & (
  | { section: ReturnType<typeof getDuePeriod>; batch: DueBatch }
  | { section: 'withdrawal'; batch: WithdrawalBatch }
);

/** Orders the Health tab's rows: overdue, due soon, under withdrawal, due later. */
export function buildOverview(
  dueBatches: readonly DueBatch[],
  withdrawalBatches: readonly WithdrawalBatch[],
  today: CalendarDate,
): OverviewItem[] {
  const dueItems = dueBatches.map((batch) => ({
    key: batch.firstVaccinationId,
    section: getDuePeriod(batch.dueDate, today),
    batch,
  }));
  return [
    ...dueItems.filter(({ section }) => section !== 'later'),
    ...withdrawalBatches.map((batch) => ({
      key: batch.animalId,
      section: 'withdrawal' as const,
      batch,
    })),
    ...dueItems.filter(({ section }) => section === 'later'),
  ];
}
