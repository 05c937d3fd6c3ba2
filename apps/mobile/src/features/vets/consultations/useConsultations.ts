import type { ConversationResponse, Party } from '@yaylov/api-client';
import { listConversationsInfiniteOptions } from '@yaylov/api-client/query';

import { type PagedQuery, usePagedQuery } from '../../../api';

/** The user's consultations as `party`, latest activity first. */
export function useConsultations(
  party: Party,
  filter: { isClosed?: boolean } = {},
): PagedQuery<ConversationResponse> {
  const role = party === 'vet' ? 'recipient' : 'initiator';
  return usePagedQuery(
    listConversationsInfiniteOptions({ query: { subjectType: 'consultation', role, ...filter } }),
  );
}
