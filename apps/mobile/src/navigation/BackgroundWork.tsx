import type { ReactNode } from 'react';

/** Hosts what runs whichever screen is open. It is inside the navigator, so it can navigate. */
export function BackgroundWork({ children }: { children: ReactNode }): ReactNode {
  return children;
}
