import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlineError, SaveError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import type { DraftStatus } from '../../store/dayTextDraft';
import { colors, sizes, spacing } from '../../theme';

interface AutosaveIndicatorProps {
  status: DraftStatus;
  onRetry: () => void;
}

/** Sits under the header, where the keyboard cannot cover it. */
export function AutosaveIndicator({ status, onRetry }: AutosaveIndicatorProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.indicator}>
      {status === 'failed' && <SaveError onRetry={onRetry} />}
      {status === 'too_long' && <InlineError message={t('reflection.notSaved')} />}
      {status === 'saved' && (
        <Text variant="label" color={colors.textTertiary} isCentered maxFontSizeMultiplier={1.3}>
          {t('reflection.saved')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    // A fixed height for "Saved", so that the text does not move when it appears.
    minHeight: spacing.xl,
    justifyContent: 'center',
    marginTop: -spacing.sm - spacing.xs,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.sm,
  },
});
