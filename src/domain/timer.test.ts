import { MINUTE_MS } from './dates';
import {
  applyPause,
  applyResume,
  getElapsedMs,
  getEndTime,
  getTimerStatus,
  toPracticeLog,
} from './timer';
import { buildTimer } from '../../test/practices';

const timer = buildTimer({ minutesPlanned: 5 });

function addMinutes(minutes: number): number {
  return timer.startedAt + minutes * MINUTE_MS;
}

test('a paused timer keeps its elapsed time', () => {
  expect(getElapsedMs(applyPause(timer, addMinutes(1)), addMinutes(90))).toBe(MINUTE_MS);
});

test('a pause moves the end time by its length', () => {
  const resumedTimer = applyResume(applyPause(timer, addMinutes(1)), addMinutes(3));

  expect(getEndTime(resumedTimer)).toBe(addMinutes(7));
});

test('a finished timer cannot be paused', () => {
  expect(getTimerStatus(applyPause(timer, addMinutes(5)), addMinutes(5))).toBe('finished');
});

test('a clock set before the start gives no negative elapsed time', () => {
  expect(getElapsedMs(timer, addMinutes(-60))).toBe(0);
});

test('a clock set back during a pause gives no negative pausedMs', () => {
  expect(applyResume(applyPause(timer, addMinutes(2)), addMinutes(1)).pausedMs).toBe(0);
});

test.each([
  [0.99, undefined],
  [1, 1],
  [2.99, 2],
  [60, 5],
])('ending after %d minutes logs minutesDone %s', (minutes, expectedMinutes) => {
  expect(toPracticeLog(timer, addMinutes(minutes))?.minutesDone).toBe(expectedMinutes);
});
