import type { IconName } from '../../components';
import type { DisposalReason } from '../farm';

export const REASON_ICONS: Record<DisposalReason, IconName> = {
  sold: 'cash-multiple',
  slaughtered: 'food-steak',
  died: 'heart-off-outline',
  lost: 'map-marker-question-outline',
};
