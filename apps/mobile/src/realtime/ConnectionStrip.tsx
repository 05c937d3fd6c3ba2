import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusStrip } from '../components';
import { useSocketStatus } from './hooks';

/** "Needs internet", for the `strip` of a live screen. Renders nothing while events arrive. */
export function ConnectionStrip(): ReactNode {
  const { t } = useTranslation();
  return (
    useSocketStatus() === 'disconnected' && (
      <StatusStrip icon="wifi-off" message={t('states.staleData')} />
    )
  );
}
