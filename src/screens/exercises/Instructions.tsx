import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import type { Exercise } from '../../domain/exercises';
import { useFormatter } from '../../i18n/useFormatter';
import { colors, fonts, spacing } from '../../theme';

function ListLine({ marker, text }: { marker: string; text: string }) {
  return (
    <View accessible style={styles.line}>
      <Text color={colors.train} style={styles.marker}>
        {marker}
      </Text>
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

export function Instructions({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const steps = exercise.instructions[language];
  const cues = exercise.cues[language];
  return (
    <>
      <SectionLabel text={t('exercises.steps')} />
      {steps.length === 0 && <Text color={colors.textSecondary}>{t('exercises.noSteps')}</Text>}
      {steps.map((step, index) => (
        <ListLine key={index} marker={String(index + 1)} text={step} />
      ))}
      {cues.length > 0 && <SectionLabel text={t('exercises.cues')} />}
      {cues.map((cue) => (
        <ListLine key={cue} marker="–" text={cue} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs },
  marker: { minWidth: spacing.md, fontFamily: fonts.semiBold },
  text: { flex: 1 },
});
