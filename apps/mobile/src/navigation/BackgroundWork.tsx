import type { ReactNode } from 'react';

import { useBirthReminders } from '../features/breeding';
import { useChatDelivery } from '../features/chat';
import { useVaccinationReminders } from '../features/health';
import { usePushMessages } from '../features/notifications';
import { useReopenInterruptedScreen } from '../features/photos';
import { useReferenceRefresh } from '../features/reference';

/** Hosts what runs whichever screen is open. It is inside the navigator, so it can navigate. */
export function BackgroundWork({ children }: { children: ReactNode }): ReactNode {
  useReferenceRefresh();
  useVaccinationReminders();
  useBirthReminders();
  usePushMessages();
  useChatDelivery();
  useReopenInterruptedScreen();
  return children;
}
