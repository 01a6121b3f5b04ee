import { compareText } from './collections';
import type { Equipment, Exercise, MuscleGroup } from './exercises';
import type { Language } from './language';
import { includesAllTerms, normalizeForSearch, splitSearchTerms } from './search';

export interface ExerciseFilter {
  query: string;
  muscleGroup: MuscleGroup | null;
  equipment: Equipment | null;
}

export const EMPTY_EXERCISE_FILTER: ExerciseFilter = {
  query: '',
  muscleGroup: null,
  equipment: null,
};

export interface ExerciseIndexEntry {
  exercise: Exercise;
  searchText: string;
}

/** Sorted by the name in `language`, which leads `searchText`. */
export function indexExercises(
  exercises: readonly Exercise[],
  language: Language,
): ExerciseIndexEntry[] {
  const otherLanguage = language === 'en' ? 'de' : 'en';
  return exercises
    .map((exercise) => ({
      exercise,
      searchText: normalizeForSearch(`${exercise.name[language]}\n${exercise.name[otherLanguage]}`),
    }))
    .sort((first, second) => compareText(first.searchText, second.searchText));
}

export function searchExercises(
  index: readonly ExerciseIndexEntry[],
  { query, muscleGroup, equipment }: ExerciseFilter,
): Exercise[] {
  const terms = splitSearchTerms(query);
  return index
    .filter(
      ({ exercise, searchText }) =>
        (!muscleGroup || exercise.muscleGroup === muscleGroup) &&
        (!equipment || exercise.equipment === equipment) &&
        includesAllTerms(searchText, terms),
    )
    .map(({ exercise }) => exercise);
}
