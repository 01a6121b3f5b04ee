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
const STEADY_CARDIO_TARGET = { sets: 1, reps: '1200', loadHint: null, restSeconds: 0 };

function createTarget({ id, measurementType, isSteadyCardio }: Exercise): ExerciseTarget {
  if (isSteadyCardio) return { ...STEADY_CARDIO_TARGET, exerciseId: id };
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

export function hasExercise(items: readonly SessionItem[], exerciseId: string): boolean {
  return items.some(({ target }) => target.exerciseId === exerciseId);
}

export function appendTarget(items: readonly SessionItem[], exercise: Exercise): ExerciseTarget[] {
  const targets = items.map(({ target }) => target);
  return hasExercise(items, exercise.id) ? targets : [...targets, createTarget(exercise)];
}

/** Puts a removed `target` back at `index` and leaves the other targets as they are. */
export function restoreTarget(
  items: readonly SessionItem[],
  target: ExerciseTarget,
  index: number,
): ExerciseTarget[] {
  const targets = items.map((item) => item.target);
  if (!hasExercise(items, target.exerciseId)) targets.splice(index, 0, target);
  return targets;
}

/** An exercise of the session can take over another's sets once it has none left of its own. */
export function canSwapTo(items: readonly SessionItem[], exerciseId: string): boolean {
  return items.every((item) => item.target.exerciseId !== exerciseId || isItemComplete(item));
}

function createSwapTarget(
  { target, setLogs }: SessionItem,
  original: Exercise,
  replacement: Exercise,
  plannedTargets: readonly ExerciseTarget[],
): ExerciseTarget {
  const plannedTarget = plannedTargets.find(({ exerciseId }) => exerciseId === replacement.id);
  const defaultTarget = createTarget(replacement);
  // Neither sets nor durations carry over between steady cardio and short efforts.
  if (original.isSteadyCardio !== replacement.isSteadyCardio) return plannedTarget ?? defaultTarget;

  const { reps, loadHint } =
    original.measurementType === replacement.measurementType ? target : defaultTarget;
  return {
    ...(plannedTarget ?? { ...target, exerciseId: replacement.id, reps, loadHint }),
    sets: Math.max(1, target.sets - setLogs.length),
  };
}

/**
 * `replacement` takes over the remaining sets, with its entry in `plannedTargets` if it has one.
 * Logged sets stay with `original`.
 */
export function swapTarget(
  items: readonly SessionItem[],
  original: Exercise,
  replacement: Exercise,
  plannedTargets: readonly ExerciseTarget[],
): ExerciseTarget[] {
  const originalItem = items.find(({ target }) => target.exerciseId === original.id);
  if (!originalItem || !canSwapTo(items, replacement.id)) return items.map(({ target }) => target);

  const newTarget = createSwapTarget(originalItem, original, replacement, plannedTargets);
  const addedTargets = hasExercise(items, replacement.id) ? [] : [newTarget];
  return items.flatMap((item) => {
    const { target } = item;
    if (item === originalItem) return [...trimToLoggedSets(item), ...addedTargets];
    return target.exerciseId === replacement.id
      ? { ...target, sets: target.sets + newTarget.sets }
      : target;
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
