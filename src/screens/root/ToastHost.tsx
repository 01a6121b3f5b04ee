import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import { StatusText } from '../../components/StatusText';
import { TextButton } from '../../components/TextButton';
import { useApp } from '../../hooks/useApp';
import { dismissToast } from '../../store/toast';
import { colors, durations, radii, spacing } from '../../theme';

const TOAST_DURATION_MS = 8000;

/** Every screen mounts one, and the focused screen shows the toast. */
export function ToastHost() {
  const { t } = useTranslation();
  const app = useApp();
  const isFocused = useIsFocused();
  const toast = useStore(app.toast, (state) => (isFocused ? state : null));

  useEffect(() => {
    if (!toast || toast.isError) return;
    const timeout = setTimeout(() => dismissToast(app), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [app, toast]);

  if (!toast) return null;
  const { message, action, isError } = toast;

  function runAction() {
    dismissToast(app);
    action?.onPress();
  }

  return (
    <Animated.View entering={FadeInDown.duration(durations.normal)} style={styles.toast}>
      <View style={styles.content}>
        <StatusText
          variant="caption"
          color={isError ? colors.error : colors.textPrimary}
          style={styles.message}
        >
          {message}
        </StatusText>
        {action && <TextButton label={action.label} color={colors.primary} onPress={runAction} />}
      </View>
      <IconButton icon={X} label={t('common.dismiss')} onPress={() => dismissToast(app)} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    bottom: spacing.sm,
    left: spacing.md,
    right: spacing.md,

    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardStroke,
    backgroundColor: colors.toastBackground,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  message: { flexGrow: 1, paddingLeft: spacing.sm + spacing.xs, paddingVertical: spacing.sm },
});
