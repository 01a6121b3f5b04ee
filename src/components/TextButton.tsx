import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  color?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = colors.textSecondary,
}: TextButtonProps) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      {icon && <Icon icon={icon} size={sizes.smallIcon} color={color} />}
      <Text variant="control" color={color} maxFontSizeMultiplier={1.6} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  label: { flexShrink: 1 },
});
