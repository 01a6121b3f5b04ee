import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from './useApp';
import type { RecordState } from '../store/recordStore';

/**
 * As `useRecords`, but subscribed only while the screen is focused. A tab stays mounted behind
 * other screens, where a selector over the whole history would slow down each of their saves.
 */
export function useFocusedRecords<Selected>(selector: (state: RecordState) => Selected): Selected {
  const { state } = useApp().records;
  const isFocused = useIsFocused();
  const selectStable = useShallow(selector);
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? state.subscribe(listener) : () => undefined),
    [state, isFocused],
  );
  return useSyncExternalStore(subscribe, () => selectStable(state.getState()));
}
