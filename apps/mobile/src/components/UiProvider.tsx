import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from '../i18n';
import { DialogProvider } from './overlays/dialogs';
import { SheetHost } from './overlays/SheetHost';
import { ToastProvider } from './overlays/Toast';

/** Mounts everything the components need. Requires an enclosing `ServicesContext`. */
export function UiProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ToastProvider>
              <SheetHost>
                <DialogProvider>{children}</DialogProvider>
              </SheetHost>
            </ToastProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
