import type { AppContext } from './appContext';
import { eraseAllData, readBackup, restoreBackup, shareBackup } from './backup';
import { updateSetDraft } from './setDrafts';
import { getSettings } from './settings';
import { getTimer, startTimer } from './timer';
import { watchTimer } from './timerWatcher';
import { showToast } from './toast';
import { BACKUP_V1 } from '../../test/backups';
import { createPickedFile } from '../../test/fakes/fileExchange';
import { flushWork, launchApp } from '../../test/launchApp';
import { buildDayEntry, buildMeal, type InitialData, TODAY } from '../../test/records';
import { createTestServices, type TestServices } from '../../test/services';
import { finishSlices, readAllRecords } from '../../test/storedRecords';
import { MAX_BACKUP_BYTES } from '../domain/backup';
import { MINUTE_MS } from '../domain/dates';
import { TIMER_NOTIFICATION_ID } from '../services/notifier';

const { settings, ...records } = BACKUP_V1.records;
const FIXTURE_DATA = { settings: settings[0], records };

async function launchWithData(data: InitialData = FIXTURE_DATA) {
  const services = createTestServices(data);
  return { services, app: await launchApp(services) };
}

async function createAndReadBackup(app: AppContext, { fileExchange }: TestServices) {
  await finishSlices(shareBackup(app));
  return readBackup(createPickedFile(fileExchange.sharedFiles.at(-1)?.text ?? ''));
}

describe('a backup', () => {
  test('is a JSON file named after the local date', async () => {
    const { app, services } = await launchWithData();
    await finishSlices(shareBackup(app));

    expect(services.fileExchange.sharedFiles).toMatchObject([
      { name: `askesis-backup-${TODAY}.json`, mimeType: 'application/json' },
    ]);
  });

  test('includes months that have not loaded', async () => {
    const mealLog = ['2024', '2025', '2026'].map((id) => buildMeal({ id, date: `${id}-05-01` }));
    const { app, services } = await launchWithData({ records: { mealLog } });
    expect(app.records.state.getState().pendingMonths).not.toEqual([]);

    expect((await createAndReadBackup(app, services)).records.mealLog).toEqual(mealLog);
  });

  test('keeps any text', async () => {
    const dayEntry = [
      buildDayEntry(TODAY, { reflection: '\uFFFD \\\uFFFD \uD83D \u2028 "\r\n😀' }),
    ];
    const { app, services } = await launchWithData({ records: { dayEntry } });

    expect((await createAndReadBackup(app, services)).records.dayEntry).toEqual(dayEntry);
  });

  test('is not recorded as the last one when sharing fails', async () => {
    const { app, services } = await launchWithData();
    jest.spyOn(services.fileExchange, 'shareFile').mockRejectedValue(new Error('Sharing failed'));

    await expect(finishSlices(shareBackup(app))).rejects.toThrow('Sharing failed');
    expect(getSettings(app)?.lastBackupAt).toBeNull();
  });

  test('succeeds while storage refuses writes', async () => {
    const { app, services } = await launchWithData();
    services.storage.isWriteFailing = true;

    expect((await createAndReadBackup(app, services)).records.setLog).toEqual(records.setLog);
  });

  test.each([
    ['session', '1/session/2026-12'],
    ['customExercise', '1/customExercise'],
  ])('without its unreadable %s key says so and keeps the sets', async (type, key) => {
    const services = createTestServices(FIXTURE_DATA);
    services.storage.unreadableKeys.add(key);

    const backup = await createAndReadBackup(await launchApp(services), services);

    expect(backup.damage).toMatchObject([{ type, kind: 'read_failed' }]);
    expect(backup.records.setLog).toEqual(records.setLog);
  });

  test('does not report lost settings that the user has chosen again', async () => {
    const services = createTestServices();
    services.storage.values.set('1/settings', JSON.stringify([{}, ...settings]));

    expect((await createAndReadBackup(await launchApp(services), services)).damage).toEqual([]);
  });

  test('of restored sets whose session is lost can be read again', async () => {
    const { app, services } = await launchWithData({ records: { ...records, session: [] } });
    await restoreBackup(app, await createAndReadBackup(app, services));

    expect((await createAndReadBackup(app, services)).records.setLog).toEqual(records.setLog);
  });

  test('leaves out a stored duplicate and says so', async () => {
    const mealLog = [buildMeal(), buildMeal()];
    const { app, services } = await launchWithData({ records: { mealLog } });

    expect(await createAndReadBackup(app, services)).toMatchObject({
      damage: [{ type: 'mealLog', kind: 'invalid_records', recordCount: 1 }],
      records: { mealLog: [buildMeal()] },
    });
  });
});

