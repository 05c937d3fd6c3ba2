import { useNavigation } from '@react-navigation/native';
import type { AnimalHistory } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Text } from '../../../components';
import { joinDetails } from '../../farm';

interface HealthRowProps {
  lotId: string;
  history: AnimalHistory;
}

export function HealthRow({ lotId, history }: HealthRowProps): ReactNode {
  const { t } = useTranslation('auction');
  const navigation = useNavigation();
  const { records } = history;
  const doses = history.vaccinations.filter(({ doneDate }) => doneDate);
  const confirmedCount = [...records, ...doses].filter((entry) => entry.confirmedByVetId).length;
  const summary = joinDetails([
    doses.length > 0 && t('health.vaccinationCount', { count: doses.length }),
    records.length > 0 && t('health.recordCount', { count: records.length }),
  ]);
  return (
    <ListRow
      icon={confirmedCount > 0 ? 'shield-check' : 'clipboard-pulse-outline'}
      tone={confirmedCount > 0 ? 'success' : 'neutral'}
      title={t('health.title')}
      subtitle={summary || t('health.empty')}
      onPress={() => navigation.navigate('LotHealth', { lotId })}
    >
      {confirmedCount > 0 && (
        <Text variant="caption" color="success" weight="semibold">
          {t('health.confirmed', { number: confirmedCount })}
        </Text>
      )}
    </ListRow>
  );
}
