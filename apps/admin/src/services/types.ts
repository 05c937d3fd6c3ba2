import type { ComponentType } from 'react';

export interface GoogleSignInButtonProps {
  language: string;
  onIdToken: (idToken: string) => void;
  onError: () => void;
}

/** What an entry point hands to the console. */
export interface Services {
  apiUrl: string;
  GoogleSignInButton: ComponentType<GoogleSignInButtonProps>;
}
