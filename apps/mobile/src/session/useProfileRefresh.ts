import { useQuery } from '@tanstack/react-query';

import { useSessionManager } from './SessionProvider';

const PROFILE_REFRESH_INTERVAL_MS = 15 * 60 * 1000;

/** A query, so that it also runs on reconnect and when the app returns to the foreground. */
export function useProfileRefresh(): void {
  const manager = useSessionManager();
  useQuery({
    queryKey: ['profileRefresh'],
    queryFn: async () => {
      await manager.getSession().refreshProfile();
      return null;
    },
    refetchInterval: PROFILE_REFRESH_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}
