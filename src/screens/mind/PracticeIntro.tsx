import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { Practice } from '../../domain/practices';
import { useFormatter } from '../../i18n/useFormatter';
import { colors, spacing } from '../../theme';

interface PracticeIntroProps {
  practice: Practice;
  isCentered?: boolean;
}

export function PracticeIntro({ practice, isCentered }: PracticeIntroProps) {
  const { language } = useFormatter();
  return (
    <View style={styles.intro}>
      <Text variant="control" color={colors.sit} isCentered={isCentered}>
        {practice.pattern[language]}
      </Text>
      <Text color={colors.textSecondary} isCentered={isCentered}>
        {practice.guidance[language]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm },
});
