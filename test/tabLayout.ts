import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { TabView } from 'react-native-tab-view';

/** Until it knows its width, the tab view unmounts the unfocused tabs that a phone keeps mounted. */
export function layOutTabs(): void {
  const container = screen.UNSAFE_getByType(TabView).findByType(View);
  fireEvent(container, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
}
