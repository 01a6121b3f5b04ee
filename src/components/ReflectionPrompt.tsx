import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { Text } from './Text';

interface ReflectionPromptProps {
  label: string;
  question: string;
}

export function ReflectionPrompt({ label, question }: ReflectionPromptProps) {
  return (
    <View style={styles.prompt}>
      <View style={styles.rail} />
      <View style={styles.text}>
        <Text variant="label" color={colors.reflect}>
          {label}
        </Text>
        <Text>{question}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', gap: 14, paddingBottom: spacing.md },
  rail: { width: 4, borderRadius: 2, backgroundColor: colors.reflect },
  text: { flex: 1, gap: 2 },
});
