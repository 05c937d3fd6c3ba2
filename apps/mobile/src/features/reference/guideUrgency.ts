import type { Guide } from '@yaylov/api-client';

/** In the order of the guide list's sections. */
export const GUIDE_URGENCIES = ['emergency', 'isolation', 'other'] as const;

export type GuideUrgency = (typeof GUIDE_URGENCIES)[number];

/** Isolation takes precedence, because it also forbids treatment at home. */
export function getGuideUrgency(guide: Guide): GuideUrgency {
  if (guide.requiresIsolation) return 'isolation';
  return guide.isEmergency ? 'emergency' : 'other';
}
