import './i18n';
import './theme.css';

import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { z } from 'zod';

import { App } from './App';
import type { Services } from './services/types';

export function mountApp(services: Services): void {
  // The content security policy forbids the eval with which zod compiles its parsers.
  z.config({ jitless: true });
  createRoot(document.getElementById('root') as HTMLElement).render(
    <StrictMode>
      <App services={services} />
    </StrictMode>,
  );
}
