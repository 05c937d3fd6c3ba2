import type { OrderResponse } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { borderWidths, colors, spacing, tones } from '../../../theme';
import { getStatusKey } from './orderStatus';
import { listTimelineSteps, type TimelineStep } from './timeline';

function StepIcon({ status, occurredAt }: TimelineStep): ReactNode {
  if (occurredAt === null) return <Icon name="circle-outline" />;
  if (status === 'cancelled') return <Icon name="close-circle" color="danger" />;
  return <Icon name="check-circle" color="success" />;
}

export function OrderTimeline({ order }: { order: OrderResponse }): ReactNode {
  const { t } = useTranslation('market');
  const format = useFormat();
  const steps = listTimelineSteps(order);

  function renderStep(step: TimelineStep, index: number): ReactNode {
    const nextStep = steps[index + 1];
    const statusKey = getStatusKey(order, step.status);
    const label = t(statusKey === 'placed' ? 'order.placed' : `statuses.${statusKey}`);
    const time = step.occurredAt && format.dateTime(step.occurredAt);
    return (
      <View
        key={step.status}
        accessible
        role="listitem"
        aria-label={`${label}: ${time ?? t('order.stepAhead')}`}
        style={styles.step}
      >
        <View style={styles.rail}>
          <StepIcon {...step} />
          {nextStep && (
            <View style={[styles.line, nextStep.occurredAt !== null && styles.pastLine]} />
          )}
        </View>
        <View style={[styles.texts, nextStep && styles.textsBeforeNext]}>
          <Text
            variant="label"
            color={time ? 'text' : 'textMuted'}
            weight={time ? 'bold' : 'regular'}
          >
            {label}
          </Text>
          {time && <Text variant="caption">{time}</Text>}
        </View>
      </View>
    );
  }

  return (
    <Card>
      <View role="list">{steps.map(renderStep)}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2 * borderWidths.thin, backgroundColor: colors.border },
  pastLine: { backgroundColor: tones.success.border },
  texts: { flex: 1, paddingTop: borderWidths.thin },
  textsBeforeNext: { paddingBottom: spacing.md },
});
