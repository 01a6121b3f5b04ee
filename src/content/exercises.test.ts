import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { getBundledExercise, listBundledExercises } from './exercises';
import {
  EQUIPMENT_TYPES,
  MEASUREMENT_TYPES,
  MOVEMENT_PATTERNS,
  MUSCLE_GROUPS,
  type Exercise,
} from '../domain/exercises';
import { LANGUAGES } from '../domain/language';

const EXERCISE_DIRECTORY = path.join(__dirname, '../../assets/content/exercises');

const textSchema = v.pipe(v.string(), v.nonEmpty());
const textListsSchema = v.strictObject({ en: v.array(textSchema), de: v.array(textSchema) });
const exerciseSchema: v.GenericSchema<Exercise> = v.strictObject({
  id: v.pipe(v.string(), v.regex(/^[a-z]+(-[a-z]+)*$/)),
  name: v.strictObject({ en: textSchema, de: textSchema }),
  instructions: textListsSchema,
  cues: textListsSchema,
  muscleGroup: v.picklist(MUSCLE_GROUPS),
  secondaryMuscles: v.array(v.picklist(MUSCLE_GROUPS)),
  equipment: v.picklist(EQUIPMENT_TYPES),
  measurementType: v.picklist(MEASUREMENT_TYPES),
  movementPattern: v.picklist(MOVEMENT_PATTERNS),
  isSteadyCardio: v.optional(v.literal(true)),
  isPerSide: v.boolean(),
});

const exercises = listBundledExercises();

function findIds(predicate: (exercise: Exercise) => boolean): string[] {
  return exercises.filter(predicate).map(({ id }) => id);
}

function findDuplicates(values: readonly string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('the exercise library', () => {
  test('includes the exercises of every JSON file', () => {
    const fileExercises = readdirSync(EXERCISE_DIRECTORY).flatMap(
      (fileName) =>
        JSON.parse(readFileSync(path.join(EXERCISE_DIRECTORY, fileName), 'utf8')) as Exercise[],
    );

    expect(exercises).toHaveLength(fileExercises.length);
  });

  test('matches the Exercise schema', () => {
    expect(findIds((exercise) => !v.is(exerciseSchema, exercise))).toEqual([]);
  });

  test('has at least 300 exercises', () => {
    expect(exercises.length).toBeGreaterThanOrEqual(300);
  });

  test('has at least 80 bodyweight exercises', () => {
    expect(findIds(({ equipment }) => equipment === 'bodyweight').length).toBeGreaterThanOrEqual(
      80,
    );
  });

  test('covers every equipment type', () => {
    expect(new Set(exercises.map(({ equipment }) => equipment))).toEqual(new Set(EQUIPMENT_TYPES));
  });

  test('covers every muscle group', () => {
    expect(new Set(exercises.map(({ muscleGroup }) => muscleGroup))).toEqual(
      new Set(MUSCLE_GROUPS),
    );
  });

  test.each(MOVEMENT_PATTERNS)('has at least two %s exercises to swap between', (pattern) => {
    expect(
      findIds(({ movementPattern }) => movementPattern === pattern).length,
    ).toBeGreaterThanOrEqual(2);
  });

  test('has unique ids', () => {
    expect(findDuplicates(exercises.map(({ id }) => id))).toEqual([]);
  });

  test('never lists the primary muscle group as secondary', () => {
    expect(
      findIds(({ muscleGroup, secondaryMuscles }) => secondaryMuscles.includes(muscleGroup)),
    ).toEqual([]);
  });

  test('has the same step count in both languages', () => {
    expect(
      findIds(({ instructions }) => instructions.en.length !== instructions.de.length),
    ).toEqual([]);
  });

  test('has only ASCII in its English text', () => {
    expect(
      findIds(({ name, instructions, cues }) =>
        /[^ -~]/.test([name.en, ...instructions.en, ...cues.en].join(' ')),
      ),
    ).toEqual([]);
  });
});

describe.each(LANGUAGES)('the exercise text in %s', (language) => {
  test('has unique names', () => {
    expect(findDuplicates(exercises.map(({ name }) => name[language].toLowerCase()))).toEqual([]);
  });

  test('has three to five steps per exercise', () => {
    expect(
      findIds(({ instructions }) => ![3, 4, 5].includes(instructions[language].length)),
    ).toEqual([]);
  });

  test('has two or three cues per exercise', () => {
    expect(findIds(({ cues }) => ![2, 3].includes(cues[language].length))).toEqual([]);
  });

  test('shares no step between exercises', () => {
    expect(findDuplicates(exercises.flatMap(({ instructions }) => instructions[language]))).toEqual(
      [],
    );
  });

  test('shares no cue between exercises', () => {
    expect(findDuplicates(exercises.flatMap(({ cues }) => cues[language]))).toEqual([]);
  });
});

describe('getBundledExercise', () => {
  test('returns the exercise with the given id', () => {
    expect(getBundledExercise('push-up')?.id).toBe('push-up');
  });

  test('returns undefined for an unknown id', () => {
    expect(getBundledExercise('unknown')).toBeUndefined();
  });
});
