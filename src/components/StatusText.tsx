import { type ComponentProps, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

/** iOS has no live regions, and the `alert` role alone makes no screen reader speak. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Text that screen readers speak when it appears or changes. */
export function StatusText(props: ComponentProps<typeof Text> & { children: string }) {
  useAnnouncement(props.children);
  return <Text role="alert" {...props} />;
}
