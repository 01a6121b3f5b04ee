import { endTimer, getTimer, pauseTimer, resumeTimer, startTimer } from './timer';
import { watchTimer } from './timerWatcher';
import { dismissToast } from './toast';
import { flushWork, launchApp, readStoredRecords } from '../../test/launchApp';
import { buildPracticeLog, buildTimer } from '../../test/practices';
import { DEFAULT_NOW, type InitialData } from '../../test/records';
import { createTestServices } from '../../test/services';
import { MINUTE_MS } from '../domain/dates';
import { EMPTY_RECORDS } from '../domain/records';
import { TIMER_NOTIFICATION_ID } from '../services/notifier';

const START_TIME = Date.parse(DEFAULT_NOW);
const RUNNING_DATA = { records: { timer: [buildTimer({ minutesPlanned: 5 })] } };

async function launchWithWatcher(data?: InitialData) {
  const services = createTestServices(data);
  const app = await launchApp(services);
  watchTimer(app);
  await flushWork();
  return { app, ...services };
}

async function advanceMinutes(minutes: number): Promise<void> {
  await jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);
}

afterEach(() => jest.clearAllTimers());

describe('starting', () => {
  test('a double tap starts one run with one chime', async () => {
    const { app, feedback } = await launchWithWatcher();
    await Promise.all([startTimer(app, 'box-breathing', 2), startTimer(app, 'box-breathing', 2)]);

    expect(feedback.playChime).toHaveBeenCalledTimes(1);
  });

  test('the chosen minutes become the default', async () => {
    const { app, storage } = await launchWithWatcher();
    await startTimer(app, 'box-breathing', 15);

    expect(await readStoredRecords(storage, 'settings')).toMatchObject([{ practiceMinutes: 15 }]);
  });

  test('the run starts after the permission prompt is answered', async () => {
    const { app, notifier } = await launchWithWatcher();
    notifier.requestPermission = () =>
      new Promise((resolve) => setTimeout(() => resolve('granted'), MINUTE_MS));
    void startTimer(app, 'box-breathing', 2);
    await advanceMinutes(1);

    expect(getTimer(app)?.startedAt).toBe(START_TIME + MINUTE_MS);
  });

  test('without permission only the first run says that a locked phone will not chime', async () => {
    const { app, notifier } = await launchWithWatcher();
    notifier.permission = 'denied';
    await startTimer(app, 'box-breathing', 2);
    expect(app.toast.getState()?.message).toMatch(/locked phone/);

    dismissToast(app);
    await endTimer(app);
    await startTimer(app, 'box-breathing', 2);
    expect(app.toast.getState()).toBeNull();
  });

  test('a run completes although its notification cannot be scheduled', async () => {
    const { app, notifier, storage } = await launchWithWatcher();
    notifier.isSchedulingFailing = true;
    await startTimer(app, 'box-breathing', 2);
    await advanceMinutes(2);

    expect(await readStoredRecords(storage, 'practiceLog')).toHaveLength(1);
  });
});

describe('running', () => {
  test('resuming schedules the notification for the new end time', async () => {
    const { app, notifier } = await launchWithWatcher(RUNNING_DATA);
    await pauseTimer(app);
    await advanceMinutes(3);
    await resumeTimer(app);
    await flushWork();

    expect(notifier.schedules.get(TIMER_NOTIFICATION_ID)).toMatchObject({
      date: new Date(START_TIME + 8 * MINUTE_MS),
    });
  });

  test.each([
    ['view-from-above', true, 1],
    ['view-from-above', false, 0],
    ['box-breathing', true, 0],
  ])(
    '%s with halfwayChimeEnabled %s chimes %i times at halfway',
    async (practiceId, halfwayChimeEnabled, expectedCount) => {
      const { feedback } = await launchWithWatcher({
        settings: { halfwayChimeEnabled },
        records: { timer: [buildTimer({ practiceId, minutesPlanned: 10 })] },
      });
      await advanceMinutes(5);

      expect(feedback.playChime).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('erasing all records cancels the notification', async () => {
    const { app, notifier } = await launchWithWatcher(RUNNING_DATA);
    await app.records.replaceAll(EMPTY_RECORDS);
    await flushWork();

    expect(await notifier.listScheduledIds()).toEqual([]);
  });

  test('a timer for an unknown practice is removed', async () => {
    const { app } = await launchWithWatcher({
      records: { timer: [buildTimer({ practiceId: 'unknown' })] },
    });

    expect(getTimer(app)).toBeUndefined();
  });
});

describe('ending', () => {
  test('a run across midnight is logged on the date it began', async () => {
    jest.setSystemTime(new Date('2027-01-31T23:58:00'));
    const { app, storage } = await launchWithWatcher();
    await startTimer(app, 'box-breathing', 5);
    await advanceMinutes(5);

    expect(await readStoredRecords(storage, 'practiceLog')).toMatchObject([{ date: '2027-01-31' }]);
  });

  test('a kill between the two final writes gives one log', async () => {
    jest.setSystemTime(START_TIME + 6 * MINUTE_MS);
    const { storage } = await launchWithWatcher({
      records: { ...RUNNING_DATA.records, practiceLog: [buildPracticeLog()] },
    });

    expect(await readStoredRecords(storage, 'practiceLog')).toEqual([buildPracticeLog()]);
  });

  test('a failed write is repeated on the next foreground without a second chime', async () => {
    const { storage, appLifecycle, feedback } = await launchWithWatcher(RUNNING_DATA);
    storage.isWriteFailing = true;
    await advanceMinutes(5);
    storage.isWriteFailing = false;
    appLifecycle.setForeground(false);
    appLifecycle.setForeground(true);
    await flushWork();

    expect(await readStoredRecords(storage, 'practiceLog')).toEqual([buildPracticeLog()]);
    expect(feedback.playChime).toHaveBeenCalledTimes(1);
  });
});
