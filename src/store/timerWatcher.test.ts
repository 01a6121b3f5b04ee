import fc from 'fast-check';

import { endTimer, getTimer, pauseTimer, resumeTimer, startTimer } from './timer';
import { watchTimer } from './timerWatcher';
import { flushWork, killApp, launchApp, readStoredRecords } from '../../test/launchApp';
import { createTestServices } from '../../test/services';
import { MINUTE_MS } from '../domain/dates';
import { getElapsedMs } from '../domain/timer';

const MINUTES = 2;
const DURATION_MS = MINUTES * MINUTE_MS;
const ACTIONS = ['start', 'pause', 'resume', 'stop', 'lock', 'kill'] as const;
type Action = (typeof ACTIONS)[number];

/** An action, then `delayMs` until the next. A lock or a kill lasts for that delay. */
interface Step {
  action: Action;
  delayMs: number;
}

/** The reference model: a stopwatch that adds up running time. */
class Stopwatch {
  status: 'idle' | 'running' | 'paused' = 'idle';
  elapsedMs = 0;
  chimeCount = 0;
  loggedMinutes: number[] = [];

  applyStep({ action, delayMs }: Step) {
    if (action === 'start' && this.status === 'idle') {
      this.status = 'running';
      this.chimeCount += 1;
    }
    if (action === 'pause' && this.status === 'running') this.status = 'paused';
    if (action === 'resume' && this.status === 'paused') this.status = 'running';
    if (action === 'stop') this.endRun();
    if (this.status === 'running') this.elapsedMs += delayMs;
    if (this.elapsedMs >= DURATION_MS) {
      this.chimeCount += 1;
      this.endRun();
    }
  }

  private endRun() {
    const minutes = Math.min(MINUTES, Math.floor(this.elapsedMs / MINUTE_MS));
    if (minutes >= 1) this.loggedMinutes.push(minutes);
    this.status = 'idle';
    this.elapsedMs = 0;
  }
}

async function runSteps(steps: Step[]) {
  const services = createTestServices();
  let app = await launchApp(services);
  let stopWatcher = watchTimer(app);
  let notificationChimeCount = 0;

  for (const { action, delayMs } of steps) {
    if (action === 'start') await startTimer(app, 'box-breathing', MINUTES);
    if (action === 'pause') await pauseTimer(app);
    if (action === 'resume') await resumeTimer(app);
    if (action === 'stop') await endTimer(app);
    if (action === 'lock') services.appLifecycle.setForeground(false);
    if (action === 'kill') {
      stopWatcher();
      killApp();
    }
    await flushWork();
    await jest.advanceTimersByTimeAsync(delayMs);

    // The adapter suppresses the notification in the foreground.
    const firedCount = services.notifier.fireDueNotifications().length;
    if (action === 'lock' || action === 'kill') notificationChimeCount += firedCount;
    if (action === 'lock') services.appLifecycle.setForeground(true);
    if (action === 'kill') {
      app = await launchApp(services);
      stopWatcher = watchTimer(app);
    }
    await flushWork();
  }

  const timer = getTimer(app);
  const logs = await readStoredRecords(services.storage, 'practiceLog');
  const outcome = {
    elapsedMs: timer ? getElapsedMs(timer, Date.now()) : 0,
    loggedMinutes: logs.map(({ minutesDone }) => minutesDone),
    chimeCount: services.feedback.playChime.mock.calls.length + notificationChimeCount,
    isScheduled: services.notifier.schedules.size > 0,
    keepAwakeArguments: services.feedback.setKeepAwake.mock.lastCall as unknown,
  };
  stopWatcher();
  return outcome;
}

const stepsArbitrary = fc.array(
  fc.record({ action: fc.constantFrom(...ACTIONS), delayMs: fc.integer({ min: 0, max: 130_000 }) }),
  { maxLength: 12 },
);

async function assertProperty(
  check: (outcome: Awaited<ReturnType<typeof runSteps>>, model: Stopwatch) => void,
): Promise<void> {
  const property = fc.asyncProperty(stepsArbitrary, async (laterSteps) => {
    const steps: Step[] = [{ action: 'start', delayMs: 0 }, ...laterSteps];
    const model = new Stopwatch();
    for (const step of steps) model.applyStep(step);
    check(await runSteps(steps), model);
  });
  await fc.assert(property, { seed: 5, numRuns: 60 });
}

describe('in any sequence of start, pause, resume, stop, lock and kill', () => {
  test('the elapsed time is the time spent running', () =>
    assertProperty((outcome, model) => expect(outcome.elapsedMs).toBe(model.elapsedMs)));

  test('each run of a minute or more is logged once', () =>
    assertProperty((outcome, model) => expect(outcome.loggedMinutes).toEqual(model.loggedMinutes)));

  test('each start and each completion chimes once', () =>
    assertProperty((outcome, model) => expect(outcome.chimeCount).toBe(model.chimeCount)));

  test('the notification is scheduled only while the timer runs', () =>
    assertProperty((outcome, model) =>
      expect(outcome.isScheduled).toBe(model.status === 'running'),
    ));

  test('the screen is kept awake only while the timer runs', () =>
    assertProperty((outcome, model) =>
      expect(outcome.keepAwakeArguments).toEqual([model.status === 'running']),
    ));
});
