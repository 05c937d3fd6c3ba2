import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  CardList,
  EmptyState,
  ListRow,
  QueryView,
  Screen,
  SectionLabel,
  Stat,
  StatRow,
  Text,
} from '../../components';
import { useFormat } from '../../i18n';
import { type DatedWeight, getAnimalTitle, joinDetails, useAnimal, useAnimalText } from '../farm';
import { useWeightChangeText, useWeights } from './hooks';
import { getDailyWeights, getRecentChange, getWeightChange } from './rules';
import { WeightChart } from './WeightChart';

function WeightTrend({ dailyWeights }: { dailyWeights: DatedWeight[] }) {
  const { t } = useTranslation('weights');
  const { getAmount, getPeriod, getDailyGain } = useWeightChangeText();
  const change = getRecentChange(dailyWeights);
  if (!change) return <EmptyState isCompact picture="chart" title={t('needsSecondWeight')} />;

  const color = change.changeKg < 0 ? 'danger' : 'success';
  return (
    <>
      <StatRow>
        <Stat value={getAmount(change)} label={t('overPeriod', { period: getPeriod(change) })} />
        <Stat value={getDailyGain(change)} label={t('dailyGain')} color={color} />
      </StatRow>
      <Card>
        <WeightChart weights={dailyWeights} />
      </Card>
    </>
  );
}

function WeightRow({ weight, previous }: { weight: DatedWeight; previous?: DatedWeight }) {
  const { t } = useTranslation('weights');
  const navigation = useNavigation();
  const format = useFormat();
  const { getDailyGain } = useWeightChangeText();
  const { animalId, weighingId, weightKg, weighedOn, isEstimated } = weight;
  const title = useAnimalText().getWeight({ weightKg, isWeightEstimated: isEstimated }) ?? '';
  const change = getWeightChange(previous, weight);

  return (
    <ListRow
      icon={isEstimated ? 'tape-measure' : 'weight-kilogram'}
      tone={isEstimated ? 'warning' : 'primary'}
      title={title}
      subtitle={joinDetails([format.date(weighedOn), isEstimated && t('estimate')])}
      onPress={() => navigation.navigate('WeighingEdit', { animalId, weighingId })}
    >
      {change && (
        <Text
          variant="caption"
          weight="semibold"
          color={change.changeKg < 0 ? 'danger' : 'success'}
        >
          {t('gainPerDay', { amount: getDailyGain(change) })}
        </Text>
      )}
    </ListRow>
  );
}

function WeightList({ weights }: { weights: DatedWeight[] }) {
  const { t } = useTranslation('weights');
  const dailyWeights = getDailyWeights(weights);
  return (
    <CardList
      data={[...weights].reverse()}
      keyExtractor={({ weighingId, animalId }) => weighingId ?? animalId}
      header={
        <>
          <WeightTrend dailyWeights={dailyWeights} />
          <SectionLabel title={t('entries')} />
        </>
      }
      renderItem={(weight) => (
        <WeightRow weight={weight} previous={dailyWeights[dailyWeights.indexOf(weight) - 1]} />
      )}
    />
  );
}

export function WeightHistoryScreen({ route }: StaticScreenProps<{ animalId: string }>): ReactNode {
  const { t } = useTranslation('weights');
  const navigation = useNavigation();
  const { animalId } = route.params;
  const animal = useAnimal(animalId).data;
  const addAction = {
    label: t('add'),
    onPress: () => navigation.navigate('WeighingForm', { animalId }),
  };
  return (
    <Screen
      title={t('history')}
      subtitle={animal ? getAnimalTitle(animal) : undefined}
      isScrollable={false}
      floatingAction={animal?.status === 'active' ? addAction : undefined}
    >
      <QueryView
        query={useWeights(animalId)}
        empty={<EmptyState picture="chart" title={t('emptyTitle')} message={t('emptyMessage')} />}
      >
        {(weights) => <WeightList weights={weights} />}
      </QueryView>
    </Screen>
  );
}
