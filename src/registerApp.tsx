import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProvider } from './AppProvider';
import type { Services } from './services/services';
import { createAppContext } from './store/appContext';

/** Starts the app on `services`. `overlay` is drawn above every screen. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  const app = createAppContext(services);
  const routes = require.context('../app');
  void preventAutoHideAsync();
  registerRootComponent(function App() {
    return (
      <AppProvider app={app}>
        <ExpoRoot context={routes} />
        {overlay}
      </AppProvider>
    );
  });
}
