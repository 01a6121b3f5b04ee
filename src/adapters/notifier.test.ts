import * as Notifications from 'expo-notifications';

import { appLifecycle } from './appLifecycle';
import { createNotifier } from './notifier';
import appConfig from '../../app.json';
import { WEEKDAYS } from '../domain/dates';
import { TIMER_NOTIFICATION_ID } from '../services/notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' },
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const { GRANTED, DENIED, UNDETERMINED } = Notifications.PermissionStatus;
const requests = new Map<string | undefined, Notifications.NotificationRequestInput>();

function buildPermission(status: Notifications.PermissionStatus, canAskAgain: boolean) {
  return { status, canAskAgain, granted: status === GRANTED, expires: 'never' as const };
}

function buildResponse(identifier: string) {
  return { notification: { request: { identifier } } } as Notifications.NotificationResponse;
}

function listTriggers() {
  return [...requests.values()].map(({ trigger }) => trigger);
}

beforeEach(() => {
  jest.resetAllMocks();
  requests.clear();
  library.scheduleNotificationAsync.mockImplementation((request) => {
    requests.set(request.identifier, request);
    return Promise.resolve(request.identifier ?? '');
  });
  library.cancelScheduledNotificationAsync.mockImplementation((identifier) => {
    requests.delete(identifier);
    return Promise.resolve();
  });
  library.getAllScheduledNotificationsAsync.mockImplementation(() =>
    Promise.resolve([...requests.values()] as Notifications.NotificationRequest[]),
  );
});

test('regression: a reminder for Monday at 20:00 is scheduled with weekday 2', async () => {
  await createNotifier().scheduleReminder('a', '20:00', [1], 'Reflect');

  expect(listTriggers()).toEqual([
    { type: 'weekly', weekday: 2, hour: 20, minute: 0, channelId: 'reminders' },
  ]);
});

test('a reminder for Sunday is scheduled with weekday 1', async () => {
  await createNotifier().scheduleReminder('a', '20:00', [7], 'Reflect');

  expect(listTriggers()).toMatchObject([{ weekday: 1 }]);
});

test('a reminder for all seven weekdays uses one daily trigger', async () => {
  await createNotifier().scheduleReminder('a', '07:05', WEEKDAYS, 'Read');

  expect(listTriggers()).toEqual([{ type: 'daily', hour: 7, minute: 5, channelId: 'reminders' }]);
});

test('scheduling a reminder again drops the weekdays that it no longer has', async () => {
  const notifier = createNotifier();
  await notifier.scheduleReminder('a', '07:00', [1, 2], 'Read');
  await notifier.scheduleReminder('a', '08:00', [2], 'Read');

  expect(listTriggers()).toMatchObject([{ weekday: 3, hour: 8 }]);
});

test('cancelling removes every request of one id and no other', async () => {
  const notifier = createNotifier();
  await notifier.scheduleReminder('a', '07:00', [1, 2], 'Read');
  await notifier.scheduleReminder('ab', '08:00', [1, 2], 'Walk');
  await notifier.cancelNotification('a');

  expect(await notifier.listScheduledIds()).toEqual(['ab']);
});

test('the end chime is rounded up to a full second', async () => {
  await createNotifier().scheduleNotificationAt(TIMER_NOTIFICATION_ID, new Date(60_001), 'End');

  expect(listTriggers()).toEqual([{ type: 'date', date: 61_000, channelId: 'timer' }]);
});

test('the end chime names a sound that app.json bundles', async () => {
  await createNotifier().scheduleNotificationAt(TIMER_NOTIFICATION_ID, new Date(0), 'End');
  const sound = requests.get(TIMER_NOTIFICATION_ID)?.content.sound;

  expect(JSON.stringify(appConfig.expo.plugins)).toContain(`/sounds/${String(sound)}"`);
});

test('both Android channels are created, the timer channel with the chime', async () => {
  await createNotifier().configureChannels({ reminders: 'Reminders', timer: 'Timer' });

  expect(library.setNotificationChannelAsync.mock.calls).toMatchObject([
    ['reminders', { name: 'Reminders' }],
    ['timer', { name: 'Timer', sound: 'timer_chime.wav' }],
  ]);
});

test.each([
  [GRANTED, true, 'granted'],
  [UNDETERMINED, true, 'undetermined'],
  [DENIED, true, 'undetermined'],
  [DENIED, false, 'denied'],
])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(buildPermission(status, canAskAgain));

  expect(await createNotifier().getPermission()).toBe(expectedPermission);
});

test.each([GRANTED, DENIED])(
  'a prompt answered with %s resolves to that answer',
  async (status) => {
    library.getPermissionsAsync.mockResolvedValue(buildPermission(DENIED, true));
    library.requestPermissionsAsync.mockResolvedValue(buildPermission(status, true));

    expect(await createNotifier().requestPermission()).toBe(status);
  },
);

test.each([
  ['a@daily', true],
  [TIMER_NOTIFICATION_ID, false],
])('in the foreground, request %s has banner and sound set to %s', async (identifier, isShown) => {
  createNotifier();
  const handler = library.setNotificationHandler.mock.lastCall?.[0];

  expect(await handler?.handleNotification(buildResponse(identifier).notification)).toMatchObject({
    shouldShowBanner: isShown,
    shouldPlaySound: isShown,
  });
});

test('the end chime sounds while iOS holds the app inactive', async () => {
  jest.spyOn(appLifecycle, 'isForeground').mockReturnValueOnce(false);
  createNotifier();
  const handler = library.setNotificationHandler.mock.lastCall?.[0];
  const { notification } = buildResponse(TIMER_NOTIFICATION_ID);

  expect(await handler?.handleNotification(notification)).toMatchObject({ shouldPlaySound: true });
});

test('a press reports the reminder id without its weekday suffix', () => {
  const listener = jest.fn();
  createNotifier().onNotificationPress(listener);
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](buildResponse('a@3'));

  expect(listener.mock.calls).toEqual([['a']]);
});

test('the press that launched the app is reported and then cleared', () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValue(buildResponse(TIMER_NOTIFICATION_ID));
  createNotifier().onNotificationPress(listener);

  expect(listener.mock.calls).toEqual([[TIMER_NOTIFICATION_ID]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});
