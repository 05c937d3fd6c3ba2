import type { IconName } from '../../components';
import type { Tone } from '../../theme';
import type { Standing } from './lotState';

export const STANDING_STYLES: Record<Standing, { tone: Tone; icon: IconName }> = {
  watching: { tone: 'neutral', icon: 'gavel' },
  selling: { tone: 'info', icon: 'tag-outline' },
  leading: { tone: 'success', icon: 'crown-outline' },
  outbid: { tone: 'danger', icon: 'arrow-up-circle-outline' },
  won: { tone: 'success', icon: 'trophy-outline' },
  buyerFound: { tone: 'success', icon: 'handshake-outline' },
  lost: { tone: 'neutral', icon: 'flag-checkered' },
  ended: { tone: 'neutral', icon: 'flag-checkered' },
  bought: { tone: 'success', icon: 'check-circle-outline' },
  sold: { tone: 'success', icon: 'check-circle-outline' },
  unsold: { tone: 'neutral', icon: 'close-circle-outline' },
};
