import { TopTabs } from 'expo-router/js-top-tabs';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBar } from './TabBar';
import { TABS } from './tabs';

/** The part of the navigator's tab bar props that is used here. expo-router types them as `any`. */
interface NavigatorProps {
  state: { index: number };
  navigation: { navigate: (routeName: string) => void };
}

export function TabsLayout() {
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset, so the tabs' screens must not add it again.
  const sceneInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);

  return (
    <SafeAreaInsetsContext value={sceneInsets}>
      <TopTabs
        tabBarPosition="bottom"
        screenOptions={{ lazy: true, sceneStyle: styles.scene }}
        tabBar={({ state, navigation }: NavigatorProps) => (
          <TabBar
            selectedIndex={state.index}
            bottomInset={insets.bottom}
            onSelect={(routeName) => navigation.navigate(routeName)}
          />
        )}
      >
        {TABS.map(({ routeName }) => (
          <TopTabs.Screen key={routeName} name={routeName} />
        ))}
      </TopTabs>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  scene: { backgroundColor: 'transparent' },
});
