import { PortalHost, PortalProvider } from '@gorhom/portal';
import { createContext, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const SHEET_HOST_NAME = 'sheets';

/** Registers an open sheet and returns the function that unregisters it. */
export const SheetHostContext = createContext<(() => () => void) | null>(null);

/**
 * Draws the sheets of its children above them. A sheet's content sees the providers
 * around the nearest host, not those between the host and the sheet.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [openCount, setOpenCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, []);

  return (
    <SheetHostContext value={registerSheet}>
      <PortalProvider shouldAddRootHost={false}>
        <View aria-hidden={openCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
        <PortalHost name={SHEET_HOST_NAME} />
      </PortalProvider>
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
