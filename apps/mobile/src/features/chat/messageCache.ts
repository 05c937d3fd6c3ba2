import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { MessagePage, MessageResponse } from '@yaylov/api-client';
import { listMessagesInfiniteQueryKey } from '@yaylov/api-client/query';

/**
 * Puts `message` into its conversation's cached history, whose sequence numbers stay gap-free: a
 * known message is ignored, and one that does not directly follow the latest causes a refetch.
 */
export async function addMessageToCache(
  queryClient: QueryClient,
  message: MessageResponse,
): Promise<void> {
  const queryKey = listMessagesInfiniteQueryKey({ path: { id: message.conversationId } });
  const state = queryClient.getQueryState<InfiniteData<MessagePage>>(queryKey);
  const [latestPage, ...olderPages] = state?.data?.pages ?? [];
  const latestSequence = latestPage?.items[0]?.sequence ?? 0;
  if (message.sequence <= latestSequence) {
    return;
  }
  // A fetch in progress would overwrite the cache with a history that may lack the message.
  if (latestPage && message.sequence === latestSequence + 1 && state?.fetchStatus === 'idle') {
    const pages = [{ ...latestPage, items: [message, ...latestPage.items] }, ...olderPages];
    queryClient.setQueryData(queryKey, { ...state.data, pages });
    return;
  }
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
