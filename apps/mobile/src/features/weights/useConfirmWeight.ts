import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components';
import { useFormat } from '../../i18n';
import type { CalendarDate } from '../../text';
import type { Animal } from '../farm';
import { isSuspiciousWeight } from './rules';

type ConfirmWeight = (
  animal: Animal,
  entered: { weightKg: number; weighedOn: CalendarDate },
) => Promise<boolean>;

/** The returned function asks about a suspicious weight, and resolves to whether to save it. */
export function useConfirmWeight(): ConfirmWeight {
  const { t } = useTranslation('weights');
  const format = useFormat();
  const confirm = useConfirm();
  return async ({ weightKg, weighedOn }, entered) => {
    if (weightKg === null || weighedOn === null) return true;
    if (!isSuspiciousWeight({ weightKg, weighedOn }, entered)) return true;
    const currentText = t('form.current', {
      weight: format.quantity(weightKg, 'kg'),
      date: format.date(weighedOn),
    });
    return confirm({
      title: t('form.suspiciousTitle', { weight: format.quantity(entered.weightKg, 'kg') }),
      message: `${currentText}. ${t('form.suspiciousMessage')}`,
      confirmLabel: t('form.suspiciousConfirm'),
    });
  };
}
