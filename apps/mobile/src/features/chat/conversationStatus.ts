import type { ConversationStatus } from '@yaylov/api-client';

import type { IconName } from '../../components';
import type { Tone } from '../../theme';

export const STATUS_APPEARANCES: Record<ConversationStatus, { tone: Tone; icon: IconName }> = {
  open: { tone: 'info', icon: 'clock-outline' },
  answered: { tone: 'success', icon: 'check-circle-outline' },
  closed: { tone: 'neutral', icon: 'lock-outline' },
};
