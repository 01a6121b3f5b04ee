import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { colors, sizes } from '../theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: string;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  size = sizes.icon,
  color = colors.textTertiary,
  isFilled,
}: IconProps) {
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={color}
        strokeWidth={sizes.iconStroke}
        fill={isFilled ? color : 'none'}
      />
    </View>
  );
}
