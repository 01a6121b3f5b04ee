import { groupBy } from './collections';
import type { Exercise } from './exercises';
import type { ExerciseTarget } from './programme';
import type { SetLog } from './sessions';

/** One exercise of a session. No two items of a session share an `exerciseId`. */
export interface SessionItem {
  /** `target.sets` covers every logged `setNo`. */
  target: ExerciseTarget;
  /** Ordered by `setNo`. */
  setLogs: SetLog[];
}

const DEFAULT_TARGET = { sets: 3, reps: '8-12', loadHint: null, restSeconds: 90 };
const DEFAULT_TIMED_REPS = '30';

export function createTarget({ id, measurementType }: Exercise): ExerciseTarget {
  const reps = measurementType === 'duration' ? DEFAULT_TIMED_REPS : DEFAULT_TARGET.reps;
  return { ...DEFAULT_TARGET, exerciseId: id, reps };
}

export function getLastSetNo(setLogs: readonly SetLog[]): number {
  return Math.max(0, ...setLogs.map(({ setNo }) => setNo));
}

/** Pairs `targets` with their sets. Sets without a target get one, so that none is ever hidden. */
export function listSessionItems(
  targets: readonly ExerciseTarget[],
  setLogs: readonly SetLog[],
): SessionItem[] {
  const orderedSets = [...setLogs].sort((first, second) => first.setNo - second.setNo);
  const setsByExercise = groupBy(orderedSets, ({ exerciseId }) => exerciseId);
  const missingTargets = [...setsByExercise.keys()]
    .filter((exerciseId) => !targets.some((target) => target.exerciseId === exerciseId))
    .map((exerciseId) => ({ ...DEFAULT_TARGET, exerciseId, sets: 1 }));

  return [...targets, ...missingTargets].map((target) => {
    const exerciseSets = setsByExercise.get(target.exerciseId) ?? [];
    const sets = Math.max(target.sets, getLastSetNo(exerciseSets));
    return { target: { ...target, sets }, setLogs: exerciseSets };
  });
}

export function isItemComplete({ target, setLogs }: SessionItem): boolean {
  return setLogs.length >= target.sets;
}

/** The first incomplete item from `startIndex` on, wrapping around; -1 when all are complete. */
export function findIncompleteIndex(items: readonly SessionItem[], startIndex: number): number {
  const laterIndex = items.findIndex((item, index) => index >= startIndex && !isItemComplete(item));
  return laterIndex >= 0 ? laterIndex : items.findIndex((item) => !isItemComplete(item));
}

/** The item's target cut down to its logged sets; empty when it has none. */
function trimToLoggedSets({ target, setLogs }: SessionItem): ExerciseTarget[] {
  return setLogs.length > 0 ? [{ ...target, sets: getLastSetNo(setLogs) }] : [];
}

/** Exercises with logged sets stay, ahead of `newTargets`. */
export function replaceTargets(
  items: readonly SessionItem[],
  newTargets: readonly ExerciseTarget[],
): ExerciseTarget[] {
  const keptTargets = items
    .filter(({ target }) => !newTargets.some(({ exerciseId }) => exerciseId === target.exerciseId))
    .flatMap(trimToLoggedSets);
  return [...keptTargets, ...newTargets];
}

function hasExercise(items: readonly SessionItem[], exerciseId: string): boolean {
  return items.some(({ target }) => target.exerciseId === exerciseId);
}

export function appendTarget(items: readonly SessionItem[], exercise: Exercise): ExerciseTarget[] {
  const targets = items.map(({ target }) => target);
  return hasExercise(items, exercise.id) ? targets : [...targets, createTarget(exercise)];
}

/** `replacement` takes over the remaining sets. Logged sets stay with `original`. */
export function swapTarget(
  items: readonly SessionItem[],
  original: Exercise,
  replacement: Exercise,
): ExerciseTarget[] {
  return items.flatMap((item) => {
    const { target, setLogs } = item;
    if (target.exerciseId !== original.id || hasExercise(items, replacement.id)) return target;
    const hasSameUnit = original.measurementType === replacement.measurementType;
    const newTarget = {
      ...(hasSameUnit ? target : createTarget(replacement)),
      exerciseId: replacement.id,
      sets: Math.max(1, target.sets - setLogs.length),
      restSeconds: target.restSeconds,
    };
    return [...trimToLoggedSets(item), newTarget];
  });
}

/** Never drops a logged set. An exercise left with no sets is removed. */
export function resizeTarget(
  items: readonly SessionItem[],
  exerciseId: string,
  setCount: number,
): ExerciseTarget[] {
  return items
    .map(({ target, setLogs }) =>
      target.exerciseId === exerciseId
        ? { ...target, sets: Math.max(setCount, getLastSetNo(setLogs)) }
        : target,
    )
    .filter(({ sets }) => sets > 0);
}
