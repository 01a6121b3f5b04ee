import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecords } from './useRecords';
import { getBundledExercise, listBundledExercises } from '../content/exercises';
import type { IsoDate } from '../domain/dates';
import { type ExerciseDay, findLastTimeSets, listExerciseDays } from '../domain/exerciseHistory';
import {
  convertCustomExercise,
  createCustomExercise,
  type CustomExercise,
  type Exercise,
} from '../domain/exercises';
import type { SetLog } from '../domain/sessions';
import { selectMonthlyLists } from '../store/selectors';

export function useCustomExercises(): readonly CustomExercise[] {
  return useRecords(({ undated }) => undated.customExercise);
}

/** The bundled exercises and the user's own that are not archived. */
export function useActiveExercises(): readonly Exercise[] {
  const customExercises = useCustomExercises();
  return useMemo(
    () => [
      ...listBundledExercises(),
      ...customExercises.filter(({ isArchived }) => !isArchived).map(convertCustomExercise),
    ],
    [customExercises],
  );
}

/** An id whose custom exercise could not be read gets a generic exercise, so its sets still show. */
export function useExerciseLookup(): (exerciseId: string) => Exercise {
  const { t } = useTranslation();
  const customExercises = useCustomExercises();
  return (exerciseId) =>
    getBundledExercise(exerciseId) ??
    convertCustomExercise(
      customExercises.find(({ id }) => id === exerciseId) ??
        createCustomExercise(exerciseId, t('exercises.unknown')),
    );
}

/** Newest first. Grows while the history loads. */
export function useExerciseDays(exerciseId: string): ExerciseDay[] {
  return useRecords((state) => listExerciseDays(selectMonthlyLists(state, 'setLog'), exerciseId));
}

export function useLastTimeSets(exerciseId: string, date: IsoDate): readonly SetLog[] {
  return useRecords((state) =>
    findLastTimeSets(selectMonthlyLists(state, 'setLog'), exerciseId, date),
  );
}
