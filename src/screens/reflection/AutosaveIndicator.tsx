import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { InlineError, SaveError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { type DayTextDraft, selectDraftStatus } from '../../store/dayTextDraft';
import { colors, sizes, spacing } from '../../theme';

/** Sits under the header, where the keyboard cannot cover it. */
export function AutosaveIndicator({ draft }: { draft: DayTextDraft }) {
  const { t } = useTranslation();
  const status = useStore(draft.state, selectDraftStatus);
  return (
    <View style={styles.indicator}>
      {status === 'failed' && <SaveError onRetry={() => void draft.saveNow()} />}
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
