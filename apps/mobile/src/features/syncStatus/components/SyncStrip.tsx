import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusStrip } from '../../../components';
import { useSyncStatus } from '../../../sync';
import { countProblems, countUnsent, getSyncPhase, PHASE_APPEARANCES } from '../syncPhase';

/** A sync that is quicker than this shows no strip, so that a save does not shift the screen. */
const BUSY_DELAY_MS = 1500;

function BusyStrip(props: ComponentProps<typeof StatusStrip>): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), BUSY_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isVisible && <StatusStrip {...props} isBusy />;
}

/** Says when records are not on the server yet and why, and opens the sync status screen. */
export function SyncStrip(): ReactNode {
  const { t } = useTranslation('syncStatus');
  const navigation = useNavigation();
  const status = useSyncStatus();
  const phase = getSyncPhase(status);
  const problemCount = countProblems(status);
  const count = countUnsent(status);
  const openStatus = (): void => navigation.navigate('SyncStatus');

  if (problemCount > 0) {
    const message = t('strip.problems', { count: problemCount });
    return <StatusStrip tone="danger" message={message} onPress={openStatus} />;
  }
  if (phase === 'synced') {
    return null;
  }
  const props = { ...PHASE_APPEARANCES[phase], onPress: openStatus };
  if (phase === 'sending' || phase === 'restoring') {
    return <BusyStrip {...props} message={t(`summary.${phase}.title`)} />;
  }
  const cause = t(`summary.${phase}.title`);
  return (
    <StatusStrip {...props} message={count > 0 ? t('strip.unsent', { cause, count }) : cause} />
  );
}
