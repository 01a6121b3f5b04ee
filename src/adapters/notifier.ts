import * as Notifications from 'expo-notifications';

import { appLifecycle } from './appLifecycle';
import { type ClockTime, SECOND_MS, splitClockTime, type Weekday, WEEKDAYS } from '../domain/dates';
import {
  type NotificationPermission,
  type Notifier,
  TIMER_NOTIFICATION_ID,
} from '../services/notifier';

const { AndroidImportance, PermissionStatus, SchedulableTriggerInputTypes } = Notifications;

const REMINDER_CHANNEL_ID = 'reminders';
const TIMER_CHANNEL_ID = 'timer';
/** Bundled by the `sounds` option of the expo-notifications plugin. */
const CHIME_FILE_NAME = 'timer_chime.wav';

/** A reminder's request identifiers are `<id>@daily` or `<id>@<weekday>`. */
function toNotificationId(identifier: string): string {
  return identifier.replace(/@(daily|\d)$/, '');
}

/** iOS keeps 64 requests, so a reminder for all seven weekdays uses a single daily trigger. */
function createReminderTriggers(id: string, time: ClockTime, weekdays: readonly Weekday[]) {
  const timing = { ...splitClockTime(time), channelId: REMINDER_CHANNEL_ID };
  const triggers = new Map<string, Notifications.NotificationTriggerInput>();
  if (WEEKDAYS.every((weekday) => weekdays.includes(weekday))) {
    return triggers.set(`${id}@daily`, { type: SchedulableTriggerInputTypes.DAILY, ...timing });
  }
  for (const weekday of weekdays) {
    // expo-notifications counts from Sunday as 1.
    triggers.set(`${id}@${weekday}`, {
      type: SchedulableTriggerInputTypes.WEEKLY,
      weekday: (weekday % 7) + 1,
      ...timing,
    });
  }
  return triggers;
}

/** Android 13 can report `denied` before it has prompted, so `canAskAgain` decides. */
function toPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

async function listIdentifiers(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

async function cancelRequests(id: string, keptIdentifiers: readonly string[] = []): Promise<void> {
  for (const identifier of await listIdentifiers()) {
    if (toNotificationId(identifier) === id && !keptIdentifiers.includes(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
}

/**
 * In the foreground the Timer plays its own chime, so its notification stays silent. iOS also asks
 * while the app is inactive, where the Timer does not chime.
 */
function getForegroundBehavior({ request }: Notifications.Notification) {
  const isShown = request.identifier !== TIMER_NOTIFICATION_ID || !appLifecycle.isForeground();
  return Promise.resolve({
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  });
}

export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  return {
    async configureChannels(names) {
      const options = { importance: AndroidImportance.HIGH, showBadge: false };
      await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
        ...options,
        name: names.reminders,
      });
      await Notifications.setNotificationChannelAsync(TIMER_CHANNEL_ID, {
        ...options,
        name: names.timer,
        sound: CHIME_FILE_NAME,
      });
    },

    getPermission,

    async requestPermission() {
      const permission = await getPermission();
      if (permission !== 'undetermined') return permission;
      const { status } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
      });
      return status === PermissionStatus.GRANTED ? 'granted' : 'denied';
    },

    async scheduleReminder(id, time, weekdays, label) {
      const triggers = createReminderTriggers(id, time, weekdays);
      await cancelRequests(id, [...triggers.keys()]);
      for (const [identifier, trigger] of triggers) {
        await Notifications.scheduleNotificationAsync({
          identifier,
          trigger,
          content: { title: label, sound: true },
        });
      }
    },

    async scheduleNotificationAt(id, date, label) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title: label, sound: CHIME_FILE_NAME },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          // iOS truncates to seconds, which would chime before the countdown ends.
          date: Math.ceil(date.getTime() / SECOND_MS) * SECOND_MS,
          channelId: TIMER_CHANNEL_ID,
        },
      });
    },

    cancelNotification: (id) => cancelRequests(id),

    async listScheduledIds() {
      return [...new Set((await listIdentifiers()).map(toNotificationId))];
    },

    onNotificationPress(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        listener(toNotificationId(notification.request.identifier));
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
