import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { createGoogleSignIn } from './googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

test('returns the ID token of the chosen account', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'id-token' } });

  expect(await createGoogleSignIn('client-id').signIn()).toBe('id-token');
});

test('returns null when the user cancels', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await createGoogleSignIn('client-id').signIn()).toBeNull();
});

test('names the client id when Google returns no ID token', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });

  await expect(createGoogleSignIn('client-id').signIn()).rejects.toThrow('client-id');
});

test('forgets the previous account before it opens the chooser', async () => {
  const calls = [];
  GoogleSignin.signOut.mockImplementationOnce(async () => calls.push('signOut'));
  GoogleSignin.signIn.mockImplementationOnce(async () => {
    calls.push('signIn');
    return { type: 'cancelled', data: null };
  });

  await createGoogleSignIn('client-id').signIn();

  expect(calls).toEqual(['signOut', 'signIn']);
});
