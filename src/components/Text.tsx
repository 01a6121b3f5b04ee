import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  PixelRatio,
  Platform,
  StyleSheet,
  type TextStyle,
} from 'react-native';

import { colors, typography } from '../theme';

const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: string;
  isCentered?: boolean;
}

function scaleMetrics(
  { fontSize, lineHeight, letterSpacing }: TextStyle,
  scale: number,
): TextStyle {
  return {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
    letterSpacing: letterSpacing && letterSpacing * scale,
  };
}

export function Text({
  variant = 'body',
  color = colors.textPrimary,
  isCentered,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const maxScale = maxFontSizeMultiplier ?? MAX_FONT_SCALE;
  const textStyle = [
    typography[variant],
    styles.text,
    { color },
    isCentered && styles.centered,
    style,
  ];
  // Android limits only the font size, and would still scale line height and tracking in full.
  const isScaledHere = Platform.OS === 'android' && PixelRatio.getFontScale() > maxScale;

  return (
    <NativeText
      android_hyphenationFrequency="normal"
      {...props}
      allowFontScaling={!isScaledHere}
      maxFontSizeMultiplier={maxScale}
      style={[textStyle, isScaledHere && scaleMetrics(StyleSheet.flatten(textStyle), maxScale)]}
    />
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
