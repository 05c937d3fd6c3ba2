import { createContext, use } from 'react';

import type { Account } from './account';
import type { SyncEngine } from './engine';
import type { Store } from './store';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) {
    throw new Error('useAccount must be called inside AccountProvider.');
  }
  return account;
}

export function useStore(): Store {
  return useAccount().store;
}

export function useSyncEngine(): Pick<SyncEngine, 'syncNow' | 'requestSync'> {
  return useAccount().engine;
}
