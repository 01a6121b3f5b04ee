import type { AppContext } from './appContext';
import { onForeground } from './clock';
import {
  configureChannels,
  refreshNotificationPermission,
  requestNotificationPermission,
} from './notifications';
import type { RecordState } from './recordStore';
import { ignoreError } from './scheduling';
import { selectSettings } from './selectors';
import { showToast } from './toast';
import { removeById, upsertById } from '../domain/collections';
import { isFailedRead } from '../domain/damage';
import { type Reminder, validateReminder } from '../domain/reminders';
import { TIMER_NOTIFICATION_ID } from '../services/notifier';

/**
 * Without notification permission `reminder` is stored disabled. A `reminder` that conflicts with
 * the stored ones, as after a late Undo, is not stored and gets a toast.
 */
export async function saveReminder(app: AppContext, reminder: Reminder): Promise<void> {
  const enabled = reminder.enabled && (await requestNotificationPermission(app));
  await app.records.updateUndated('reminder', (reminders) => {
    const error = validateReminder(reminder, reminders);
    if (!error) return upsertById(reminders, { ...reminder, enabled });
    showToast(app, { message: app.i18n.t(`reminders.errors.${error}`) });
    return reminders;
  });
}

export function deleteReminder(app: AppContext, id: string): Promise<void> {
  return app.records.updateUndated('reminder', (reminders) => removeById(reminders, id));
}

function updateStatus(
  app: AppContext,
  id: string,
  status: Pick<Reminder, 'enabled' | 'schedulingFailed'>,
): Promise<void> {
  return app.records.updateUndated('reminder', (reminders) => {
    const reminder = reminders.find((storedReminder) => storedReminder.id === id);
    return reminder ? upsertById(reminders, { ...reminder, ...status }) : reminders;
  });
}

/** Without notification permission the reminder stays disabled, and a toast gives the reason. */
export async function setReminderEnabled(
  app: AppContext,
  id: string,
  enabled: boolean,
): Promise<void> {
  if (enabled && !(await requestNotificationPermission(app))) {
    showToast(app, {
      message: app.i18n.t('reminders.deniedTitle'),
      action: {
        label: app.i18n.t('reminders.openSettings'),
        onPress: app.services.systemSettings.openAppSettings,
      },
    });
    return;
  }
  await updateStatus(app, id, { enabled, schedulingFailed: false });
}

/** Null after a failed read, when the stored reminders are unknown. */
function selectActiveReminders(state: RecordState): Reminder[] | null {
  const hasReadFailed = state.damage
    .filter(isFailedRead)
    .some(({ type }) => type === 'reminder' || type === 'settings');
  if (hasReadFailed) return null;
  return selectSettings(state) ? state.undated.reminder.filter(({ enabled }) => enabled) : [];
}

async function scheduleOrDisable(
  app: AppContext,
  { id, time, weekdays, label }: Reminder,
): Promise<void> {
  try {
    await configureChannels(app);
    const title = label || app.i18n.t('notifications.defaultLabel');
    await app.services.notifier.scheduleReminder(id, time, weekdays, title);
  } catch {
    await updateStatus(app, id, { enabled: false, schedulingFailed: true });
  }
}

/** Makes the scheduled reminder notifications equal the stored, enabled reminders. */
async function reconcileReminders(app: AppContext): Promise<void> {
  const { notifier } = app.services;
  const isPermitted = await refreshNotificationPermission(app);
  const reminders = selectActiveReminders(app.records.state.getState());
  if (!reminders) return;

  const expectedIds = [TIMER_NOTIFICATION_ID, ...reminders.map(({ id }) => id)];
  for (const id of await notifier.listScheduledIds()) {
    if (!expectedIds.includes(id)) await notifier.cancelNotification(id);
  }

  // Android drops alarms on a time zone or permission change, so each one is scheduled again.
  for (const reminder of reminders) {
    if (isPermitted) await scheduleOrDisable(app, reminder);
    else await updateStatus(app, reminder.id, { enabled: false, schedulingFailed: false });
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
