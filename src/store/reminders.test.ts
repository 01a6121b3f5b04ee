import { deleteReminder, saveReminder, setReminderEnabled } from './reminders';
import { updateSettings } from './settings';
import { flushWork, launchApp, readStoredRecords } from '../../test/launchApp';
import { buildReminder } from '../../test/reminders';
import { createTestServices, type TestServices } from '../../test/services';
import { TIMER_NOTIFICATION_ID } from '../services/notifier';
import { formatKey } from '../storage/keys';

const reminder = buildReminder();

async function launchWithReminders(reminders = [reminder]) {
  const services = createTestServices({ records: { reminder: reminders } });
  return { services, notifier: services.notifier, app: await launchApp(services) };
}

async function returnToForeground({ appLifecycle }: TestServices): Promise<void> {
  appLifecycle.setForeground(false);
  appLifecycle.setForeground(true);
  await flushWork();
}

test('launching schedules only the enabled reminders', async () => {
  const disabledReminder = buildReminder({ id: 'disabled', time: '08:00', enabled: false });
  const { notifier } = await launchWithReminders([reminder, disabledReminder]);

  expect(await notifier.listScheduledIds()).toEqual([reminder.id]);
});

test('launching does not prompt for permission', async () => {
  const services = createTestServices();
  services.notifier.permission = 'undetermined';
  await launchApp(services);

  expect(services.notifier.permission).toBe('undetermined');
});

test('editing a reminder replaces its schedule', async () => {
  const { app, notifier } = await launchWithReminders();
  await saveReminder(app, { ...reminder, time: '21:30', weekdays: [6], label: 'Walk' });
  await flushWork();

  expect([...notifier.schedules.values()]).toMatchObject([
    { time: '21:30', weekdays: [6], label: 'Walk' },
  ]);
});

test('switching a reminder off cancels its notification', async () => {
  const { app, notifier } = await launchWithReminders();
  await setReminderEnabled(app, reminder.id, false);
  await flushWork();

  expect(await notifier.listScheduledIds()).toEqual([]);
});

test('deleting the last reminder leaves only the end chime scheduled', async () => {
  const { app, notifier } = await launchWithReminders();
  await notifier.scheduleNotificationAt(TIMER_NOTIFICATION_ID, new Date('2027-01-11T08:00'), 'End');
  await deleteReminder(app, reminder.id);
  await flushWork();

  expect(await notifier.listScheduledIds()).toEqual([TIMER_NOTIFICATION_ID]);
});

test('a schedule that the system dropped returns on foreground', async () => {
  const { services, notifier } = await launchWithReminders();
  notifier.schedules.clear();
  await returnToForeground(services);

  expect(await notifier.listScheduledIds()).toEqual([reminder.id]);
});

test('the default label follows the language', async () => {
  const { app, notifier } = await launchWithReminders();
  await updateSettings(app, { language: 'de' });
  await flushWork();

  expect(notifier.schedules.get(reminder.id)?.label).toBe('Zeit für deine Übung');
});

test('permission revoked later disables the reminders on foreground', async () => {
  const { services, notifier } = await launchWithReminders();
  notifier.permission = 'denied';
  await returnToForeground(services);

  expect(await readStoredRecords(services.storage, 'reminder')).toMatchObject([{ enabled: false }]);
  expect(await notifier.listScheduledIds()).toEqual([]);
});

test('a refusal stays known when Android would allow a second prompt', async () => {
  const { app, services, notifier } = await launchWithReminders([]);
  notifier.permission = 'undetermined';
  jest.spyOn(notifier, 'requestPermission').mockResolvedValue('denied');
  await saveReminder(app, reminder);
  await returnToForeground(services);

  expect(app.notificationPermission.getState()).toBe('denied');
});

test.each(['scheduleReminder', 'configureChannels'] as const)(
  'a rejection of %s leaves the reminder stored, disabled and marked',
  async (methodName) => {
    const { services, notifier } = await launchWithReminders();
    jest.spyOn(notifier, methodName).mockRejectedValue(new Error(`${methodName} failed`));
    await returnToForeground(services);

    expect(await readStoredRecords(services.storage, 'reminder')).toEqual([
      { ...reminder, enabled: false, schedulingFailed: true },
    ]);
  },
);

test('switching a reminder on clears its scheduling failure', async () => {
  const { app, services } = await launchWithReminders([
    { ...reminder, enabled: false, schedulingFailed: true },
  ]);
  await setReminderEnabled(app, reminder.id, true);
  await flushWork();

  expect(await readStoredRecords(services.storage, 'reminder')).toEqual([reminder]);
});

test('of two concurrent saves with the same time, only the first is stored', async () => {
  const { app, services } = await launchWithReminders([]);
  await Promise.all([saveReminder(app, reminder), saveReminder(app, { ...reminder, id: 'other' })]);

  expect(await readStoredRecords(services.storage, 'reminder')).toEqual([reminder]);
});

test.each(['reminder', 'settings'] as const)(
  'a failed read of the %s key cancels nothing',
  async (type) => {
    const { services, notifier } = await launchWithReminders();
    services.storage.unreadableKeys.add(formatKey(1, { type, month: null }));
    await launchApp(services);

    expect(await notifier.listScheduledIds()).toEqual([reminder.id]);
  },
);
