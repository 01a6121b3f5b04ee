import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { colors } from '../theme';
import { useAccent } from './accent';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isActive?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isActive, isDisabled }: IconButtonProps) {
  const accent = useAccent();
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <Icon icon={icon} color={isActive ? accent : colors.textSecondary} isFilled={isActive} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
