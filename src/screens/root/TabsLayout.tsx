import { TopTabs } from 'expo-router/js-top-tabs';
import { StyleSheet } from 'react-native';

import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { HasTabBarContext } from '../../components/Screen';

/** The part of the navigator's tab bar props that is used here. expo-router types them as `any`. */
interface NavigatorProps {
  state: { index: number };
  navigation: { navigate: (routeName: string) => void };
}

export function TabsLayout() {
  return (
    <HasTabBarContext value>
      <TopTabs
        tabBarPosition="bottom"
        screenOptions={{ lazy: true, sceneStyle: styles.scene }}
        tabBar={({ state, navigation }: NavigatorProps) => (
          <TabBar
            selectedIndex={state.index}
            onSelect={(routeName) => navigation.navigate(routeName)}
          />
        )}
      >
        {TABS.map(({ routeName }) => (
          <TopTabs.Screen key={routeName} name={routeName} />
        ))}
      </TopTabs>
    </HasTabBarContext>
  );
}

const styles = StyleSheet.create({
  scene: { backgroundColor: 'transparent' },
});
