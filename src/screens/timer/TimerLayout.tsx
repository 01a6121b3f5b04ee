import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Shares the free height around `ring` and the text below it. */
export function TimerLayout({ ring, children }: { ring: ReactNode; children: ReactNode }) {
  return (
    <View style={styles.layout}>
      {ring}
      <View style={styles.text}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.sm + spacing.xs,
    paddingTop: spacing.md,
  },
  text: { gap: spacing.sm },
});
