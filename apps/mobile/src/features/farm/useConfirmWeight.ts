import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components';
import { useFormat } from '../../i18n';
import type { CalendarDate } from '../../text';
import { isSuspiciousWeight } from './suspiciousWeight';
import type { Animal } from './types';

type ConfirmWeight = (
  reference: Pick<Animal, 'weightKg' | 'weighedOn'>,
  entered: { weightKg: number; weighedOn: CalendarDate },
) => Promise<boolean>;

/** The returned function asks about a weight far from `reference`, and resolves to whether to save it. */
export function useConfirmWeight(): ConfirmWeight {
  const { t } = useTranslation('weights');
  const format = useFormat();
  const confirm = useConfirm();
  return async ({ weightKg, weighedOn }, entered) => {
    if (weightKg === null || weighedOn === null) return true;
    if (!isSuspiciousWeight({ weightKg, weighedOn }, entered)) return true;
    const referenceText = t('form.other', {
      weight: format.quantity(weightKg, 'kg'),
      date: format.date(weighedOn),
    });
    return confirm({
      title: t('form.suspiciousTitle', { weight: format.quantity(entered.weightKg, 'kg') }),
      message: `${referenceText}. ${t('form.suspiciousMessage')}`,
      confirmLabel: t('form.suspiciousConfirm'),
      cancelLabel: t('form.suspiciousCancel'),
    });
  };
}