describe('reading a file', () => {
  test('over 100 MB is refused before its text is read', async () => {
    const file = { name: 'video.mp4', sizeBytes: MAX_BACKUP_BYTES + 1, readText: jest.fn() };

    await expect(readBackup(file)).rejects.toMatchObject({ problem: { cause: 'too_large' } });
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('names a failed read as the cause', async () => {
    const file = { ...createPickedFile(''), readText: () => Promise.reject(new Error('Denied')) };

    await expect(readBackup(file)).rejects.toMatchObject({ problem: { cause: 'read_failed' } });
  });
});

describe('a restore', () => {
  test('replaces the stored records instead of merging', async () => {
    const { app, services } = await launchWithData({ records: { mealLog: [buildMeal()] } });
    await restoreBackup(app, BACKUP_V1);

    expect(await readAllRecords(services.storage)).toMatchObject(records);
  });

  test('leaves Health and the ring unlinked', async () => {
    const { app } = await launchWithData();
    await restoreBackup(app, BACKUP_V1);

    expect(getSettings(app)).toMatchObject({
      healthLinked: false,
      ringDeviceId: null,
      ringName: null,
    });
  });

  test('on a new phone asks for permission and schedules the reminders', async () => {
    const { app, services } = await launchWithData({ settings: null });
    services.notifier.permission = 'undetermined';
    await restoreBackup(app, BACKUP_V1);
    await flushWork();

    expect(await services.notifier.listScheduledIds()).toEqual(
      records.reminder.map(({ id }) => id),
    );
  });

  test('without notification permission says that the reminders are off', async () => {
    const { app, services } = await launchWithData({ settings: null });
    services.notifier.permission = 'denied';
    await restoreBackup(app, BACKUP_V1);

    expect(app.toast.getState()?.message).toContain('your reminders are off');
  });

  test('confirms in the language of the backup', async () => {
    const { app } = await launchWithData({ settings: { language: 'de' } });
    await restoreBackup(app, BACKUP_V1);

    expect(app.toast.getState()?.message).toBe('Backup restored');
  });
});

describe.each([
  ['a restore', (app: AppContext) => restoreBackup(app, BACKUP_V1)],
  ['an erase', eraseAllData],
])('%s', (_name, replaceRecords) => {
  test('ends a running timer and cancels its chime', async () => {
    const { app, services } = await launchWithData();
    await startTimer(app, 'box-breathing', 10);
    // The watcher schedules the chime, but unmounts with the main screens during an erase.
    const stopWatcher = watchTimer(app);
    await flushWork();
    stopWatcher();
    expect(await services.notifier.listScheduledIds()).toContain(TIMER_NOTIFICATION_ID);

    await replaceRecords(app);

    expect(getTimer(app)).toBeUndefined();
    expect(await services.notifier.listScheduledIds()).not.toContain(TIMER_NOTIFICATION_ID);
  });

  test('clears the rest countdown and a pending Undo', async () => {
    const { app } = await launchWithData();
    const startedAt = Date.now();
    app.restCountdown.setState({ sessionDate: TODAY, startedAt, endsAt: startedAt + MINUTE_MS });
    showToast(app, { message: 'Meal deleted', action: { label: 'Undo', onPress: jest.fn() } });

    await replaceRecords(app);

    expect(app.restCountdown.getState()).toBeNull();
    expect(app.toast.getState()?.action).toBeUndefined();
  });

  test('drops typed sets', async () => {
    const { app } = await launchWithData();
    updateSetDraft(app, { date: TODAY, exerciseId: 'goblet-squat', setNo: 1 }, { reps: '11' });

    await replaceRecords(app);

    expect(app.pendingSets.getState()).toEqual({});
  });

  test('forgets the ring', async () => {
    const { app, services } = await launchWithData();
    const forgetDevice = jest.spyOn(services.ringLink, 'forgetDevice');
    await replaceRecords(app);

    expect(forgetDevice).toHaveBeenCalled();
  });
});

test('an erase leaves no record, notification or cached file', async () => {
  const { app, services } = await launchWithData();
  await finishSlices(shareBackup(app));
  services.storage.values.set('1/mealLog/2026-01', 'corrupt');

  await eraseAllData(app);
  await flushWork();

  expect([...services.storage.values.keys()]).toEqual(['metadata']);
  expect(await services.notifier.listScheduledIds()).toEqual([]);
  expect(services.fileExchange.sharedFiles).toEqual([]);
});
