import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, EmptyState, QueryView, Screen } from '../../../components';
import { useFormat } from '../../../i18n';
import { getAnimalTitle, useAnimal } from '../../farm';
import { TimelineRow } from '../components/TimelineRow';
import { useTimeline } from '../hooks';

export function AnimalHistoryScreen({ route }: StaticScreenProps<{ animalId: string }>): ReactNode {
  const { animalId } = route.params;
  const { t } = useTranslation('health');
  const format = useFormat();
  const animal = useAnimal(animalId).data;
  return (
    <Screen
      title={t('history.title')}
      subtitle={animal ? getAnimalTitle(animal) : undefined}
      isScrollable={false}
    >
      <QueryView
        query={useTimeline(animalId)}
        empty={<EmptyState picture="clipboard" title={t('history.empty')} />}
      >
        {(entries) => (
          <CardList
            data={entries}
            keyExtractor={({ id }) => id}
            getSectionTitle={({ date }) => format.month(date)}
            renderItem={(entry) => <TimelineRow entry={entry} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
