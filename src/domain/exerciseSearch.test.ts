import { type ExerciseFilter, indexExercises, searchExercises } from './exerciseSearch';
import { listBundledExercises } from '../content/exercises';

const index = indexExercises(listBundledExercises(), 'en', ({ muscleGroup, equipment }) => [
  muscleGroup,
  equipment,
]);

function searchIds(filter: Partial<ExerciseFilter>): string[] {
  return searchExercises(index, { query: '', muscleGroup: null, equipment: null, ...filter }).map(
    ({ id }) => id,
  );
}

test.each(['ROMANIAN', 'rumänisches', 'rumanisches', 'kreuzheben rumaenisch'])(
  '"%s" finds the Romanian deadlift',
  (query) => {
    expect(searchIds({ query })).toContain('barbell-romanian-deadlift');
  },
);

test.each([
  ['pushup', 'push-up'],
  ['push ups', 'push-up'],
  ['pullup', 'pull-up'],
  ['squats', 'squat'],
  ['dead-lifts', 'deadlift'],
  ['crunches', 'crunch'],
])('"%s" finds what "%s" finds', (query, spelling) => {
  const expectedIds = searchIds({ query: spelling });
  expect(expectedIds).not.toEqual([]);
  expect(searchIds({ query })).toEqual(expect.arrayContaining(expectedIds));
});

test.each([
  ['chest', 'barbell-bench-press'],
  ['dumbbell', 'dumbbell-goblet-squat'],
])('the keyword "%s" finds %s', (query, expectedId) => {
  expect(searchIds({ query })).toContain(expectedId);
});

test('the query and the equipment filter combine', () => {
  expect(searchIds({ query: 'romanian', equipment: 'band' })).toEqual(['band-romanian-deadlift']);
});

test('the muscle group filter excludes other groups', () => {
  expect(searchIds({ query: 'romanian', muscleGroup: 'chest' })).toEqual([]);
});
