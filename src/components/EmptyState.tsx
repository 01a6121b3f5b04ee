import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  message: string;
  /** Omitted when the screen's footer already offers the next step. */
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, message, action }: EmptyStateProps) {
  return (
    <View style={styles.emptyState}>
      <View style={styles.circle}>
        <Icon icon={icon} size={28} />
      </View>
      <Text color={colors.textSecondary} isCentered style={styles.message}>
        {message}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button variant="outline" {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyState: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
  circle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.cardStroke,
    backgroundColor: colors.cardFill,
  },
  message: { paddingHorizontal: spacing.md },
  action: { minWidth: 200, maxWidth: '100%' },
});
