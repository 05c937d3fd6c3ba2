import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, IconTile, KeyValueRow, ListCard, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import type { SyncStatus } from '../../../sync';
import { countProblems, getSyncPhase, PHASE_APPEARANCES, PROBLEM_APPEARANCE } from '../syncPhase';

export function SyncSummary({ status }: { status: SyncStatus }): ReactNode {
  const { t } = useTranslation('syncStatus');
  const phase = getSyncPhase(status);
  const topic = phase === 'synced' && countProblems(status) > 0 ? 'problems' : phase;
  return (
    <Card>
      <Row gap="md">
        <IconTile
          size="md"
          {...(topic === 'problems' ? PROBLEM_APPEARANCE : PHASE_APPEARANCES[topic])}
        />
        <Column gap="xxs" isFlexible>
          <Text variant="heading" aria-live="polite">
            {t(`summary.${topic}.title`)}
          </Text>
          <Text variant="bodySmall" color="textMuted">
            {t(`summary.${topic}.message`)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function SyncDetails({ status }: { status: SyncStatus }): ReactNode {
  const { t } = useTranslation('syncStatus');
  const format = useFormat();
  const { pendingCount, rejectedCount, pendingPhotoCount, lastSyncedAt } = status;
  return (
    <ListCard>
      <KeyValueRow
        label={t('details.records')}
        value={format.number(pendingCount + rejectedCount)}
      />
      <KeyValueRow label={t('details.photos')} value={format.number(pendingPhotoCount)} />
      <KeyValueRow
        label={t('details.lastSync')}
        value={lastSyncedAt ? format.dateTime(lastSyncedAt) : t('details.never')}
      />
    </ListCard>
  );
}
