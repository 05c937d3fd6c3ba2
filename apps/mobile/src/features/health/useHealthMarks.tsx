import { useTranslation } from 'react-i18next';

import { type ListRowProps, Text } from '../../components';
import { vaccinations } from '../../database';
import { useToday } from '../../i18n';
import { useLocalQuery } from '../../sync';
import { type Animal, ANIMAL_TABLES } from '../farm';
import { useRunningWithdrawals } from './hooks';
import { useHealthText } from './useHealthText';
import { listOverdueAnimalIds } from './vaccinations/queries';
import { listRestrictions, type Withdrawal } from './withdrawal/rules';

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

  function getBadge(animalId: string, withdrawal: Withdrawal = {}): HealthMarks['badge'] {
    if (overdueIds?.has(animalId)) return { label: t('type.vaccination'), tone: 'danger' };
    // A prohibition outlasts its treatment, so only a dated period counts as being treated.
    const isTreated = listRestrictions(withdrawal).some(([, { status }]) => status === 'period');
    return isTreated ? { label: t('type.treatment'), tone: 'warning' } : null;
  }

  return ({ id, status }) => {
    const withdrawal = status === 'active' ? withdrawals?.get(id) : undefined;
    return {
      badge: getBadge(id, withdrawal),
      children: withdrawal && (
        <Text variant="caption" color="warning" weight="semibold">
          {getWithdrawalText(withdrawal)}
        </Text>
      ),
    };
  };
}
