import { GoogleSignin } from '@react-native-google-signin/google-signin';

import type { GoogleSignIn } from '../types';

/** `webClientId` becomes the audience of the ID token, so the server must list it. */
export function createGoogleSignIn(webClientId: string): GoogleSignIn {
  GoogleSignin.configure({ webClientId });
  return {
    async signIn() {
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      // Android skips the chooser while it remembers an account, even one that the server refused.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') {
        return null;
      }
      if (!response.data.idToken) {
        throw new Error(`Google returned no idToken for webClientId ${webClientId}`);
      }
      return response.data.idToken;
    },

    async signOut() {
      await GoogleSignin.signOut();
    },
  };
}
