import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Practice } from '../../domain/practices';
import { useSettings } from '../../hooks/useRecords';
import { joinDetails, joinLabel } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { colors, spacing } from '../../theme';
import { Orb } from '../timer/Orb';

export function SuggestionCard({ practice }: { practice: Practice }) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const minutes = t('common.minutes', { count: useSettings().practiceMinutes });

  return (
    <Touchable
      aria-label={joinLabel(t('practices.suggestion'), practice.name[language], minutes)}
      onPress={() => router.navigate(`/timer?practiceId=${practice.id}`)}
    >
      <Card style={styles.card}>
        <View style={styles.text}>
          <Text variant="label" color={colors.sit} maxFontSizeMultiplier={1.5}>
            {t('practices.suggestion')}
          </Text>
          <Text variant="heading" maxFontSizeMultiplier={1.1}>
            {practice.name[language]}
          </Text>
          <Text variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={1.5}>
            {joinDetails(minutes, practice.pattern[language])}
          </Text>
        </View>
        <View aria-hidden style={styles.orb}>
          <Orb size={100} />
          <View style={styles.icon}>
            <Icon icon={Play} color={colors.textPrimary} isFilled />
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  // The halo extends into the card's padding.
  orb: { alignItems: 'center', justifyContent: 'center', margin: -spacing.sm - spacing.xs },
  icon: { position: 'absolute' },
});
