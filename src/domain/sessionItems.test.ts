import { convertCustomExercise } from './exercises';
import {
  appendTarget,
  findIncompleteIndex,
  listSessionItems,
  resizeTarget,
  restoreTarget,
  swapTarget,
} from './sessionItems';
import {
  buildCustomExercise,
  buildLoggedSet,
  buildTarget,
  SQUAT_ID,
} from '../../test/trainingRecords';

const squat = convertCustomExercise(buildCustomExercise({ id: SQUAT_ID }));
const lunge = convertCustomExercise(buildCustomExercise({ id: 'lunge' }));
const untouchedItems = listSessionItems([buildTarget()], []);
const startedItems = listSessionItems([buildTarget()], [buildLoggedSet()]);

test('a set whose exercise has no target is still listed', () => {
  expect(listSessionItems([], [buildLoggedSet({ setNo: 2 })])).toMatchObject([
    { target: { exerciseId: SQUAT_ID, sets: 2 }, setLogs: [{ setNo: 2 }] },
  ]);
});

test('a swap hands the target to the replacement', () => {
  expect(swapTarget(untouchedItems, squat, lunge, [])).toEqual([
    buildTarget({ exerciseId: 'lunge' }),
  ]);
});

test('a swap leaves logged sets with the original exercise', () => {
  expect(swapTarget(startedItems, squat, lunge, [])).toMatchObject([
    { exerciseId: SQUAT_ID, sets: 1 },
    { exerciseId: 'lunge', sets: 2 },
  ]);
});

test('a swap to a timed exercise does not read reps as seconds', () => {
  const wallSit = { ...lunge, measurementType: 'duration' } as const;
  expect(swapTarget(untouchedItems, squat, wallSit, [])).toMatchObject([{ reps: '30' }]);
});

test('swapping back returns the remaining sets to the original', () => {
  const swappedItems = listSessionItems(swapTarget(startedItems, squat, lunge, []), [
    buildLoggedSet(),
  ]);
  expect(swapTarget(swappedItems, lunge, squat, [])).toEqual([buildTarget()]);
});

test('an exercise with sets left takes over no others', () => {
  const targets = [buildTarget(), buildTarget({ exerciseId: 'lunge' })];
  expect(swapTarget(listSessionItems(targets, []), squat, lunge, [])).toEqual(targets);
});

test('restoring a target keeps later edits of the others', () => {
  const editedTarget = buildTarget({ exerciseId: 'lunge', sets: 5 });
  expect(restoreTarget(listSessionItems([editedTarget], []), buildTarget(), 0)).toEqual([
    buildTarget(),
    editedTarget,
  ]);
});

test('a target that was added again is not restored twice', () => {
  expect(restoreTarget(untouchedItems, buildTarget(), 0)).toHaveLength(1);
});

test('an exercise is never added twice', () => {
  expect(appendTarget(untouchedItems, squat)).toHaveLength(1);
});

test('resizing never drops a logged set', () => {
  expect(resizeTarget(startedItems, SQUAT_ID, 0)).toMatchObject([{ sets: 1 }]);
});

test('the search for an incomplete item wraps around', () => {
  const targets = [buildTarget({ exerciseId: 'lunge' }), buildTarget({ sets: 1 })];
  expect(findIncompleteIndex(listSessionItems(targets, [buildLoggedSet()]), 1)).toBe(0);
});
