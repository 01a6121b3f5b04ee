import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { addOpacity, colors, spacing } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { useAnnouncement } from './StatusText';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface NoticeProps {
  title?: string;
  message: string;
  icon?: LucideIcon;
  /** For a notice that appears in answer to an action. */
  isAnnounced?: boolean;
  action?: { label: string; onPress: () => void };
}

/** A caution or a banner in the warning colour. */
export function Notice({ title, message, icon = TriangleAlert, isAnnounced, action }: NoticeProps) {
  useAnnouncement(isAnnounced ? message : null);
  return (
    <Card style={styles.notice}>
      <Icon icon={icon} size={20} color={colors.warning} />
      <View style={styles.text}>
        {title && (
          <Text variant="control" color={colors.warning}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={colors.textSecondary}>
          {message}
        </Text>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} color={colors.warning} />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm + spacing.xs,
    borderColor: addOpacity(colors.warning, 0.45),
  },
  text: { flex: 1, gap: spacing.xs },
  action: {
    alignItems: 'flex-start',
    marginLeft: -spacing.sm,
    marginBottom: -spacing.sm - spacing.xs,
  },
});
