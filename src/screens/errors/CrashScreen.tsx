import { type ErrorBoundaryProps, router } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from './MessageScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  // A crash in the first render happens before the root layout hides the splash screen.
  useEffect(() => hideSplashScreen(), []);

  function returnToToday() {
    router.replace('/');
    void retry();
  }

  return (
    <MessageScreen
      icon={Unplug}
      title={t('errors.crash.title')}
      message={t('errors.crash.message')}
      action={{ label: t('errors.backToToday'), onPress: returnToToday }}
    />
  );
}
