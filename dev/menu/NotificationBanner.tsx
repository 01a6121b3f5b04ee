import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { StandIns } from './standIns';
import { Icon } from '../../src/components/Icon';
import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import { SECOND_MS, toClockTime } from '../../src/domain/dates';
import { TIMER_NOTIFICATION_ID } from '../../src/services/notifier';
import { colors, radii, sizes, spacing } from '../../src/theme';
import type { FiredNotification } from '../../test/fakes/notifier';

const BANNER_DURATION_MS = 10 * SECOND_MS;

/** Shows what the phone would show when a notification comes due. */
export function NotificationBanner({ standIns }: { standIns: StandIns }) {
  const { notifier, appLifecycle } = standIns.services;
  const insets = useSafeAreaInsets();
  const [notification, setNotification] = useState<FiredNotification | null>(null);

  useEffect(() => {
    const interval = setInterval(() => {
      const dueNotification = notifier
        .fireDueNotifications()
        .findLast(({ id }) => id !== TIMER_NOTIFICATION_ID || !appLifecycle.isForeground());
      if (dueNotification) setNotification(dueNotification);
    }, SECOND_MS);
    return () => clearInterval(interval);
  }, [notifier, appLifecycle]);

  useEffect(() => {
    if (!notification) return;
    const timeout = setTimeout(() => setNotification(null), BANNER_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [notification]);

  if (!notification) return null;
  return (
    <Touchable
      style={[styles.banner, { top: insets.top + spacing.sm }]}
      onPress={() => {
        setNotification(null);
        notifier.pressNotification(notification.id);
      }}
    >
      <Icon icon={Bell} color={colors.primary} />
      <Text variant="subheading" numberOfLines={2} style={styles.label}>
        {notification.label}
      </Text>
      <Text variant="caption" color={colors.textSecondary}>
        {toClockTime(notification.date)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    width: '94%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardStroke,
    backgroundColor: colors.toastBackground,
  },
  label: { flex: 1 },
});
