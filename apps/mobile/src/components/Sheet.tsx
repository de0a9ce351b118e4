import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export const IsInSheetContext = createContext(false);

export interface SheetProps {
  isOpen: boolean;
  /** Called by the close button, the backdrop, a downward swipe and Android's back button. */
  onClose: () => void;
  title?: string;
  /** Shown before the title. */
  leading?: ReactNode;
  /** Disables the downward swipe, so that `onClose` can ask before discarding input. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

/** `children` render at the root of the app, outside the contexts of the calling screen. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

/** Presents on mount. `BottomSheetModal` animates itself out when it is unmounted. */
function OpenSheet({
  onClose,
  title,
  leading,
  hasUnsavedChanges,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const requestClose = useCloseRequest(onClose);

  useEffect(() => {
    modalRef.current?.present();
    return () => Keyboard.dismiss();
  }, []);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior="none"
        accessible={false}
        accessibilityRole="none"
        style={[backdropProps.style, styles.backdrop]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={requestClose}
          style={StyleSheet.absoluteFill}
        />
      </BottomSheetBackdrop>
    ),
    [requestClose, styles],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      enablePanDownToClose={!hasUnsavedChanges}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={requestClose}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={requestClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {title ? (
            <View style={styles.header}>
              {leading}
              <AppText role="heading" variant="titleMedium" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon={X} label="Close" size={36} onPress={requestClose} />
            </View>
          ) : null}
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * Returns a stable function that calls `onClose`, and binds it to Android's back button. It does
 * nothing after unmount, so the end of one sheet's exit animation cannot close the next sheet.
 */
function useCloseRequest(onClose: () => void): () => void {
  const onCloseRef = useRef<(() => void) | null>(null);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);

  useEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  return requestClose;
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderRadius: 0,
    backgroundColor: colors.screenBackground,
  },
  handle: { width: 40, height: 5, backgroundColor: colors.inputOutline, opacity: 0.45 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingLeft: spacing.xs },
  title: { flex: 1 },
}));
