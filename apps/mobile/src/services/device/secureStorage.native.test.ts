import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test('keeps a secret readable in the background and out of backups', async () => {
  await secureStorage.setItem('session', 'tokens');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'tokens', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
