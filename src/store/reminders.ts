import type { AppContext } from './appContext';
import { onForeground } from './clock';
import { configureChannels, requestNotificationPermission } from './notifications';
import type { RecordState } from './recordStore';
import { ignoreError } from './scheduling';
import { selectSettings } from './selectors';
import { removeById, upsertById } from '../domain/collections';
import type { Reminder } from '../domain/reminders';
import { TIMER_NOTIFICATION_ID } from '../services/notifier';

/** Stores a valid `reminder`. Without notification permission it is stored disabled. */
export async function saveReminder(app: AppContext, reminder: Reminder): Promise<void> {
  const enabled = reminder.enabled && (await requestNotificationPermission(app));
  await app.records.updateUndated('reminder', (reminders) =>
    upsertById(reminders, { ...reminder, enabled, schedulingFailed: false }),
  );
}

export function deleteReminder(app: AppContext, id: string): Promise<void> {
  return app.records.updateUndated('reminder', (reminders) => removeById(reminders, id));
}

function disableReminder(app: AppContext, id: string, schedulingFailed: boolean): Promise<void> {
  return app.records.updateUndated('reminder', (reminders) =>
    reminders.some((reminder) => reminder.id === id)
      ? reminders.map((reminder) =>
          reminder.id === id ? { ...reminder, enabled: false, schedulingFailed } : reminder,
        )
      : reminders,
  );
}

function selectActiveReminders(state: RecordState): Reminder[] {
  return selectSettings(state) ? state.undated.reminder.filter(({ enabled }) => enabled) : [];
}

/** Makes the scheduled reminder notifications equal the stored, enabled reminders. */
async function reconcileReminders(app: AppContext): Promise<void> {
  const { notifier } = app.services;
  const permission = await notifier.getPermission();
  app.notificationPermission.setState(permission);
  const reminders = selectActiveReminders(app.records.state.getState());

  for (const id of await notifier.listScheduledIds()) {
    const isExpected =
      id === TIMER_NOTIFICATION_ID || reminders.some((reminder) => reminder.id === id);
    if (!isExpected) await notifier.cancelNotification(id);
  }
  if (reminders.length > 0) await configureChannels(app);

  // Android drops alarms on a time zone or permission change, so each one is scheduled again.
  for (const { id, time, weekdays, label } of reminders) {
    if (permission === 'granted') {
      await notifier
        .scheduleReminder(id, time, weekdays, label || app.i18n.t('notifications.defaultLabel'))
        .catch(() => disableReminder(app, id, true));
    } else {
      await disableReminder(app, id, false);
    }
  }
}

/** Reconciles at launch, after each relevant change and on foreground. Returns the stop function. */
export function watchReminders(app: AppContext): () => void {
  function requestReconciliation() {
    if (app.records.state.getState().status !== 'ready') return;
    void app.runExclusive(() => reconcileReminders(app)).catch(ignoreError);
  }

  const unsubscribeFromClock = onForeground(app.clock, requestReconciliation);
  const unsubscribeFromRecords = app.records.state.subscribe((state, previousState) => {
    const hasChanged =
      state.status !== previousState.status ||
      state.undated.reminder !== previousState.undated.reminder ||
      selectSettings(state)?.language !== selectSettings(previousState)?.language;
    if (hasChanged) requestReconciliation();
  });
  return () => {
    unsubscribeFromClock();
    unsubscribeFromRecords();
  };
}
