import { type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { CurrentAppContext } from './hooks/useApp';
import { ServicesContext } from './services/ServicesContext';
import type { AppContext } from './store/appContext';
import { startApp } from './store/lifecycle';
import { colors } from './theme';

interface AppProviderProps {
  app: AppContext;
  children: ReactNode;
}

/** Runs `app` while it is mounted, and provides it to the screens. */
export function AppProvider({ app, children }: AppProviderProps) {
  useEffect(() => startApp(app), [app]);
  return (
    <CurrentAppContext value={app}>
      <ServicesContext value={app.services}>
        <I18nextProvider i18n={app.i18n}>
          <GestureHandlerRootView style={styles.root}>
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </ServicesContext>
    </CurrentAppContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
