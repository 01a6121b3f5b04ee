import { getBundledExercise } from './exercises';
import { getProgrammeDay, getRotation, listRotations } from './programme';
import {
  estimateMinutes,
  LEVELS,
  PROGRAMME_DAY_COUNT,
  type ExerciseTarget,
} from '../domain/programme';

const rotations = listRotations();
const days = LEVELS.flatMap((level) =>
  Array.from({ length: PROGRAMME_DAY_COUNT }, (_, index) => getProgrammeDay(level, index + 1)),
);

describe('getProgrammeDay', () => {
  test.each(LEVELS)('returns each %s day under its own dayIndex', (level) => {
    for (let dayIndex = 1; dayIndex <= PROGRAMME_DAY_COUNT; dayIndex++) {
      expect(getProgrammeDay(level, dayIndex)).toMatchObject({ level, dayIndex });
    }
  });

  test.each([0, 366, 1.5])('throws a RangeError for dayIndex %d', (dayIndex) => {
    expect(() => getProgrammeDay('beginner', dayIndex)).toThrow(RangeError);
  });
});

describe('getRotation', () => {
  test('returns each rotation under its own id', () => {
    for (const rotation of rotations) expect(getRotation(rotation.id)).toBe(rotation);
  });

  test('returns undefined for an unknown id', () => {
    expect(getRotation('unknown')).toBeUndefined();
  });
});

describe('programme days', () => {
  test('have day and phase names with no word over 14 letters', () => {
    const names = days.flatMap(({ name, phase }) => [name.en, name.de, phase.en, phase.de]);

    expect(names.filter((name) => /\S{15}/.test(name))).toEqual([]);
  });

  test('have a phase name in both languages', () => {
    expect(days.filter(({ phase }) => !phase.en || !phase.de)).toEqual([]);
  });
});

describe('rotations', () => {
  test('number at least 12', () => {
    expect(rotations.length).toBeGreaterThanOrEqual(12);
  });

  test('have a description in both languages', () => {
    expect(rotations.filter(({ description }) => !description.en || !description.de)).toEqual([]);
  });

  test('last 10 to 30 minutes', () => {
    expect(rotations.filter(({ minutes }) => minutes < 10 || minutes > 30)).toEqual([]);
  });

  test('state the minutes that their sets and rests add up to', () => {
    for (const { id, minutes, items } of rotations) {
      expect({ id, minutes }).toEqual({ id, minutes: estimateMinutes(items, getBundledExercise) });
    }
  });

  test('need no equipment in at least half of the cases', () => {
    const bodyweightRotations = rotations.filter(({ items }) =>
      items.every(({ exerciseId }) => getBundledExercise(exerciseId)?.equipment === 'bodyweight'),
    );

    expect(bodyweightRotations.length).toBeGreaterThanOrEqual(rotations.length / 2);
  });
});

describe.each([
  { title: 'every programme day', routines: days },
  { title: 'every rotation', routines: rotations },
])('$title', ({ routines }) => {
  const targets = routines.flatMap(({ items }): ExerciseTarget[] => items);

  test('has a name in both languages', () => {
    expect(routines.filter(({ name }) => !name.en || !name.de)).toEqual([]);
  });

  test('has at least three exercises', () => {
    expect(routines.filter(({ items }) => items.length < 3)).toEqual([]);
  });

  test('lists an exercise at most once', () => {
    expect(
      routines.filter(
        ({ items }) => new Set(items.map(({ exerciseId }) => exerciseId)).size < items.length,
      ),
    ).toEqual([]);
  });

  test('refers only to bundled exercises', () => {
    expect(targets.filter(({ exerciseId }) => !getBundledExercise(exerciseId))).toEqual([]);
  });

  test('has a positive integer of sets on each target', () => {
    expect(targets.filter(({ sets }) => !Number.isInteger(sets) || sets < 1)).toEqual([]);
  });

  test('gives reps as a count or a hyphenated range', () => {
    expect(targets.filter(({ reps }) => !/^[1-9]\d*(-[1-9]\d*)?$/.test(reps))).toEqual([]);
  });

  test('has restSeconds on each target, above zero where there is a second set', () => {
    const hasValidRest = ({ sets, restSeconds }: ExerciseTarget) =>
      sets > 1 ? restSeconds > 0 : restSeconds >= 0;

    expect(targets.filter((target) => !hasValidRest(target))).toEqual([]);
  });

  test('starts load hints in lower case in both languages', () => {
    const hints = targets.flatMap(({ loadHint }) => (loadHint ? [loadHint.en, loadHint.de] : []));

    expect(hints.filter((hint) => !/^\p{Ll}/u.test(hint))).toEqual([]);
  });
});
