import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import RBSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durations, radii, sizes, spacing } from '../theme';

/** The height of the library's drag handle with the margins below. */
const HANDLE_HEIGHT = 24;
/** iOS drops a modal that is presented while the previous one is still being dismissed. */
const OPEN_DELAY_MS = 40;

interface SheetFrameProps {
  contentHeight: number;
  isClosing: boolean;
  /** The user dragged, pressed the scrim or pressed Android's back. Returns false to reopen. */
  onDismiss: () => boolean;
  onClosed: () => void;
  children: ReactNode;
}

/** Adapts react-native-raw-bottom-sheet, which is imperative and has a fixed height. */
export function SheetFrame({
  contentHeight,
  isClosing,
  onDismiss,
  onClosed,
  children,
}: SheetFrameProps) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const sheetRef = useRef<ComponentRef<typeof RBSheet>>(null);
  const [isPresentable, setIsPresentable] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsPresentable(true), OPEN_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  // `open` animates to the current height, so it also resizes an open sheet.
  useEffect(() => {
    if (isPresentable && !isClosing) sheetRef.current?.open();
  }, [isPresentable, isClosing, contentHeight]);

  useEffect(() => {
    if (isClosing) sheetRef.current?.close();
  }, [isClosing]);

  // The library's drag handler keeps the `onClose` of the first render.
  const closeHandlerRef = useRef(onClosed);
  useEffect(() => {
    closeHandlerRef.current = () => {
      if (isClosing || onDismiss()) onClosed();
      else sheetRef.current?.open();
    };
  });

  return (
    <RBSheet
      ref={sheetRef}
      height={contentHeight + HANDLE_HEIGHT}
      openDuration={durations.normal}
      closeDuration={durations.fast}
      draggable
      closeOnPressBack
      onClose={() => closeHandlerRef.current()}
      customModalProps={{ statusBarTranslucent: true, navigationBarTranslucent: true }}
      // On Android the avoiding view cannot see a modal's keyboard, so `keyboardHeight` pads it.
      customAvoidingViewProps={{ behavior: Platform.OS === 'ios' ? 'padding' : undefined }}
      customStyles={{
        wrapper: [
          styles.scrim,
          { paddingTop: insets.top + spacing.sm, paddingBottom: keyboardHeight },
        ],
        container: [styles.container, isClosing && styles.closing],
        draggableIcon: styles.handle,
      }}
    >
      {children}
    </RBSheet>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  container: {
    // Shrinks when the content is taller than the space above the keyboard.
    flexShrink: 1,
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    backgroundColor: colors.sheetBackground,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  closing: { pointerEvents: 'none' },
  handle: { width: 44, height: 4, margin: 10, backgroundColor: colors.controlStroke },
});
