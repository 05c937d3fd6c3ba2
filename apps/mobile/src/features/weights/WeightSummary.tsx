import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Icon, Row, Text, Touchable } from '../../components';
import { useFormat } from '../../i18n';
import { sizes } from '../../theme';
import { type Animal, joinDetails, useAnimalText } from '../farm';
import { useWeightChangeText, useWeights } from './hooks';
import { getDailyWeights, getRecentChange } from './rules';
import { WeightChart } from './WeightChart';

const SPARKLINE_POINT_COUNT = 12;

/** The current weight and its trend, for the profile card. Opens the history. */
export function WeightSummary({ animal }: { animal: Animal }): ReactNode {
  const { t } = useTranslation('weights');
  const navigation = useNavigation();
  const format = useFormat();
  const { getAmount, getPeriod } = useWeightChangeText();
  const weightText = useAnimalText().getWeight(animal);
  const weights = getDailyWeights(useWeights(animal.id).data ?? []);
  const params = { animalId: animal.id };

  if (weightText === null) {
    if (animal.status !== 'active') return null;
    return (
      <Button
        isCompact
        variant="secondary"
        icon="weight-kilogram"
        label={t('add')}
        onPress={() => navigation.navigate('WeighingForm', params)}
      />
    );
  }

  const change = getRecentChange(weights);
  const dateText =
    animal.weighedOn &&
    t(animal.isWeightEstimated ? 'estimatedOn' : 'weighedOn', {
      date: format.date(animal.weighedOn),
    });
  const caption =
    change && !animal.isWeightEstimated
      ? t('changeOverPeriod', { amount: getAmount(change), period: getPeriod(change) })
      : dateText;

  return (
    <Touchable
      aria-label={joinDetails([t('history'), weightText, caption])}
      onPress={() => navigation.navigate('WeightHistory', params)}
      style={styles.summary}
    >
      <Row>
        <Column gap="xxs" style={change ? styles.textsBesideChart : styles.texts}>
          <Text variant="title">{weightText}</Text>
          {animal.isFlock && <Text variant="caption">{t('perHead')}</Text>}
          <Text variant="caption">{caption}</Text>
        </Column>
        <Column isFlexible>
          {change && <WeightChart isSparkline weights={weights.slice(-SPARKLINE_POINT_COUNT)} />}
        </Column>
        <Icon name="chevron-right" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touchTarget },
  texts: { flexShrink: 1 },
  textsBesideChart: { maxWidth: '65%' },
});
