import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useNavigation } from '@react-navigation/native';
import { openOrderConversation, openProductConversation } from '@yaylov/api-client';

import { type ErrorReason, getErrorBody } from '../../api';
import { useToast } from '../../components';
import { refetchApiQueries } from '../../realtime';

type MarketTag = 'orders' | 'products' | 'seller';

export function useRefetchMarket(): (...tags: MarketTag[]) => Promise<void> {
  const queryClient = useQueryClient();
  return (...tags) => refetchApiQueries(queryClient, tags);
}

/** Returns `params[name]` of a refusal with `reason`, and null for any other error. */
export function getErrorNumber(error: unknown, reason: ErrorReason, name: string): number | null {
  const body = getErrorBody(error);
  const value = body?.reason === reason ? body.params?.[name] : null;
  return typeof value === 'number' ? value : null;
}

/** Opens the chat between the buyer and the seller of a product or an order. */
export function useOpenChat(
  subjectType: 'product' | 'order',
  id: string,
): { openChat: () => void; isOpening: boolean } {
  const navigation = useNavigation();
  const toast = useToast();
  const openConversation =
    subjectType === 'product' ? openProductConversation : openOrderConversation;
  const { mutate, isPending } = useMutation({
    mutationFn: () => openConversation({ path: { id }, throwOnError: true }),
    onError: toast.showError,
  });
  return {
    isOpening: isPending,
    openChat: () =>
      mutate(undefined, {
        onSuccess: ({ data }) => navigation.navigate('Chat', { conversationId: data.id }),
      }),
  };
}
