import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { getOwnVetProfile, type OwnVetProfile } from '@yaylov/api-client';
import { getOwnVetProfileQueryKey } from '@yaylov/api-client/query';

import { useStore } from '../../../sync';
import { type QueryState, readOrNull, useStoredQuery, writeStoredValue } from '../../vets';

/** The data is null for a user who has not applied. Also works offline. */
export function useOwnVetProfile(): QueryState<OwnVetProfile | null> {
  return useStoredQuery('ownVetProfile', getOwnVetProfileQueryKey(), (signal) =>
    readOrNull(getOwnVetProfile({ signal })),
  );
}

/** Stores the response, which `useOwnVetProfile` then shows. */
export function useVetProfileMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<{ data: OwnVetProfile }>,
): UseMutationResult<OwnVetProfile, Error, Variables> {
  const queryClient = useQueryClient();
  const store = useStore();
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    onSuccess: async (vet) => {
      // A read that is still in flight may predate the change.
      await queryClient.cancelQueries({ queryKey: getOwnVetProfileQueryKey() });
      await store.write(({ db }) => writeStoredValue(db, 'ownVetProfile', vet));
    },
  });
}
