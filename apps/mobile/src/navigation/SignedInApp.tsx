import { createStaticNavigation, DefaultTheme, type InitialState } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SheetHost } from '../components';
import { SocketProvider } from '../realtime';
import { AccountProvider } from '../session';
import { colors } from '../theme';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

/** Opens on Home unless `initialState` names other routes. */
export function SignedInApp({ initialState }: { initialState?: InitialState }): ReactNode {
  return (
    <AccountProvider>
      <SocketProvider>
        <SheetHost>
          <Navigation theme={NAVIGATION_THEME} initialState={initialState} />
        </SheetHost>
      </SocketProvider>
    </AccountProvider>
  );
}
