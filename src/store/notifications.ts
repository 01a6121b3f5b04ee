import type { AppContext } from './appContext';

export function configureChannels({ services, i18n }: AppContext): Promise<void> {
  return services.notifier.configureChannels({
    reminders: i18n.t('notifications.reminderChannel'),
    timer: i18n.t('notifications.timerChannel'),
  });
}

/** Prompts where the system allows it, and resolves to whether permission is granted. */
export async function requestNotificationPermission(app: AppContext): Promise<boolean> {
  const permission = await configureChannels(app)
    .then(() => app.services.notifier.requestPermission())
    .catch(() => 'denied' as const);
  app.notificationPermission.setState(permission);
  return permission === 'granted';
}

/** Reads the permission without a prompt, and resolves to whether it is granted. */
export async function refreshNotificationPermission(app: AppContext): Promise<boolean> {
  const permission = await app.services.notifier.getPermission();
  // Android allows a second prompt, so it reports a first refusal as `undetermined`.
  app.notificationPermission.setState((previousPermission) =>
    permission === 'undetermined' && previousPermission === 'denied' ? 'denied' : permission,
  );
  return permission === 'granted';
}
