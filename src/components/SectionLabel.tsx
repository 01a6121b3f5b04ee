import { StyleSheet } from 'react-native';

import { colors, spacing } from '../theme';
import { Text } from './Text';

/** Heads a group of rows on a screen. */
export function SectionLabel({ text }: { text: string }) {
  return (
    <Text role="heading" variant="label" color={colors.textTertiary} style={styles.label}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
