import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '../../components/Notice';
import { useApp } from '../../hooks/useApp';
import { requestNotificationPermission } from '../../store/notifications';
import { spacing } from '../../theme';

export function PermissionBanner({ hasReminders }: { hasReminders: boolean }) {
  const { t } = useTranslation();
  const app = useApp();
  const permission = useStore(app.notificationPermission);
  if (permission === 'granted' || (permission === 'undetermined' && !hasReminders)) return null;

  // iOS lists notifications in the app's settings only after it has prompted once.
  const action =
    permission === 'denied'
      ? { label: t('reminders.openSettings'), onPress: app.services.systemSettings.openAppSettings }
      : { label: t('reminders.allow'), onPress: () => void requestNotificationPermission(app) };
  return (
    <View style={styles.banner}>
      <Notice
        icon={BellOff}
        title={t('reminders.deniedTitle')}
        message={t('reminders.deniedMessage')}
        action={action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
