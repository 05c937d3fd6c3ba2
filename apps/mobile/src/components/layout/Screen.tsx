import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { StatusBar, type StatusBarStyle } from 'expo-status-bar';
import { type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { borderWidths, colors, sizes, spacing } from '../../theme';
import { Button, type ButtonProps } from '../controls/Button';
import { useToastOffset } from '../overlays/Toast';
import { ScreenHeader } from './ScreenHeader';
import { ScreenInsetContext } from './ScreenInsetContext';
import { useIsScreenFocused } from './useIsScreenFocused';
import { usePullToRefresh } from './usePullToRefresh';

export interface ScreenProps {
  /** Omitted only by a screen whose `cover` is a `Hero`. */
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Replaces the default of going back in the stack. */
  onBack?: () => void;
  /** Pinned under the header, edge to edge. */
  strip?: ReactNode;
  /** Scrolls with the content, edge to edge. */
  cover?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  floatingAction?: Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'accessibilityLabel'>;
  /** False when a child list scrolls by itself. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

interface FocusEffectsProps {
  statusBarStyle: StatusBarStyle;
  toastOffset: number;
}

/** Separate from `Screen`, so that a change of focus re-renders only this component. */
function FocusEffects({ statusBarStyle, toastOffset }: FocusEffectsProps): ReactNode {
  const isFocused = useIsScreenFocused();
  useToastOffset(toastOffset, isFocused);
  return isFocused && <StatusBar style={statusBarStyle} />;
}

export function Screen({
  title,
  subtitle,
  actions,
  onBack,
  strip,
  cover,
  footer,
  floatingAction,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenProps): ReactNode {
  const navigation = use(NavigationContext);
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);

  const bottomInset = isTab ? 0 : insets.bottom;
  const footerHeight = footer ? measuredFooterHeight : 0;
  const floatingHeight = floatingAction ? sizes.button + spacing.lg : 0;
  const contentInset = (footer ? 0 : bottomInset) + floatingHeight + spacing.gutter;
  const toastOffset = (isTab ? sizes.tabBar : 0) + footerHeight + floatingHeight;

  const goBack = !isTab && navigation?.canGoBack() ? () => navigation.goBack() : undefined;

  const floatingButton = floatingAction && (
    <Button
      icon="plus"
      {...floatingAction}
      style={[styles.floatingButton, { bottom: bottomInset + footerHeight + spacing.lg }]}
    />
  );
  const footerBar = footer ? (
    <View style={[styles.footerBar, { paddingBottom: bottomInset }]}>
      <View
        style={styles.footer}
        onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </View>
  ) : null;

  return (
    <View style={styles.screen}>
      <FocusEffects
        statusBarStyle={title === undefined ? 'light' : 'dark'}
        toastOffset={toastOffset}
      />
      {title === undefined ? (
        <View style={{ height: insets.top, backgroundColor: colors.primary }} />
      ) : (
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          actions={actions}
          onBack={onBack ?? goBack}
        />
      )}
      {strip}
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.xxl}
            extraKeyboardSpace={-bottomInset}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={styles.fill}
            contentContainerStyle={styles.scrollContent}
          >
            {cover}
            <View style={[styles.body, styles.scrollContent, { paddingBottom: contentInset }]}>
              {children}
            </View>
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{footerBar}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footer ? -bottomInset : 0}
          style={styles.fill}
        >
          {cover}
          <View style={[styles.body, styles.fill]}>
            <ScreenInsetContext value={contentInset}>{children}</ScreenInsetContext>
          </View>
          {footerBar}
        </KeyboardAvoidingView>
      )}
      {floatingButton}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  body: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
  footerBar: {
    borderTopWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  floatingButton: { position: 'absolute', right: spacing.gutter },
});
