import * as Location from 'expo-location';

import type { LocationService } from '../types';

const MAX_POSITION_AGE_MS = 10 * 60_000;
const POSITION_TIMEOUT_MS = 10_000;

/** Resolves to null when location is switched off or no fix arrives within POSITION_TIMEOUT_MS. */
function findCurrentPosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeout));
  });
}

export const location: LocationService = {
  async getPosition() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) {
      return { status: 'denied' };
    }
    const position =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await findCurrentPosition());
    if (!position) {
      return { status: 'unavailable' };
    }
    const { latitude, longitude } = position.coords;
    return { status: 'granted', coordinates: { lat: latitude, lon: longitude } };
  },
};
