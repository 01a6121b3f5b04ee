import { buildProgramme } from './buildProgramme';
import { LOAD_HINTS, RESERVE_HINTS } from './loadHints';
import { getBundledExercise } from '../../src/content/exercises';
import { groupBy } from '../../src/domain/collections';
import type { Exercise, MuscleGroup } from '../../src/domain/exercises';
import {
  estimateMinutes,
  LEVELS,
  parseRepRange,
  type ExerciseTarget,
  type ProgrammeDay,
} from '../../src/domain/programme';

const MAIN_LIFT_COUNT = 2;
const COMPOUND_PATTERN = /^(squat|hinge|lunge|.+_push|.+_pull)$/;
/** Bracing and gripping occur in most lifts, so these count only as primary muscle groups. */
const STABILIZERS: readonly MuscleGroup[] = ['core', 'forearms'];

function getExercise({ exerciseId }: ExerciseTarget): Exercise {
  const exercise = getBundledExercise(exerciseId);
  if (!exercise) throw new Error(`exerciseId "${exerciseId}" is not in the exercise library.`);
  return exercise;
}

function listStrengthTargets(days: readonly ProgrammeDay[]): ExerciseTarget[] {
  return days.filter(({ kind }) => kind === 'strength').flatMap(({ items }) => items);
}

function countSets(days: readonly ProgrammeDay[], movementPattern = /./): number {
  return listStrengthTargets(days)
    .filter((target) => movementPattern.test(getExercise(target).movementPattern))
    .reduce((total, { sets }) => total + sets, 0);
}

function listHardTrainedMuscles({ kind, items }: ProgrammeDay): MuscleGroup[] {
  return items.flatMap((target) => {
    const { muscleGroup, secondaryMuscles, movementPattern } = getExercise(target);
    if (target.loadHint === LOAD_HINTS.intervalPace) return secondaryMuscles;
    if (kind !== 'strength') return [];
    if (!COMPOUND_PATTERN.test(movementPattern)) return [muscleGroup];
    return [muscleGroup, ...secondaryMuscles.filter((muscle) => !STABILIZERS.includes(muscle))];
  });
}

