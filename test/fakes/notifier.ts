import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { getISODay } from 'date-fns/getISODay';
import { set as setDateFields } from 'date-fns/set';

import { type ClockTime, splitClockTime, type Weekday } from '../../src/domain/dates';
import type { NotificationPermission, Notifier } from '../../src/services/notifier';

type Schedule = { label: string; scheduledAt: Date } & (
  { time: ClockTime; weekdays: readonly Weekday[] } | { date: Date }
);

export interface FiredNotification {
  id: string;
  label: string;
  date: Date;
}

export interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  /** The user's answer to the system prompt, which appears while `permission` is undetermined. */
  promptAnswer: 'granted' | 'denied';
  isSchedulingFailing: boolean;
  schedules: Map<string, Schedule>;
  /** Returns what came due since the previous call, by the current (possibly simulated) clock. */
  fireDueNotifications(): FiredNotification[];
  /** While the app is not listening, the press launches it: the next listener receives `id`. */
  pressNotification(id: string): void;
}

function listFireDates(schedule: Schedule, now: Date): Date[] {
  if ('date' in schedule) return [schedule.date];
  const { hour, minute } = splitClockTime(schedule.time);
  return eachDayOfInterval({ start: schedule.scheduledAt, end: now })
    .filter((day) => schedule.weekdays.some((weekday) => weekday === getISODay(day)))
    .map((day) => setDateFields(day, { hours: hour, minutes: minute }));
}

export function createFakeNotifier(): FakeNotifier {
  const pressListeners = new Set<(id: string) => void>();
  const firedNotifications: FiredNotification[] = [];
  let launchId: string | null = null;

  /** Runs before every change, so a notification fires by the schedule it had when it came due. */
  function advanceToNow() {
    const now = new Date();
    for (const [id, schedule] of notifier.schedules) {
      for (const date of listFireDates(schedule, now)) {
        const isDue = date > schedule.scheduledAt && date <= now;
        if (isDue && notifier.permission === 'granted')
          firedNotifications.push({ id, label: schedule.label, date });
      }
      if ('date' in schedule && schedule.date <= now) notifier.schedules.delete(id);
      else schedule.scheduledAt = now;
    }
  }

  function setSchedule(id: string, schedule: Schedule): Promise<void> {
    if (notifier.isSchedulingFailing) return Promise.reject(new Error(`Scheduling "${id}" failed`));
    advanceToNow();
    notifier.schedules.set(id, schedule);
    return Promise.resolve();
  }

  const notifier: FakeNotifier = {
    permission: 'granted',
    promptAnswer: 'granted',
    isSchedulingFailing: false,
    schedules: new Map(),

    configureChannels: () => Promise.resolve(),
    getPermission: () => Promise.resolve(notifier.permission),
    requestPermission() {
      if (notifier.permission === 'undetermined') notifier.permission = notifier.promptAnswer;
      return Promise.resolve(notifier.permission);
    },
    scheduleReminder: (id, time, weekdays, label) =>
      setSchedule(id, { time, weekdays, label, scheduledAt: new Date() }),
    scheduleNotificationAt: (id, date, label) =>
      setSchedule(id, { date, label, scheduledAt: new Date() }),
    cancelNotification(id) {
      advanceToNow();
      notifier.schedules.delete(id);
      return Promise.resolve();
    },
    listScheduledIds() {
      advanceToNow();
      return Promise.resolve([...notifier.schedules.keys()]);
    },
    onNotificationPress(listener) {
      pressListeners.add(listener);
      if (launchId !== null) notifier.pressNotification(launchId);
      return () => pressListeners.delete(listener);
    },

    fireDueNotifications() {
      advanceToNow();
      return firedNotifications
        .splice(0)
        .sort((first, second) => first.date.getTime() - second.date.getTime());
    },
    pressNotification(id) {
      launchId = pressListeners.size === 0 ? id : null;
      for (const listener of pressListeners) listener(id);
    },
  };
  return notifier;
}
