import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '../../i18n';
import { useServices } from '../../services';
import { colors, durationsMs, radius, shadows, sizes, spacing } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../controls/Touchable';

interface ToastContent {
  message: string;
  isError: boolean;
  /** A rejection is shown as an error toast. */
  onUndo?: () => unknown;
}

interface ToastApi {
  /** Confirms a completed action, with a haptic tap. */
  show: (message: string, options?: Pick<ToastContent, 'onUndo'>) => void;
  /** Shows the sentence for a thrown error or a reason. */
  showError: (error: unknown) => void;
  /** Shows an already translated failure. */
  showErrorMessage: (message: string) => void;
  hide: () => void;
}

const ToastContext = createContext<ToastApi | null>(null);
const ToastOffsetContext = createContext<((offset: number) => void) | null>(null);

export function useToast(): ToastApi {
  const toast = use(ToastContext);
  if (!toast) throw new Error('useToast requires an enclosing UiProvider');
  return toast;
}

/** While `isActive`, keeps toasts `offset` above the bottom safe area. */
export function useToastOffset(offset: number, isActive: boolean): void {
  const setOffset = use(ToastOffsetContext);
  useEffect(() => {
    if (isActive) setOffset?.(offset);
  }, [isActive, offset, setOffset]);
}

function ToastView({ message, isError, onUndo }: ToastContent): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.toast, isError && styles.errorToast]}>
      <View style={styles.content}>
        <Icon name={isError ? 'alert-circle' : 'check-circle'} color="onPrimary" />
        <Text role="status" variant="label" color="onPrimary" style={styles.message}>
          {message}
        </Text>
      </View>
      {onUndo && (
        <Touchable onPress={onUndo} pressedColor={colors.textSecondary} style={styles.undo}>
          <Text variant="label" weight="bold" color="primaryBorder">
            {t('actions.undo')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [offset, setOffset] = useState(0);

  const api = useMemo<ToastApi>(() => {
    const showErrorMessage = (message: string) => {
      haptics.notifyError();
      setToast({ message, isError: true });
    };
    return {
      show: (message, options) => {
        haptics.notifySuccess();
        setToast({ message, isError: false, ...options });
      },
      showError: (error) => showErrorMessage(getErrorMessage(error)),
      showErrorMessage,
      hide: () => setToast(null),
    };
  }, [haptics]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.onUndo || toast.isError ? durationsMs.longToast : durationsMs.toast;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  async function undoAction() {
    setToast(null);
    try {
      await toast?.onUndo?.();
    } catch (error) {
      api.showError(error);
    }
  }

  return (
    <ToastContext value={api}>
      <ToastOffsetContext value={setOffset}>{children}</ToastOffsetContext>
      {toast && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.layer, { bottom: insets.bottom + offset + spacing.md }]}
        >
          <ToastView {...toast} onUndo={toast.onUndo && undoAction} />
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

// Only the undo button takes touches; the rest of a toast never blocks the screen.
const styles = StyleSheet.create({
  layer: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.toast,
    boxShadow: shadows.raised,
    pointerEvents: 'box-none',
  },
  errorToast: { backgroundColor: colors.danger },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
  undo: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
});
