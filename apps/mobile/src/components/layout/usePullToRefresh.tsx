import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors, durationsMs } from '../../theme';
import { useToast } from '../overlays/Toast';

/** Returns a `refreshControl` that spins until `onRefresh` settles and shows its failure. */
export function usePullToRefresh(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const toast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = () => {
    setIsRefreshing(true);
    // A refetch started offline stays pending until the connection returns.
    const timeoutId = setTimeout(() => setIsRefreshing(false), durationsMs.maxRefresh);
    void onRefresh()
      .catch(toast.showError)
      .finally(() => {
        clearTimeout(timeoutId);
        setIsRefreshing(false);
      });
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
