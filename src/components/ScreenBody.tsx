import type { ComponentRef, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ScrollToViewContext, useScrollToView } from './scrollToView';
import { sizes, spacing } from '../theme';

/** Keeps a field's error or counter visible between the caret and the keyboard. */
const KEYBOARD_OFFSET = 72;

/** The scrolling content of a screen, inside the screen margins. */
export function ScreenBody({ children }: { children: ReactNode }) {
  const { scrollRef, contentRef, scrollToView } =
    useScrollToView<ComponentRef<typeof KeyboardAwareScrollView>>();
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
});
