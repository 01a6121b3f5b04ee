import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { SaveError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import type { CustomExercise } from '../../domain/exercises';
import { useApp } from '../../hooks/useApp';
import { useSave } from '../../hooks/useSave';
import { saveCustomExercise } from '../../store/exercises';
import { colors, spacing } from '../../theme';

export function ArchiveButton({ exercise }: { exercise: CustomExercise }) {
  const { t } = useTranslation();
  const app = useApp();
  const save = useSave();
  const toggledExercise = { ...exercise, isArchived: !exercise.isArchived };
  return (
    <View style={styles.section}>
      {save.hasFailed && <SaveError onRetry={save.retry} />}
      <Button
        variant="quiet"
        label={t(exercise.isArchived ? 'exercises.restore' : 'exercises.archive')}
        onPress={() => save.run(() => saveCustomExercise(app, toggledExercise))}
      />
      <Text variant="caption" color={colors.textTertiary} isCentered>
        {t('exercises.archivedNote')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xl },
});
