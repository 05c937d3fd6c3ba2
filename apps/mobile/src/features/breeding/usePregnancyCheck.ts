import { useTranslation } from 'react-i18next';

import { useActionSheet } from '../../components';
import type { Breeding } from '../../database';
import { useToday } from '../../i18n';
import { useQuickWrite } from '../health';
import { updateBreeding } from './writes';

/** The returned function asks for the result of today's pregnancy check and records it. */
export function usePregnancyCheck(): (breeding: Breeding) => Promise<void> {
  const { t } = useTranslation('breeding');
  const today = useToday();
  const showActionSheet = useActionSheet();
  const write = useQuickWrite();

  return async (breeding) => {
    const result = await showActionSheet<'confirmed' | 'not_pregnant' | 'loss'>({
      title: t('check.question'),
      actions: [
        { value: 'confirmed', label: t('status.confirmed'), icon: 'check', tone: 'success' },
        { value: 'not_pregnant', label: t('status.not_pregnant'), icon: 'close', tone: 'neutral' },
        { value: 'loss', label: t('status.loss'), icon: 'heart-broken-outline', tone: 'danger' },
      ],
    });
    if (result === null) return;
    const progress =
      result === 'confirmed' ? { confirmedOn: today } : { outcome: result, endedOn: today };
    await write(t('check.saved'), (writer) => updateBreeding(writer, breeding, progress));
  };
}
