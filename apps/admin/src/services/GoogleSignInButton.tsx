import { GoogleLogin, GoogleOAuthProvider } from '@react-oauth/google';
import type { ReactNode } from 'react';

import type { GoogleSignInButtonProps } from './types';

const BUTTON_WIDTH = 320;

export function GoogleSignInButton({
  language,
  onIdToken,
  onError,
}: GoogleSignInButtonProps): ReactNode {
  // The locale is a parameter of Google's script, so a new language loads it again.
  return (
    <GoogleOAuthProvider
      key={language}
      clientId={import.meta.env.VITE_GOOGLE_CLIENT_ID}
      locale={language}
      onScriptLoadError={onError}
    >
      <GoogleLogin
        shape="pill"
        size="large"
        width={BUTTON_WIDTH}
        onSuccess={({ credential }) => (credential ? onIdToken(credential) : onError())}
        onError={onError}
      />
    </GoogleOAuthProvider>
  );
}
