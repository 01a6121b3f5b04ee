import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { IconButton } from './IconButton';
import { SheetBody } from './SheetBody';
import { SheetFrame } from './SheetFrame';
import { StatusText } from './StatusText';
import { Text } from './Text';
import type { SheetController } from './useSheet';

interface SheetProps {
  sheet: SheetController;
  title: string;
  /** Stays visible above the keyboard while the content scrolls. */
  footer?: ReactNode;
  /** Called on dismissal. True makes the sheet ask before it closes. */
  hasUnsavedInput?: () => boolean;
  /** Keeps the sheet open during work that must not be interrupted. */
  isLocked?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is as tall as its content, and scrolls when that does not fit. */
export function Sheet({
  sheet,
  title,
  footer,
  hasUnsavedInput,
  isLocked = false,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);

  function confirmDismissal(): boolean {
    const needsConfirmation = hasUnsavedInput?.() ?? false;
    setIsAskingToDiscard(needsConfirmation);
    return !needsConfirmation && !isLocked;
  }

  function requestClose() {
    if (confirmDismissal()) sheet.close();
  }

  const discardQuestion = (
    <>
      <StatusText isCentered>{t('common.discardQuestion')}</StatusText>
      <ButtonRow>
        <Button variant="quiet" isDestructive label={t('common.discard')} onPress={sheet.close} />
        <Button label={t('common.keepEditing')} onPress={() => setIsAskingToDiscard(false)} />
      </ButtonRow>
    </>
  );

  return (
    <SheetFrame
      contentHeight={headerHeight + bodyHeight + footerHeight}
      isClosing={sheet.isClosing}
      onDismiss={confirmDismissal}
      onClosed={sheet.handleClosed}
    >
      <View accessibilityViewIsModal onAccessibilityEscape={requestClose} style={styles.sheet}>
        <View
          style={styles.header}
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          <Text
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={1.3}
            numberOfLines={3}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton
            icon={X}
            label={t('common.close')}
            onPress={requestClose}
            isDisabled={isLocked}
          />
        </View>
        <SheetBody onContentHeightChange={setBodyHeight}>{children}</SheetBody>
        <View
          style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {isAskingToDiscard ? discardQuestion : footer}
        </View>
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.screenMargin,
    paddingRight: spacing.sm + spacing.xs,
  },
  title: { flex: 1 },
  footer: {
    gap: spacing.sm + spacing.xs,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.sm + spacing.xs,
  },
});
