import { type ReactNode, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

const DOUBLE_TAP_MS = 280;

interface TapGuardProps {
  /** A change of this value starts the guard again. */
  layoutKey?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Ignores taps just after mounting, so a double tap cannot hit a control that has just arrived. */
export function TapGuard({ layoutKey = 0, style, children }: TapGuardProps) {
  const [settledKey, setSettledKey] = useState<number | null>(null);
  useEffect(() => {
    const timeout = setTimeout(() => setSettledKey(layoutKey), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, [layoutKey]);
  return <View style={[style, settledKey !== layoutKey && styles.inert]}>{children}</View>;
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
