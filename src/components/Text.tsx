import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { colors, typography } from '../theme';

const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: string;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = colors.textPrimary,
  isCentered,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      android_hyphenationFrequency="normal"
      {...props}
      style={[typography[variant], styles.text, { color }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
