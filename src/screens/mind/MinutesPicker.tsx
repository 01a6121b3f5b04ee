import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { PRACTICE_MINUTES, type PracticeMinutes } from '../../domain/practices';
import { addOpacity, colors, createGlow, radii, spacing } from '../../theme';

/** Five options share one line, also on the smallest phones. */
const MAX_FONT_SCALE = 1.2;

interface MinutesPickerProps {
  value: PracticeMinutes;
  onChange: (minutes: PracticeMinutes) => void;
}

export function MinutesPicker({ value, onChange }: MinutesPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('practices.duration')} style={styles.picker}>
      {PRACTICE_MINUTES.map((minutes) => {
        const isSelected = minutes === value;
        return (
          <Touchable
            key={minutes}
            role="radio"
            aria-label={t('common.minutes', { count: minutes })}
            aria-checked={isSelected}
            onPress={() => onChange(minutes)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Text
              variant="figure"
              color={isSelected ? colors.textPrimary : colors.textSecondary}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {minutes}
            </Text>
            <Text
              variant="label"
              color={isSelected ? colors.sit : colors.textTertiary}
              maxFontSizeMultiplier={1}
              style={styles.unit}
            >
              {t('practices.minuteUnit')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  option: {
    flex: 1,
    maxWidth: 60,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlStroke,
  },
  selectedOption: {
    borderWidth: 2,
    borderColor: colors.sit,
    backgroundColor: addOpacity(colors.sit, 0.12),
    boxShadow: createGlow(colors.sit),
  },
  unit: { marginTop: -spacing.xs },
});
