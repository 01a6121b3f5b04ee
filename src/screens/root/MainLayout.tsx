import { Redirect } from 'expo-router';

import { SlidingStack } from './SlidingStack';
import { useNotificationRouting } from './useNotificationRouting';
import { useHasSettings } from '../../hooks/useRecords';

function MainStack() {
  useNotificationRouting();
  return <SlidingStack />;
}

export function MainLayout() {
  return useHasSettings() ? <MainStack /> : <Redirect href="/welcome" />;
}
