import { Stack } from 'expo-router';

import { ScreenBackground } from './ScreenBackground';

export function SlidingStack() {
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: 'slide_from_right',
        // Back-swipe starts at the edge only, which leaves horizontal swipes to the rows.
        fullScreenGestureEnabled: false,
      }}
      screenLayout={({ children }) => <ScreenBackground>{children}</ScreenBackground>}
    />
  );
}
