import { useQuery } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { type Coordinates, type LocationResult, useServices } from '../../../services';
import { useStore } from '../../../sync';
import { writeStoredValue } from '../storage';
import { useStoredValue } from '../storageHooks';

export interface Position {
  status: LocationResult['status'] | 'locating';
  /** The last known position while a new one is unavailable; null once permission is denied. */
  coordinates: Coordinates | null;
  refresh: () => Promise<unknown>;
  /** Asks again, and opens the system settings when permission stays denied. */
  requestPermission: () => Promise<void>;
}

/** The last position found on this phone. It never asks for permission. */
export function useLastPosition(): Coordinates | null {
  return useStoredValue('lastPosition').value ?? null;
}

/** Finds the phone's position. It is stored on the phone and never sent to the server. */
export function usePosition(): Position {
  const { location, links } = useServices();
  const store = useStore();
  const lastPosition = useLastPosition();
  const { data, isError, refetch } = useQuery({
    queryKey: ['position'],
    networkMode: 'always',
    // An automatic refetch could show the permission dialog at any moment.
    staleTime: 'static',
    queryFn: async () => {
      const result = await location.getPosition();
      if (result.status !== 'unavailable') {
        const coordinates = result.status === 'granted' ? result.coordinates : null;
        await store.write(({ db }) => writeStoredValue(db, 'lastPosition', coordinates));
      }
      return result;
    },
  });

  async function requestPermission() {
    if ((await refetch()).data?.status !== 'denied') return;
    await links.openAppSettings();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      void refetch();
    });
  }

  const fallback = data?.status === 'denied' ? null : lastPosition;
  return {
    status: data?.status ?? (isError ? 'unavailable' : 'locating'),
    coordinates: data?.status === 'granted' ? data.coordinates : fallback,
    refresh: refetch,
    requestPermission,
  };
}
