import { StyleSheet } from 'react-native';

import { colors, createGlow, radii, spacing } from '../theme';
import { useAccent } from './accent';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one `filled` button. */
  variant?: 'filled' | 'outline' | 'quiet';
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  isDestructive,
  isDisabled,
}: ButtonProps) {
  const accent = useAccent();
  const color = isDestructive ? colors.error : accent;
  const accentStyle = { borderColor: color, boxShadow: createGlow(color) };
  const { style, labelColor } = {
    filled: { style: { ...accentStyle, backgroundColor: color }, labelColor: colors.textOnAccent },
    outline: { style: accentStyle, labelColor: color },
    quiet: { style: null, labelColor: isDestructive ? color : colors.textSecondary },
  }[variant];

  return (
    <Touchable onPress={onPress} disabled={isDisabled} style={[styles.pill, style]}>
      <Text variant="button" color={labelColor} isCentered maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlStroke,
  },
});
