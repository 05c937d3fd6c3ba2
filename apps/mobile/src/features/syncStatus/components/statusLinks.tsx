import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Notice, StatusStrip } from '../../../components';
import { useSyncAlert } from '../useSyncAlert';

function useOpenSyncStatus(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('SyncStatus');
}

/** For the `strip` slot of a screen. Renders nothing while everything is sent. */
export function SyncStrip(): ReactNode {
  const alert = useSyncAlert();
  const openSyncStatus = useOpenSyncStatus();
  return alert && <StatusStrip {...alert} onPress={openSyncStatus} />;
}

/** The strip's content as a card, for Home, which has no header to pin it under. */
export function SyncNotice(): ReactNode {
  const alert = useSyncAlert();
  const openSyncStatus = useOpenSyncStatus();
  return (
    alert && (
      <Notice tone={alert.tone} icon={alert.icon} title={alert.message} onPress={openSyncStatus} />
    )
  );
}

export function SyncStatusRow(): ReactNode {
  const { t } = useTranslation('syncStatus');
  const alert = useSyncAlert();
  const openSyncStatus = useOpenSyncStatus();
  return (
    <ListRow
      icon="cloud-sync-outline"
      title={t('title')}
      subtitle={alert?.message ?? t('summary.synced.title')}
      subtitleTone={alert?.tone}
      onPress={openSyncStatus}
    />
  );
}
