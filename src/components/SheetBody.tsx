import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { sizes, spacing } from '../theme';

/** Leaves room for the label above the focused input. */
const LABEL_HEIGHT = 32;

interface SheetBodyProps {
  onContentHeightChange: (height: number) => void;
  children: ReactNode;
}

/** The keyboard shrinks the sheet after an input has taken focus, so the body scrolls back to it. */
export function SheetBody({ onContentHeightChange, children }: SheetBodyProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // The library's type omits the null that it returns when no input has focus.
      const input = TextInput.State.currentlyFocusedInput() as View | null;
      if (!input || !contentRef.current) return;
      input.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: top - LABEL_HEIGHT }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onContentSizeChange={(_width, height) => onContentHeightChange(height)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
});
