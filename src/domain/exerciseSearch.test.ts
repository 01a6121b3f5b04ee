import {
  EMPTY_EXERCISE_FILTER,
  type ExerciseFilter,
  indexExercises,
  searchExercises,
} from './exerciseSearch';
import { listBundledExercises } from '../content/exercises';

const index = indexExercises(listBundledExercises(), 'en');

function searchIds(filter: Partial<ExerciseFilter>): string[] {
  return searchExercises(index, { ...EMPTY_EXERCISE_FILTER, ...filter }).map(({ id }) => id);
}

test.each(['ROMANIAN', 'rumänisches', 'rumanisches', 'kreuzheben rumaenisch'])(
  '"%s" finds the Romanian deadlift',
  (query) => {
    expect(searchIds({ query })).toContain('barbell-romanian-deadlift');
  },
);

test('the query and the equipment filter combine', () => {
  expect(searchIds({ query: 'romanian', equipment: 'band' })).toEqual(['band-romanian-deadlift']);
});

test('the muscle group filter excludes other groups', () => {
  expect(searchIds({ query: 'romanian', muscleGroup: 'chest' })).toEqual([]);
});
