import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

export function InlineError({ message }: { message: string }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View style={styles.error}>
      <Icon icon={CircleAlert} size={sizes.smallIcon} color={colors.error} />
      <Text role="alert" variant="caption" color={colors.error} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

export function SaveError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.saveError}>
      <InlineError message={t('common.couldNotSave')} />
      <TextButton label={t('common.retry')} color={colors.textPrimary} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flexShrink: 1 },
  saveError: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
