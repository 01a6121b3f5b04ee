import { Redirect } from 'expo-router';

import { SlidingStack } from './SlidingStack';
import { useNotificationRouting } from './useNotificationRouting';
import { useTimerWatcher } from './useTimerWatcher';
import { useHasSettings } from '../../hooks/useRecords';

function MainStack() {
  useNotificationRouting();
  useTimerWatcher();
  return <SlidingStack />;
}

export function MainLayout() {
  return useHasSettings() ? <MainStack /> : <Redirect href="/welcome" />;
}
