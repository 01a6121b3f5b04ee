import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';

const STEPS = [1, 2, 3, 4];

export function StepDots({ step }: { step: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.step', { step, stepCount: STEPS.length })}
      style={styles.dots}
    >
      {STEPS.map((dotStep) => (
        <View key={dotStep} style={[styles.dot, dotStep === step && styles.currentDot]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.textTertiary,
  },
  currentDot: { backgroundColor: colors.primary, borderColor: colors.primary },
});
