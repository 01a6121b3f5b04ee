import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { useRecords } from '../../hooks/useRecords';
import { colors } from '../../theme';
import { fontAssets } from '../../theme/fontAssets';
import { StorageErrorScreen } from '../errors/StorageErrorScreen';

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const status = useRecords((state) => state.status);
  const isStarting = status === 'opening' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isStarting) hideSplashScreen();
  }, [isStarting]);

  if (isStarting) return null;
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="light" />
      {status === 'ready' ? (
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
      ) : (
        <StorageErrorScreen status={status} />
      )}
    </ThemeProvider>
  );
}
