import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { getOwnVetProfile, type OwnVetProfile } from '@yaylov/api-client';
import { getOwnVetProfileQueryKey } from '@yaylov/api-client/query';

import { type QueryState, readOrNull, useStoredQuery } from '../../vets';

/** The data is null for a user who has not applied. Also works offline. */
export function useOwnVetProfile(): QueryState<OwnVetProfile | null> {
  return useStoredQuery('ownVetProfile', getOwnVetProfileQueryKey(), (signal) =>
    readOrNull(getOwnVetProfile({ signal })),
  );
}

/** Stays pending until `useOwnVetProfile` shows the change. */
export function useVetProfileMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<{ data: OwnVetProfile }>,
): UseMutationResult<OwnVetProfile, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getOwnVetProfileQueryKey() }),
  });
}
