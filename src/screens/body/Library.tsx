import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { convertCustomExercise } from '../../domain/exercises';
import { useActiveExercises, useCustomExercises } from '../../hooks/useExercises';
import { ExerciseBrowser } from '../exercises/ExerciseBrowser';

export function Library({ onCreate }: { onCreate: (name: string) => void }) {
  const { t } = useTranslation();
  const activeExercises = useActiveExercises();
  const customExercises = useCustomExercises();
  const archivedExercises = useMemo(
    () => customExercises.filter(({ isArchived }) => isArchived).map(convertCustomExercise),
    [customExercises],
  );
  const [isArchiveSelected, setIsArchiveSelected] = useState(false);
  const hasArchive = archivedExercises.length > 0;

  return (
    <ExerciseBrowser
      exercises={hasArchive && isArchiveSelected ? archivedExercises : activeExercises}
      extraFilter={
        hasArchive && (
          <Chip
            role="checkbox"
            icon={Archive}
            label={t('exercises.archived')}
            isSelected={isArchiveSelected}
            onPress={() => setIsArchiveSelected(!isArchiveSelected)}
          />
        )
      }
      onClearFilters={() => setIsArchiveSelected(false)}
      onCreate={onCreate}
      onSelect={({ id }) => router.navigate(`/exercises/${id}`)}
    />
  );
}
