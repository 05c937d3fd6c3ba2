import { memo } from 'react';

import { useBirthReminders } from '../features/breeding';
import { useChatDelivery } from '../features/chat';
import { useVaccinationReminders } from '../features/health';
import { usePushMessages } from '../features/notifications';
import { useReopenInterruptedScreen } from '../features/photos';
import { useReferenceRefresh } from '../features/reference';

/**
 * Hosts what runs whichever screen is open. It is inside the navigator, so it can navigate, and
 * memoised, so that a navigation does not rebuild the reminders.
 */
export const BackgroundWork = memo(function BackgroundWork(): null {
  useReferenceRefresh();
  useVaccinationReminders();
  useBirthReminders();
  usePushMessages();
  useChatDelivery();
  useReopenInterruptedScreen();
  return null;
});
