import { type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { ScrollToViewContext, useScrollToView } from './scrollToView';
import { sizes, spacing } from '../theme';

interface SheetBodyProps {
  onContentHeightChange: (height: number) => void;
  children: ReactNode;
}

/** The keyboard shrinks the sheet after an input has taken focus, so the body scrolls back to it. */
export function SheetBody({ onContentHeightChange, children }: SheetBodyProps) {
  const { scrollRef, contentRef, scrollToView } = useScrollToView<ScrollView>();

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      // The library's type omits the null that it returns when no input has focus.
      const input = TextInput.State.currentlyFocusedInput() as View | null;
      if (input) scrollToView(input);
    });
    return () => subscription.remove();
  }, [scrollToView]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onContentSizeChange={(_width, height) => onContentHeightChange(height)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
});
