import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { addOpacity, colors, fonts, radii, sizes, spacing } from '../theme';
import { useAccent } from './accent';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: LucideIcon;
  /** Replaces an abbreviated `label` for screen readers. */
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  accessibilityLabel,
}: ChipProps) {
  const accent = useAccent();
  const color = isSelected ? accent : colors.textSecondary;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        isSelected && { borderColor: accent, backgroundColor: addOpacity(accent, 0.12) },
      ]}
    >
      {icon && <Icon icon={icon} size={sizes.smallIcon} color={color} />}
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: 272,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlStroke,
  },
  label: { flexShrink: 1, fontFamily: fonts.medium },
  selectedLabel: { fontFamily: fonts.semiBold },
});
