import './i18n';
import './theme.css';

import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from './App';
import type { Services } from './services/types';

export function mountApp(services: Services): void {
  createRoot(document.getElementById('root') as HTMLElement).render(
    <StrictMode>
      <App services={services} />
    </StrictMode>,
  );
}
