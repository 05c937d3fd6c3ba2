import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components';
import { useSyncStatus } from '../../sync';
import type { Tone } from '../../theme';
import { countProblems, getSyncPhase, PHASE_APPEARANCES, PROBLEM_APPEARANCE } from './syncPhase';

/** A sync that is quicker than this shows nothing, so that a save does not shift the screen. */
const BUSY_DELAY_MS = 1500;

interface SyncAlert {
  tone: Tone;
  icon: IconName;
  message: string;
  isBusy: boolean;
}

/** Becomes true once `isActive` has been true for `delayMs`. */
function useDelayedFlag(isActive: boolean, delayMs: number): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!isActive) {
      return;
    }
    const timer = setTimeout(() => setHasDelayElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [isActive, delayMs]);
  return isActive && hasDelayElapsed;
}

/** Returns one line on why records are not on the server, or null when there is nothing to say. */
export function useSyncAlert(): SyncAlert | null {
  const { t } = useTranslation('syncStatus');
  const status = useSyncStatus();
  const phase = getSyncPhase(status);
  const isBusy = phase === 'sending' || phase === 'restoring';
  const isSlow = useDelayedFlag(isBusy, BUSY_DELAY_MS);
  const problemCount = countProblems(status);

  if (problemCount > 0) {
    const message = t('strip.problems', { count: problemCount });
    return { ...PROBLEM_APPEARANCE, message, isBusy: false };
  }
  if (phase === 'synced' || (isBusy && !isSlow)) {
    return null;
  }
  const cause = t(`summary.${phase}.title`);
  let message: string = cause;
  if (!isBusy && status.pendingCount > 0) {
    message = t('strip.unsent', { cause, count: status.pendingCount });
  } else if (!isBusy && status.pendingPhotoCount > 0) {
    message = t('strip.unsentPhotos', { cause, count: status.pendingPhotoCount });
  }
  return { ...PHASE_APPEARANCES[phase], message, isBusy };
}
