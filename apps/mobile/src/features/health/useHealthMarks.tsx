import { useTranslation } from 'react-i18next';

import { type ListRowProps, Text } from '../../components';
import { vaccinations } from '../../database';
import { useToday } from '../../i18n';
import { useLocalQuery } from '../../sync';
import { type Animal, ANIMAL_TABLES } from '../farm';
import { useRunningWithdrawals } from './hooks';
import { useHealthText } from './useHealthText';
import { listOverdueAnimalIds } from './vaccinations/queries';

type HealthMarks = Pick<ListRowProps, 'badge' | 'children'>;

/** Returns a function that gives the props with which an `AnimalRow` shows the animal's health. */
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
    return {
      badge: overdueIds?.has(id) ? { label: t('type.vaccination'), tone: 'danger' } : null,
      children: withdrawal && (
        <Text variant="caption" color="warning" weight="semibold">
          {getWithdrawalText(withdrawal, { isStandalone: true })}
        </Text>
      ),
    };
  };
}
