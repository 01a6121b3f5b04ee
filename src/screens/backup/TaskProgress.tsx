import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { colors, createGlow, radii, spacing } from '../../theme';

interface TaskProgressProps {
  label: string;
  percent: number;
}

/** Takes the place of the button that started the work, at the same height. */
export function TaskProgress({ label, percent }: TaskProgressProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text variant="caption" color={colors.textSecondary} isCentered>
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: 52, justifyContent: 'center', gap: spacing.sm },
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.cardStroke },
  fill: {
    height: 4,
    minWidth: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: createGlow(colors.primary),
  },
});
