import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

afterEach(() => jest.useRealTimers());

test('reports a denied permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.getPosition()).toEqual({ status: 'denied' });
});

test('returns the current position when no recent one is known', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 39, longitude: 66 } });

  expect(await location.getPosition()).toEqual({
    status: 'granted',
    coordinates: { lat: 39, lon: 66 },
  });
});

test('is unavailable when location is switched off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.getPosition()).toEqual({ status: 'unavailable' });
});

test('is unavailable when no fix arrives before the timeout', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const result = location.getPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ status: 'unavailable' });
});
