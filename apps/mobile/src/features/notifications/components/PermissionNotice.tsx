import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useServices } from '../../../services';

/** Shown while the system blocks notifications. It is checked again on return from its settings. */
export function PermissionNotice(): ReactNode {
  const { t } = useTranslation('notifications');
  const { localNotifications, links } = useServices();
  const permission = useQuery({
    queryKey: ['hasNotificationPermission'],
    queryFn: () => localNotifications.hasPermission(),
    networkMode: 'always',
  });

  async function requestPermission(): Promise<void> {
    if (!(await localNotifications.requestPermission())) {
      await links.openAppSettings();
    }
    await permission.refetch();
  }

  return (
    permission.data === false && (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        title={t('permission.title')}
        message={t('permission.message')}
        onPress={() => void requestPermission()}
      />
    )
  );
}
