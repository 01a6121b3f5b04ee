import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastHost } from './ToastHost';
import { Backdrop } from '../../components/Backdrop';
import { ToastSlotContext } from '../../components/Screen';
import { useHour, useIsForeground } from '../../hooks/useClock';
import { colors } from '../../theme';

const toastHost = <ToastHost />;

/** Makes a stack screen opaque, so it covers the previous one as it slides in. */
export function ScreenBackground({ children }: { children: ReactNode }) {
  const hour = useHour();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return (
    <View style={styles.background}>
      <Backdrop hour={hour} isAnimated={isFocused && isForeground} />
      <ToastSlotContext value={toastHost}>{children}</ToastSlotContext>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: colors.background },
});
