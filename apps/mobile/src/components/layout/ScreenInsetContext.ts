import { createContext } from 'react';

/** Bottom padding that keeps a list's last row clear of the home bar and the floating button. */
export const ScreenInsetContext = createContext(0);
