import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';

interface TickProps {
  isChecked: boolean;
  color: string;
}

/** Decorative: the control around it states whether it is checked. */
export function Tick({ isChecked, color }: TickProps) {
  return (
    <View
      aria-hidden
      style={[styles.circle, isChecked && { backgroundColor: color, borderColor: color }]}
    >
      {isChecked && <Check size={15} strokeWidth={3} color={colors.textOnAccent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.textTertiary,
  },
});
