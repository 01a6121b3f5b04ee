import { compareText } from './collections';
import type { Equipment, Exercise, MuscleGroup } from './exercises';
import type { Language } from './language';
import { includesAllTerms, normalizeForSearch, splitSearchTerms } from './search';

export interface ExerciseFilter {
  query: string;
  muscleGroup: MuscleGroup | null;
  equipment: Equipment | null;
}

export interface ExerciseIndexEntry {
  exercise: Exercise;
  searchText: string;
}

const SEPARATOR_PATTERN = /[ -]/g;
/** Short words keep their ending, because "ab" for "abs" would match "cable". */
const PLURAL_PATTERN = /(.{3}|up)e?s$/;

/** Sorted by the name in `language`, word by word, so separators are removed after sorting. */
export function indexExercises(
  exercises: readonly Exercise[],
  language: Language,
  listKeywords: (exercise: Exercise) => string[],
): ExerciseIndexEntry[] {
  const otherLanguage = language === 'en' ? 'de' : 'en';
  return exercises
    .map((exercise) => {
      const texts = [
        exercise.name[language],
        exercise.name[otherLanguage],
        ...listKeywords(exercise),
      ];
      return { exercise, searchText: normalizeForSearch(texts.join('\n')) };
    })
    .sort((first, second) => compareText(first.searchText, second.searchText))
    .map((entry) => ({ ...entry, searchText: entry.searchText.replace(SEPARATOR_PATTERN, '') }));
}

/** Ignores hyphens, spaces and a plural ending. */
export function searchExercises(
  index: readonly ExerciseIndexEntry[],
  { query, muscleGroup, equipment }: ExerciseFilter,
): Exercise[] {
  const terms = splitSearchTerms(query).map((term) =>
    term.replace(SEPARATOR_PATTERN, '').replace(PLURAL_PATTERN, '$1'),
  );
  return index
    .filter(
      ({ exercise, searchText }) =>
        (!muscleGroup || exercise.muscleGroup === muscleGroup) &&
        (!equipment || exercise.equipment === equipment) &&
        includesAllTerms(searchText, terms),
    )
    .map(({ exercise }) => exercise);
}
