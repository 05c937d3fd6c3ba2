import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListCard,
  ListRow,
  Notice,
  Screen,
  SectionLabel,
  StatusStrip,
} from '../../components';
import { getErrorMessage } from '../../i18n';
import { countUnsentItems, useSyncEngine, useSyncStatus } from '../../sync';
import { DataExportRow } from '../dataExport';
import { useDeletionRequest } from './useDeletionRequest';

const CONSEQUENCES = [
  { key: 'now', icon: 'logout', tone: 'warning' },
  { key: 'dealings', icon: 'calendar-remove-outline', tone: 'warning' },
  { key: 'later', icon: 'delete-outline', tone: 'danger' },
  { key: 'undo', icon: 'undo-variant', tone: 'info' },
  { key: 'others', icon: 'account-multiple-outline', tone: 'neutral' },
] as const;

export function AccountDeletionScreen(): ReactNode {
  const { t } = useTranslation('accountDeletion');
  const status = useSyncStatus();
  const { requestSync } = useSyncEngine();
  const deletion = useDeletionRequest();
  const unsentCount = countUnsentItems(status);

  useEffect(requestSync, [requestSync]);

  const footer = (
    <>
      {deletion.isError && (
        <Notice
          isAlert
          tone="danger"
          title={t('failed')}
          message={getErrorMessage(deletion.error)}
        />
      )}
      <Button
        variant="danger"
        label={t('title')}
        isLoading={deletion.isPending}
        isDisabled={!status.isOnline}
        onPress={() => deletion.mutate()}
      />
    </>
  );

  return (
    <Screen
      title={t('screenTitle')}
      strip={
        !status.isOnline && (
          <StatusStrip tone="warning" icon="cloud-off-outline" message={t('offline')} />
        )
      }
      footer={footer}
    >
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-alert-outline"
          title={t('unsent.title', { count: unsentCount })}
          message={t('unsent.message')}
        />
      )}
      <ListCard>
        <DataExportRow title={t('exportFirst.title')} subtitle={t('exportFirst.hint')} />
      </ListCard>
      <SectionLabel title={t('consequences.title')} />
      <ListCard>
        {CONSEQUENCES.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`consequences.${key}.title`)}
            subtitle={t(`consequences.${key}.message`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
