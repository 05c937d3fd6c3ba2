import { useMutation, useMutationState } from '@tanstack/react-query';
import {
  acceptOrder,
  cancelOrder,
  type OrderAction,
  type OrderResponse,
  receiveOrder,
  shipOrder,
} from '@yaylov/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type SwipeAction, useConfirm, useToast } from '../../../components';
import { useRefetchMarket } from '../requests';
import { DeclineSheet } from './DeclineSheet';
import { getActionKey } from './orderStatus';

const MUTATION_KEY = ['orderAction'];
const REQUESTS = {
  accept: acceptOrder,
  ship: shipOrder,
  receive: receiveOrder,
  cancel: cancelOrder,
};
const APPEARANCES = {
  accept: { icon: 'check', tone: 'success' },
  ship: { icon: 'truck-outline', tone: 'info' },
  receive: { icon: 'check', tone: 'success' },
  cancel: { icon: 'close', tone: 'danger' },
  decline: { icon: 'close', tone: 'danger' },
} as const;

type PartyAction = keyof typeof APPEARANCES;

interface ActionRequest {
  order: OrderResponse;
  action: keyof typeof REQUESTS;
}

export interface OrderActions {
  /** The actions that the server offers on `order`, for buttons and for a swipe. */
  listActions: (order: OrderResponse) => (SwipeAction & { isPending: boolean })[];
  /** Render it once on the screen. */
  declineSheet: ReactNode;
}

function isPartyAction(action: OrderAction): action is PartyAction {
  return action in APPEARANCES;
}

export function useOrderActions(): OrderActions {
  const { t } = useTranslation('market');
  const toast = useToast();
  const confirm = useConfirm();
  const refetchMarket = useRefetchMarket();
  const [orderToDecline, setOrderToDecline] = useState<OrderResponse | null>(null);
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: ({ order, action }: ActionRequest) => REQUESTS[action]({ path: { id: order.id } }),
    onSuccess: (_response, { order, action }) =>
      toast.show(t(`actions.${getActionKey(order, action)}.done`)),
    onError: toast.showError,
    // A refusal means that the other party acted first, so it needs a refetch too.
    onSettled: () => {
      void refetchMarket('products');
      return refetchMarket('orders');
    },
  });
  const pendingRequests = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as ActionRequest,
  });

  async function startAction(order: OrderResponse, action: PartyAction): Promise<void> {
    if (action === 'decline') return setOrderToDecline(order);
    const key = getActionKey(order, action);
    // Every action but accepting is irreversible.
    const isConfirmed =
      key === 'accept' ||
      (await confirm({
        title: t(`actions.${key}.question`),
        message: t(`actions.${key}.consequence`, { title: order.title }),
        confirmLabel: t(`actions.${key}.confirm`),
        isDestructive: action === 'cancel',
      }));
    if (isConfirmed) mutate({ order, action });
  }

  return {
    listActions: (order) =>
      // The server lists the main action first; on screen it is last, nearest the thumb.
      order.availableActions
        .filter(isPartyAction)
        .reverse()
        .map((action) => ({
          ...APPEARANCES[action],
          label: t(`actions.${getActionKey(order, action)}.label`),
          isPending: pendingRequests.some(
            (request) => request.order.id === order.id && request.action === action,
          ),
          onPress: () => void startAction(order, action),
        })),
    declineSheet: orderToDecline && (
      <DeclineSheet order={orderToDecline} onClose={() => setOrderToDecline(null)} />
    ),
  };
}
