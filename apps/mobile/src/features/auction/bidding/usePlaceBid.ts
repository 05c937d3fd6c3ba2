import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import type { BidCreate, LotSummary } from '@yaylov/api-client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import { useSocket } from '../../../realtime';
import { useProfile } from '../../../session';
import { createId, deriveId } from '../../../sync';
import { readLotState, storeLotState, useRefetchLots } from '../lotQueries';
import { isLeader } from '../lotState';
import { sendBid } from './sendBid';

export type Offer = Omit<BidCreate, 'id'>;

/** While the caller is mounted, an equal offer keeps its id, so trying again counts once. */
export function usePlaceBid(lot: LotSummary): UseMutationResult<void, Error, Offer> {
  const { t } = useTranslation('auction');
  const socket = useSocket();
  const queryClient = useQueryClient();
  const toast = useToast();
  const refetchLots = useRefetchLots();
  const profileId = useProfile().id;
  const [baseId] = useState(createId);

  return useMutation({
    mutationFn: async (offer: Offer) => {
      const id = deriveId(baseId, JSON.stringify(offer));
      const state = await sendBid(socket, lot.id, { id, ...offer });
      if (state) storeLotState(queryClient, lot.id, state);
    },
    onSuccess: (_, offer) => {
      const state = readLotState(queryClient, lot.id);
      const isOutbid = state?.leaderId && !isLeader({ ...lot, ...state }, profileId);
      if (isOutbid) toast.showErrorMessage(t('bid.outbidAtOnce'));
      else toast.show(t(offer.maxBidUzs ? 'maximum.saved' : 'bid.accepted'));
    },
    onSettled: () => void refetchLots(),
  });
}
