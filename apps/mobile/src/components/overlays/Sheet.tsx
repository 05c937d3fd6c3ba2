import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durationsMs, opacities, radius, sizes, spacing } from '../../theme';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { useIsScreenFocused } from '../layout/useIsScreenFocused';
import { SHEET_HOST_NAME, SheetHostContext } from './SheetHost';
import { useToast } from './Toast';

const TALL_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: durationsMs.sheet };

export interface SheetProps {
  isOpen: boolean;
  /** Called for a drag down, the backdrop, the close button and Android's back button. */
  onClose: () => void;
  title: string;
  /** Full height with no scroll view, for a child `BottomSheetFlatList`. */
  isTall?: boolean;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={opacities.backdrop}
        style={[props.style, styles.backdrop]}
      />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactNode {
  return <View style={styles.handle} />;
}

function SheetLayer({ onClose, title, isTall, children }: Omit<SheetProps, 'isOpen'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const registerSheet = use(SheetHostContext);
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => registerSheet?.(), [registerSheet]);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.fill}>
        {title}
      </Text>
      <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
    </View>
  );

  // The sheet is laid out in the space above the keyboard, so plain text inputs work inside it.
  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View role="dialog" aria-modal aria-label={title} style={styles.fill}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          enablePanDownToClose
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          topInset={insets.top + spacing.xl}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          {isTall ? (
            <View style={[styles.content, styles.fill, { paddingBottom: insets.bottom }]}>
              {header}
              {children}
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}>
                {header}
                {children}
              </View>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

/** A modal bottom sheet. Its children are mounted only while it is open. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactNode {
  const navigation = use(NavigationContext);
  const toast = useToast();
  const isScreenFocused = useIsScreenFocused();

  // Both would cover the sheet's buttons.
  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    toast.hide();
  }, [isOpen, toast]);

  // The portal is above the navigator, so it would also cover a screen opened from the sheet.
  if (!isOpen || !isScreenFocused) return null;
  return (
    <Portal hostName={SHEET_HOST_NAME}>
      <NavigationContext value={navigation}>
        <SheetLayer {...props} />
      </NavigationContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.sheetHandle,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
