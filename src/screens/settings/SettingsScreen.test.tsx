import { screen } from '@testing-library/react-native';

import appConfig from '../../../app.json';
import { readStoredRecords } from '../../../test/launchApp';
import { TODAY } from '../../../test/records';
import { buildMaxReminders, buildReminder } from '../../../test/reminders';
import { pressControl, renderApp, setForeground, typeText } from '../../../test/renderApp';
import { createTestServices } from '../../../test/services';
import { startRest } from '../../store/restCountdown';

const url = '/settings';
const reminder = buildReminder();
const records = { reminder: [reminder] };

describe('preferences', () => {
  test('a new language applies without a restart', async () => {
    await renderApp({ url });
    await pressControl(/^Language/);
    await pressControl('Deutsch', 'radio');

    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  test('a new level keeps the start date', async () => {
    const { services } = await renderApp({ url, settings: { programmeStart: '2026-12-06' } });
    await pressControl(/^Level/);
    await pressControl(/^Advanced/, 'radio');

    expect(await readStoredRecords(services.storage, 'settings')).toMatchObject([
      { level: 'advanced', programmeStart: '2026-12-06' },
    ]);
  });

  test('a future start date shows the days until the programme starts', async () => {
    await renderApp({ url });
    await pressControl(/^Start date/);
    await pressControl(/^Day 1,/);
    typeText('Day', '14');
    await pressControl('Save');

    expect(screen.getByText('14 January 2027 · Starts in 3 days')).toBeOnTheScreen();
  });

  test('a failed save keeps the chosen date in the sheet', async () => {
    const { services } = await renderApp({ url });
    services.storage.isWriteFailing = true;
    await pressControl(/^Start date/);
    await pressControl(/^Day 1,/);
    typeText('Day', '14');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Day 1, 14 Jan 2027' })).toBeOnTheScreen();
  });

  test('the rest timer can be switched off', async () => {
    const { services } = await renderApp({ url });
    await pressControl(/^Rest timer/, 'switch');

    expect(await readStoredRecords(services.storage, 'settings')).toMatchObject([
      { restTimerEnabled: false },
    ]);
  });

  test('switching the rest timer off ends a running countdown', async () => {
    const { app } = await renderApp({ url });
    startRest(app, TODAY, 90);
    await pressControl(/^Rest timer/, 'switch');

    expect(app.restCountdown.getState()).toBeNull();
  });

  test('About shows the version of app.json', async () => {
    await renderApp({ url: '/settings/about' });

    expect(screen.getByText(`Version ${appConfig.expo.version}`)).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  test('an edit stores the new time, weekdays and label', async () => {
    const { services } = await renderApp({ url, records });
    await pressControl(/^07:00/);
    await pressControl(/^Time,/);
    typeText('Hour', '21');
    await pressControl('Sunday', 'checkbox');
    typeText('Label (optional)', ' Reflect ');
    await pressControl('Save');

    expect(await readStoredRecords(services.storage, 'reminder')).toEqual([
      { ...reminder, time: '21:00', weekdays: [1, 2, 3, 4, 5, 6], label: 'Reflect' },
    ]);
  });

  test('a duplicate time gets a message and cannot be saved', async () => {
    await renderApp({ url, records });
    await pressControl('Add reminder');
    await pressControl(/^Time,/);
    typeText('Hour', '7');

    expect(screen.getByText('You already have a reminder at this time.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('no weekday gets a message', async () => {
    await renderApp({ url, records: { reminder: [buildReminder({ weekdays: [1] })] } });
    await pressControl(/^07:00/);
    await pressControl('Monday', 'checkbox');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  test('an eleventh reminder gets a message', async () => {
    await renderApp({ url, records: { reminder: buildMaxReminders() } });
    await pressControl('Add reminder');

    expect(screen.getByText(/^Ten reminders is the limit/)).toBeOnTheScreen();
  });

  test('Undo schedules a deleted reminder again', async () => {
    const { services } = await renderApp({ url, records });
    await pressControl(/^07:00/);
    await pressControl('Delete');
    expect(await services.notifier.listScheduledIds()).toEqual([]);
    await pressControl('Undo');

    expect(await services.notifier.listScheduledIds()).toEqual([reminder.id]);
  });

  test('a scheduling failure leaves the reminder off with a note', async () => {
    const { services } = await renderApp({ url });
    services.notifier.isSchedulingFailing = true;
    await pressControl(/^Add reminder/);
    await pressControl('Save');

    expect(screen.getByRole('switch', { name: 'Reminder at 07:00' })).not.toBeChecked();
    expect(screen.getByText(/could not schedule/)).toBeOnTheScreen();
  });

  test('permission revoked later shows the banner, which opens the system settings', async () => {
    const { services } = await renderApp({ url, records });
    await setForeground(services, false);
    services.notifier.permission = 'denied';
    await setForeground(services, true);
    await pressControl('Open settings');

    expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
  });

  test('the banner prompts for permission when the system has not asked yet', async () => {
    const services = createTestServices({ records });
    services.notifier.permission = 'undetermined';
    await renderApp({ url, services });
    await pressControl('Allow notifications');

    expect(screen.queryByText('Notifications are not allowed')).toBeNull();
  });

  test('Android offers the exact-alarm setting', async () => {
    const services = createTestServices();
    services.systemSettings.openExactAlarmSettings = jest.fn();
    await renderApp({ url, services });
    await pressControl(/^On-time reminders/);

    expect(services.systemSettings.openExactAlarmSettings).toHaveBeenCalled();
  });
});
