import type { ReactNode } from 'react';

import { ErrorBoundary, UiProvider } from './components';
import { ServicesContext, type Services } from './services';
import { SessionProvider } from './session';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <SessionProvider>
        <UiProvider>
          <ErrorBoundary>{children}</ErrorBoundary>
        </UiProvider>
      </SessionProvider>
    </ServicesContext>
  );
}
