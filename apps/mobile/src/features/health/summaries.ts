import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '../../components';
import { vaccinations } from '../../database';
import { useToday } from '../../i18n';
import { useLocalQuery } from '../../sync';
import { type Animal, ANIMAL_TABLES } from '../farm';
import { useDueBatches, useRunningWithdrawals } from './hooks';
import { useHealthText } from './useHealthText';
import { type DueBatch, listOverdueAnimalIds } from './vaccinations/queries';
import { getDuePeriod } from './vaccinations/rules';

interface DueSummary {
  /** The overdue batches, then those of the next 7 days. */
  batches: DueBatch[];
  /** The doses of the next 7 days, without the overdue ones. Undefined while loading. */
  dueSoonCount: number | undefined;
}

export function useDueSummary(): DueSummary {
  const today = useToday();
  const batches = useDueBatches().data;
  return {
    batches: batches?.filter(({ dueDate }) => getDuePeriod(dueDate, today) !== 'later') ?? [],
    dueSoonCount: batches
      ?.filter(({ dueDate }) => getDuePeriod(dueDate, today) === 'soon')
      .reduce((total, { headCount }) => total + headCount, 0),
  };
}

interface HealthMarks {
  badge: BadgeProps | null;
  withdrawalText: string | null;
}

/** Returns a function that gives what an animal's row in the farm list shows of its health. */
export function useHealthMarks(): (animal: Pick<Animal, 'id' | 'status'>) => HealthMarks {
  const { t } = useTranslation('health');
  const today = useToday();
  const { getWithdrawalText } = useHealthText();
  const withdrawals = useRunningWithdrawals().data;
  const overdueIds = useLocalQuery({
    queryKey: ['overdueAnimalIds', today],
    tables: [vaccinations, ...ANIMAL_TABLES],
    queryFn: (db) => listOverdueAnimalIds(db, today),
  }).data;

  return ({ id, status }) => {
    const withdrawal = status === 'active' ? withdrawals?.get(id) : undefined;
    const withdrawalText = withdrawal ? getWithdrawalText(withdrawal) : null;
    if (overdueIds?.has(id)) {
      return { badge: { label: t('badge.overdue'), tone: 'danger' }, withdrawalText };
    }
    const badge = withdrawal ? ({ label: t('badge.treated'), tone: 'warning' } as const) : null;
    return { badge, withdrawalText };
  };
}
