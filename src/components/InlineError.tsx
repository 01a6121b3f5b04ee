import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { StatusText } from './StatusText';
import { TextButton } from './TextButton';

export function InlineError({ message }: { message: string }) {
  return (
    <View style={styles.error}>
      <Icon icon={CircleAlert} size={sizes.smallIcon} color={colors.error} />
      <StatusText variant="caption" color={colors.error} style={styles.message}>
        {message}
      </StatusText>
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
