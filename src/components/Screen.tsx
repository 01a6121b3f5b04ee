import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../theme';
import { AccentContext } from './accent';
import { ScreenBody } from './ScreenBody';
import { TapGuard } from './TapGuard';

/** Drawn over the bottom of the content, which keeps it clear of the footer and the tab bar. */
export const ToastSlotContext = createContext<ReactNode>(null);

/** True inside the tabs, whose bar already covers the bottom inset. */
export const HasTabBarContext = createContext(false);

interface ScreenProps {
  accent?: string;
  header?: ReactNode;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  /** The open sheet, kept outside the scroll view so that it never loses a tap to it. */
  sheet?: ReactNode;
  /** False when the content is a list that scrolls itself and applies its own margins. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  accent = colors.primary,
  header,
  footer,
  sheet,
  isScrollable = true,
  children,
}: ScreenProps) {
  const toast = use(ToastSlotContext);
  const insets = useSafeAreaInsets();
  const bottomInset = footer ? Math.max(insets.bottom, spacing.md) : insets.bottom;
  const paddingBottom = use(HasTabBarContext) ? 0 : bottomInset;

  return (
    <AccentContext value={accent}>
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>
        {header}
        <View style={styles.content}>
          {isScrollable ? <ScreenBody>{children}</ScreenBody> : children}
          {toast}
        </View>
        {footer && <TapGuard style={styles.footer}>{footer}</TapGuard>}
        {sheet}
      </View>
    </AccentContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  content: { flex: 1 },
  footer: {
    gap: spacing.sm + spacing.xs,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.sm + spacing.xs,
  },
});
