import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '../theme';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardStroke,
    backgroundColor: colors.cardFill,
  },
});
