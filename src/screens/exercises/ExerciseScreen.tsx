import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchiveButton } from './ArchiveButton';
import { CustomExerciseSheet } from './CustomExerciseSheet';
import { ExerciseHistory } from './ExerciseHistory';
import { Instructions } from './Instructions';
import { MuscleCard } from './MuscleCard';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { getBundledExercise } from '../../content/exercises';
import { convertCustomExercise } from '../../domain/exercises';
import { useCustomExercises } from '../../hooks/useExercises';
import { joinDetails } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { colors } from '../../theme';
import { NotFoundScreen } from '../errors/NotFoundScreen';

export function ExerciseScreen() {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [isEditing, setIsEditing] = useState(false);
  const customExercise = useCustomExercises().find((candidate) => candidate.id === id);
  const exercise = customExercise ? convertCustomExercise(customExercise) : getBundledExercise(id);
  if (!exercise) return <NotFoundScreen />;

  const editAction = {
    icon: Pencil,
    label: t('exercises.edit'),
    onPress: () => setIsEditing(true),
  };
  return (
    <Screen
      accent={colors.train}
      header={
        <Header
          hasBackButton
          eyebrow={t(`exercises.equipmentTypes.${exercise.equipment}`)}
          title={exercise.name[language]}
          subtitle={joinDetails(
            t(`exercises.movementPatterns.${exercise.movementPattern}`),
            exercise.isPerSide && t('exercises.perSide'),
            customExercise?.isArchived && t('exercises.archived'),
          )}
          action={customExercise && editAction}
        />
      }
      sheet={
        customExercise &&
        isEditing && (
          <CustomExerciseSheet exercise={customExercise} onClose={() => setIsEditing(false)} />
        )
      }
    >
      <MuscleCard exercise={exercise} />
      <Instructions exercise={exercise} />
      <ExerciseHistory exerciseId={exercise.id} />
      {customExercise && <ArchiveButton exercise={customExercise} />}
    </Screen>
  );
}
