import { createContext } from 'react';

/**
 * In a screen that does not scroll: the bottom padding that keeps a scrolling child clear of the
 * home bar and the floating button. Null inside content that already scrolls.
 */
export const ScreenInsetContext = createContext<number | null>(null);
