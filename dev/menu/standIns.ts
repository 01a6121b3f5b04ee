import { createStore } from 'zustand/vanilla';

import {
  DEFAULT_STAND_IN_SETTINGS,
  STAND_IN_SETTINGS_KEY,
  type StandInSettings,
} from './standInSettings';
import type { AppLifecycle } from '../../src/services/appLifecycle';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import type { Services } from '../../src/services/services';
import { ignoreError } from '../../src/store/scheduling';
import { createFakeNotifier } from '../../test/fakes/notifier';
import { createFakeHealthSource } from '../fakes/healthSource';
import { createFakeRingLink } from '../fakes/ringLink';

/** The services that the dev menu controls, and the menu's state. */
export function createStandIns(realStorage: KeyValueStorage, realLifecycle: AppLifecycle) {
  const settings = createStore(() => DEFAULT_STAND_IN_SETTINGS);
  const isMenuOpen = createStore(() => false);
  const notifier = createFakeNotifier();
  const healthSource = createFakeHealthSource();
  const ringLink = createFakeRingLink();

  settings.subscribe(({ notifications, health, ring }) => {
    notifier.permission = notifications === 'denied' ? 'denied' : 'granted';
    notifier.isSchedulingFailing = notifications === 'failing';
    healthSource.behavior = health;
    ringLink.setBehavior(ring);
  });

  const settingsLoaded = realStorage
    .getItem(STAND_IN_SETTINGS_KEY)
    .then((text) => settings.setState(JSON.parse(text ?? '{}') as Partial<StandInSettings>))
    .catch(ignoreError);

  function changeSettings(changes: Partial<StandInSettings>): void {
    settings.setState(changes);
    void realStorage.setItem(STAND_IN_SETTINGS_KEY, JSON.stringify(settings.getState()));
  }

  async function runWrite(write: () => Promise<void>): Promise<void> {
    if (settings.getState().writes === 'failing') throw new Error('Writes are set to "failing"');
    await write();
  }

  const storage: KeyValueStorage = {
    // The app starts with this call, so it never meets a stand-in that is not configured yet.
    getAllKeys: () => settingsLoaded.then(() => realStorage.getAllKeys()),
    getItem: (key) => realStorage.getItem(key),
    setItem: (key, value) => runWrite(() => realStorage.setItem(key, value)),
    multiRemove: (keys) => runWrite(() => realStorage.multiRemove(keys)),
  };

  // The menu stands in for the system settings, so closing it is a return to the foreground.
  const appLifecycle: AppLifecycle = {
    isForeground: () => realLifecycle.isForeground() && !isMenuOpen.getState(),
    onChange(listener) {
      const notifyListener = () => listener(appLifecycle.isForeground());
      const unsubscribeFromLifecycle = realLifecycle.onChange(notifyListener);
      const unsubscribeFromMenu = isMenuOpen.subscribe(notifyListener);
      return () => {
        unsubscribeFromLifecycle();
        unsubscribeFromMenu();
      };
    },
  };

  const services = {
    storage,
    appLifecycle,
    notifier,
    healthSource,
    ringLink,
    systemSettings: {
      openAppSettings: () => isMenuOpen.setState(true),
      openExactAlarmSettings: null,
    },
  } satisfies Partial<Services>;

  return { services, settings, changeSettings, isMenuOpen };
}

export type StandIns = ReturnType<typeof createStandIns>;
