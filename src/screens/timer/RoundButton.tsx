import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { addOpacity, colors, createGlow, radii, spacing } from '../../theme';

interface RoundButtonProps {
  icon: LucideIcon;
  label: string;
  variant: 'filled' | 'outline' | 'quiet';
  onPress: () => void;
}

export function RoundButton({ icon, label, variant, onPress }: RoundButtonProps) {
  const isFilled = variant === 'filled';
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <View style={[styles.circle, styles[variant]]}>
        <Icon
          icon={icon}
          size={24}
          color={isFilled ? colors.textOnAccent : colors.textPrimary}
          isFilled={isFilled}
        />
      </View>
      <Text variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 72, alignItems: 'center', gap: spacing.sm },
  circle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.sit,
  },
  filled: { backgroundColor: colors.sit, boxShadow: createGlow(colors.sit) },
  outline: { backgroundColor: addOpacity(colors.sit, 0.1), boxShadow: createGlow(colors.sit) },
  quiet: { borderColor: colors.controlStroke },
});
