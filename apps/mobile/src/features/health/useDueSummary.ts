import { useToday } from '../../i18n';
import type { CalendarDate } from '../../text';
import { useDueBatches } from './hooks';
import type { DueBatch } from './vaccinations/queries';
import { getDuePeriod } from './vaccinations/rules';

interface DueSummary {
  /** The overdue batches, then those of the next 7 days. */
  batches: DueBatch[];
  /** The doses of the next 7 days, without the overdue ones. Undefined while loading. */
  dueSoonCount: number | undefined;
  /** The earliest due date of any open dose. */
  nextDueDate: CalendarDate | undefined;
}

export function useDueSummary(): DueSummary {
  const today = useToday();
  const batches = useDueBatches().data;
  return {
    batches: batches?.filter(({ dueDate }) => getDuePeriod(dueDate, today) !== 'later') ?? [],
    dueSoonCount: batches
      ?.filter(({ dueDate }) => getDuePeriod(dueDate, today) === 'soon')
      .reduce((total, { headCount }) => total + headCount, 0),
    nextDueDate: batches?.[0]?.dueDate,
  };
}
