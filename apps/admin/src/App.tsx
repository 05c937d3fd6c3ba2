import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { RouterProvider } from 'react-router/dom';

import { ToastProvider } from './components';
import { router } from './router';
import type { Services } from './services/types';
import { SessionContext } from './session/SessionContext';
import { SessionStore } from './session/sessionStore';
import { SignInPage } from './session/SignInPage';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The HTTP client already retries with backoff.
      queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
      // A paused mutation would publish or suspend whenever the connection returns.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Its cache is dropped when it unmounts, so nothing outlives a sign-out. */
function SignedInApp(): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <ToastProvider>
        <RouterProvider router={router} />
      </ToastProvider>
    </QueryClientProvider>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => new SessionStore(services.apiUrl, sessionStorage));
  const state = useSyncExternalStore(store.subscribe, store.getState);

  if (state.status !== 'signedIn') {
    return <SignInPage state={state} onIdToken={store.signIn} services={services} />;
  }
  return (
    <SessionContext value={{ profile: state.auth.profile, signOut: store.signOut }}>
      <SignedInApp />
    </SessionContext>
  );
}
