import { focusManager, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '../services';
import { type Account, AccountContext, invalidateLocalQueries } from '../sync';
import { useSessionManager } from './SessionProvider';
import { useProfileRefresh } from './useProfileRefresh';

interface AccountProviderProps {
  /** Shown while the database opens. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Throws a failure to open the database to the nearest error boundary. */
function useOpenAccount(): Account | null {
  const manager = useSessionManager();
  const [result, setResult] = useState<PromiseSettledResult<Account>>();

  useEffect(() => {
    let isMounted = true;
    void Promise.allSettled([manager.openAccount()]).then(([openResult]) => {
      if (isMounted) {
        setResult(openResult);
      }
    });
    return () => {
      isMounted = false;
      void manager.closeAccount();
    };
  }, [manager]);

  if (result?.status === 'rejected') {
    throw result.reason;
  }
  return result?.value ?? null;
}

/** Opens the signed-in account's database and keeps it synced. Mount it with the profile id as key. */
export function AccountProvider({ fallback, children }: AccountProviderProps): ReactNode {
  const { network } = useServices();
  const queryClient = useQueryClient();
  const account = useOpenAccount();
  useProfileRefresh();

  useEffect(() => {
    if (!account) {
      return;
    }
    const unsubscribeFromStore = account.store.subscribe((tableNames) => {
      invalidateLocalQueries(queryClient, tableNames);
    });
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) {
        account.engine.requestSync();
      }
    });
    account.engine.start(network);
    return () => {
      unsubscribeFromStore();
      unsubscribeFromFocus();
    };
  }, [account, network, queryClient]);

  return account ? <AccountContext value={account}>{children}</AccountContext> : fallback;
}
