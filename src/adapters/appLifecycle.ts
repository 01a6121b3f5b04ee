import { AppState } from 'react-native';

import type { AppLifecycle } from '../services/appLifecycle';

/** iOS reports `inactive` under a system prompt and in the app switcher, where a kill may follow. */
function isForeground(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

export const appLifecycle: AppLifecycle = {
  isForeground,
  onChange(listener) {
    const subscription = AppState.addEventListener('change', () => listener(isForeground()));
    return () => subscription.remove();
  },
};
