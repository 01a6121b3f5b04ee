import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps extends AccessibilityProps {
  title: string;
  /** A small line above the title, in the rail's colour. */
  label?: string;
  subtitle?: string;
  railColor?: string;
  /** Limits the title and the subtitle, for text of unbounded length. */
  maxLines?: number;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. Must not be a control if the row is pressable. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Row({
  title,
  label,
  subtitle,
  railColor,
  maxLines,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: RowProps) {
  const content = (
    <>
      {leading}
      {railColor && <View style={[styles.rail, { backgroundColor: railColor }]} />}
      <View style={styles.text}>
        {label && (
          <Text variant="label" color={railColor ?? colors.textTertiary}>
            {label}
          </Text>
        )}
        <Text variant="subheading" numberOfLines={maxLines} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {subtitle && (
          <Text
            variant="caption"
            color={colors.textSecondary}
            numberOfLines={maxLines}
            maxFontSizeMultiplier={1.75}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined && onPress ? <Icon icon={ChevronRight} size={18} /> : trailing}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: spacing.sm + spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  rail: { width: 4, alignSelf: 'stretch', borderRadius: 2 },
  text: { flex: 1, gap: 1 },
});
