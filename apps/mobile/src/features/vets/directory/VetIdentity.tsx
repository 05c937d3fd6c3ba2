import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Badge, Column, Icon, Row, Text } from '../../../components';
import { useNow } from '../useNow';
import { isOnDuty, type RankedVet } from './ranking';
import { useVetSummary } from './useVetSummary';

export function VetIdentity({ rankedVet }: { rankedVet: RankedVet }): ReactNode {
  const { t } = useTranslation('vets');
  const getSummary = useVetSummary();
  const now = useNow();
  const { vet } = rankedVet;
  return (
    <Row gap="md">
      <Avatar name={vet.name} />
      <Column isFlexible gap="xxs">
        <Row gap="xs">
          <Text variant="bodyStrong" style={styles.name}>
            {vet.name}
          </Text>
          <Icon name="check-decagram" size="sm" color="info" label={t('verified')} />
        </Row>
        <Row isWrapping justify="space-between" gap="xs">
          <Text variant="caption">{getSummary(rankedVet)}</Text>
          {isOnDuty(vet, now) && <Badge tone="success" label={t('onDuty')} />}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
