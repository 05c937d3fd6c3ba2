import { useMutation } from '@tanstack/react-query';
import { confirmDeal, declineDeal, type LotResponse, withdrawLot } from '@yaylov/api-client';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '../../../components';
import { useFormat } from '../../../i18n';
import { useProfile } from '../../../session';
import { useSendAnimal } from '../../farm';
import { useRefetchLots } from '../lotQueries';

const REQUESTS = { confirm: confirmDeal, decline: declineDeal, withdraw: withdrawLot };

type LotAction = keyof typeof REQUESTS;

interface LotActions {
  /** Asks the user first. */
  runAction: (action: LotAction) => Promise<void>;
  pendingAction: LotAction | null;
}

export function useLotActions(lot: LotResponse): LotActions {
  const { t } = useTranslation('auction');
  const format = useFormat();
  const toast = useToast();
  const confirm = useConfirm();
  const refetchLots = useRefetchLots();
  const sendAnimal = useSendAnimal();
  const isSeller = lot.sellerId === useProfile().id;

  const { mutate, variables, isPending } = useMutation({
    mutationFn: async (action: LotAction) => {
      // The buyer must also get the treatments that the seller has not sent yet.
      if (action === 'confirm' && isSeller) await sendAnimal(lot.animalId);
      await REQUESTS[action]({ path: { id: lot.id } });
    },
    onSuccess: (_, action) => toast.show(t(`actions.${action}.done`)),
    onError: (error) => toast.showError(error),
    onSettled: refetchLots,
  });

  async function runAction(action: LotAction): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`actions.${action}.title`),
      message: t(`actions.${action}.message`, { price: format.money(lot.currentPriceUzs) }),
      confirmLabel: t(`actions.${action}.label`),
      isDestructive: action !== 'confirm',
    });
    if (isConfirmed) mutate(action);
  }

  return { runAction, pendingAction: isPending ? variables : null };
}
