import type { AppContext } from './appContext';
import { requestNotificationPermission } from './notifications';
import { showToast } from './toast';
import { type Reminder, validateReminder } from '../domain/reminders';
import { createSettings, type InitialChoices } from '../domain/settings';

function appendValidReminders(stored: readonly Reminder[], additions: readonly Reminder[]) {
  return additions.reduce(
    (reminders, reminder) =>
      validateReminder(reminder, reminders) ? reminders : [...reminders, reminder],
    stored,
  );
}

/** Settings are written last and whole: their presence marks first launch as complete. */
export async function completeOnboarding(
  app: AppContext,
  choices: InitialChoices,
  reminders: readonly Reminder[],
): Promise<void> {
  if (reminders.length > 0) {
    const enabled = await requestNotificationPermission(app);
    const additions = reminders.map((reminder) => ({ ...reminder, enabled }));
    await app.records.updateUndated('reminder', (stored) =>
      appendValidReminders(stored, additions),
    );
    if (!enabled) showToast(app, { message: app.i18n.t('onboarding.remindersDenied') });
  }
  // Settings exist here only if their read failed at launch and has now succeeded.
  await app.records.updateUndated('settings', (stored) =>
    stored.length > 0 ? stored : [createSettings(choices)],
  );
}