describe.each([
  { level: 'beginner', strengthDayCount: 3, minMinutes: 30, maxMinutes: 45 },
  { level: 'intermediate', strengthDayCount: 4, minMinutes: 45, maxMinutes: 60 },
  { level: 'advanced', strengthDayCount: 5, minMinutes: 55, maxMinutes: 75 },
] as const)('the $level programme', ({ level, strengthDayCount, minMinutes, maxMinutes }) => {
  const days = buildProgramme(level);
  const strengthDays = days.filter(({ kind }) => kind === 'strength');
  const getDay = (index: number): ProgrammeDay => {
    const day = days[index % days.length];
    if (!day) throw new RangeError(`index must not be negative, received ${index}.`);
    return day;
  };
  const getWeek = (weekIndex: number) => days.slice(weekIndex * 7, weekIndex * 7 + 7);
  const weeks = Array.from({ length: 52 }, (_, weekIndex) => getWeek(weekIndex));
  const blockStartWeeks = Array.from({ length: 13 }, (_, blockIndex) => blockIndex * 4);

  test('has 365 days', () => {
    expect(days).toHaveLength(365);
  });

  test('starts with a strength day', () => {
    expect(getDay(0).kind).toBe('strength');
  });

  test('ends with a recovery day', () => {
    expect(getDay(364).kind).toBe('recovery');
  });

  test(`has ${strengthDayCount} strength days in every week`, () => {
    for (const week of weeks) {
      expect(week.filter(({ kind }) => kind === 'strength')).toHaveLength(strengthDayCount);
    }
  });

  test.each(['conditioning', 'recovery'])('has a %s day in every week', (expectedKind) => {
    for (const week of weeks) expect(week.map(({ kind }) => kind)).toContain(expectedKind);
  });

  test('has only an easy walk and mobility on recovery days', () => {
    const targets = days.filter(({ kind }) => kind === 'recovery').flatMap(({ items }) => items);

    expect(
      targets
        .map(getExercise)
        .filter(({ id, movementPattern }) => id !== 'easy-walk' && movementPattern !== 'mobility'),
    ).toEqual([]);
  });

  test(`has strength sessions of ${minMinutes} to ${maxMinutes} minutes outside deloads`, () => {
    const minutes = strengthDays
      .filter(({ isDeload }) => !isDeload)
      .map(({ items }) => estimateMinutes(items, getBundledExercise));

    expect(Math.min(...minutes)).toBeGreaterThanOrEqual(minMinutes);
    expect(Math.max(...minutes)).toBeLessThanOrEqual(maxMinutes);
  });

  test('has a deload in every fourth week and no other', () => {
    weeks.forEach((week, weekIndex) => {
      expect(new Set(week.map(({ isDeload }) => isDeload))).toEqual(new Set([weekIndex % 4 === 3]));
    });
  });

  test('cuts the sets of a deload week to at most 80% of the first week of its block', () => {
    for (const start of blockStartWeeks) {
      expect(countSets(getWeek(start + 3))).toBeLessThanOrEqual(0.8 * countSets(getWeek(start)));
    }
  });

  test('raises the effort in the second week of each block', () => {
    for (const start of blockStartWeeks) {
      const hints = [start, start + 1].map((weekIndex) => getDay(weekIndex * 7).items[0]?.loadHint);

      expect(hints).toEqual([RESERVE_HINTS[3], RESERVE_HINTS[2]]);
    }
  });

  test('raises the set count in the third week of each block', () => {
    for (const start of blockStartWeeks) {
      expect(countSets(getWeek(start + 2))).toBeGreaterThan(countSets(getWeek(start + 1)));
    }
  });

  test('lowers the reps of the first lift from endurance through muscle and strength to peak', () => {
    const minReps = ['Endurance', 'Muscle I', 'Strength', 'Peak'].map((phaseName) =>
      Math.min(
        ...strengthDays
          .filter(({ phase }) => phase.en === phaseName)
          .flatMap(({ items }) => items.slice(0, 1).map(({ reps }) => parseRepRange(reps).min)),
      ),
    );

    expect(minReps).toEqual([...new Set(minReps)].sort((first, second) => second - first));
  });

  test('keeps each main lift for at least eight consecutive weeks', () => {
    for (const sessions of groupBy(strengthDays, ({ name }) => name.en).values()) {
      for (let itemIndex = 0; itemIndex < MAIN_LIFT_COUNT; itemIndex++) {
        const ids = sessions.map(({ items }) => items[itemIndex]?.exerciseId);
        const runStarts = [...ids.keys()].filter((index) => ids[index] !== ids[index - 1]);
        const runLengths = runStarts.map(
          (start, index) => (runStarts[index + 1] ?? ids.length) - start,
        );

        expect(Math.min(...runLengths)).toBeGreaterThanOrEqual(8);
      }
    }
  });

  test('changes at least three exercises of each strength day between blocks', () => {
    const secondBlockOnwards = strengthDays.filter(({ dayIndex }) => dayIndex > 28);

    for (const { dayIndex, items } of secondBlockOnwards) {
      const previousIds = getDay(dayIndex - 1 - 28).items.map(({ exerciseId }) => exerciseId);
      const newTargets = items.filter(({ exerciseId }) => !previousIds.includes(exerciseId));

      expect(newTargets.length).toBeGreaterThanOrEqual(3);
    }
  });

  test('has at least as many pulling sets as pushing sets in every week', () => {
    for (const week of weeks) {
      expect(countSets(week, /_pull$/)).toBeGreaterThanOrEqual(countSets(week, /_push$/));
    }
  });

  test('trains no muscle group hard on consecutive days, including day 365 to day 1', () => {
    const conflicts = days.flatMap((day, index) => {
      const nextDayMuscles = listHardTrainedMuscles(getDay(index + 1));
      return listHardTrainedMuscles(day)
        .filter((muscle) => nextDayMuscles.includes(muscle))
        .map((muscle) => ({ dayIndex: day.dayIndex, muscle }));
    });

    expect(conflicts).toEqual([]);
  });

  test('gives reps in reserve for every counted strength exercise', () => {
    const countedTargets = listStrengthTargets(days).filter(
      (target) => getExercise(target).measurementType === 'reps',
    );

    expect(countedTargets.filter(({ loadHint }) => !loadHint?.en.endsWith('in reserve'))).toEqual(
      [],
    );
  });
});

test('the beginner programme needs only bodyweight and dumbbells', () => {
  const targets = buildProgramme('beginner').flatMap(({ items }) => items);

  expect(new Set(targets.map((target) => getExercise(target).equipment))).toEqual(
    new Set(['bodyweight', 'dumbbell']),
  );
});

test('a dayIndex has the same phase at every level', () => {
  const [beginner, ...others] = LEVELS.map((level) =>
    buildProgramme(level).map(({ phase }) => phase.en),
  );

  expect(others).toEqual([beginner, beginner]);
});
