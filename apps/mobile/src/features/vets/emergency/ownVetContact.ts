import type { UseMutationResult } from '@tanstack/react-query';

import { useLocalMutation } from '../../../sync';
import { type OwnVetContact, writeStoredValue } from '../storage';
import { useStoredValue } from '../storageHooks';

export function useOwnVetContact(): { contact: OwnVetContact | null; isLoaded: boolean } {
  const { value, isLoaded } = useStoredValue('ownVetContact');
  return { contact: value ?? null, isLoaded };
}

/** Null removes the contact. */
export function useSaveOwnVetContact(): UseMutationResult<void, Error, OwnVetContact | null> {
  return useLocalMutation(({ db }, contact: OwnVetContact | null) =>
    writeStoredValue(db, 'ownVetContact', contact),
  );
}
