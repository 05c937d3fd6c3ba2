import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, useConfirm } from '../../components';
import type { CalendarDate } from '../../text';
import { type Product, useRestrictedAnimals } from '../health';

/** A buyer may use any product of a living animal. Other reasons put nothing on a table. */
const PRODUCTS_BY_REASON: Partial<Record<string, readonly Product[]>> = {
  sold: ['milk', 'egg', 'meat'],
  slaughtered: ['meat'],
};

interface WithdrawalWarning {
  /** Null while nothing is restricted. */
  notice: ReactNode;
  /** Resolves to true when nothing is restricted or the user accepts the warning. */
  confirmDisposal: () => Promise<boolean>;
}

export function useWithdrawalWarning(
  animalIds: readonly string[],
  reason: string | null,
  date: CalendarDate,
): WithdrawalWarning {
  const { t } = useTranslation('disposal');
  const confirm = useConfirm();
  const products = PRODUCTS_BY_REASON[reason ?? ''] ?? [];
  const { description, readDescription } = useRestrictedAnimals(animalIds, products, date);
  const title = t('withdrawal.title');

  return {
    notice: description && (
      <Notice isAlert tone="danger" icon="timer-sand" title={title} message={description} />
    ),
    async confirmDisposal() {
      const currentDescription = await readDescription();
      if (currentDescription === null) return true;
      const advice = t(reason === 'sold' ? 'withdrawal.sold' : 'withdrawal.slaughtered');
      return confirm({
        title,
        message: `${currentDescription}\n\n${advice}`,
        confirmLabel: t('withdrawal.confirm'),
        isDestructive: true,
      });
    },
  };
}
