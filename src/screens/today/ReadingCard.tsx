import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Tick } from '../../components/Tick';
import { Touchable } from '../../components/Touchable';
import type { IsoDate } from '../../domain/dates';
import { getExcerpt } from '../../domain/readings';
import { useDayReading, useIsReadingDone } from '../../hooks/useDayEntry';
import { joinLabel } from '../../i18n/formatters';
import { colors, spacing } from '../../theme';

export function ReadingCard({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const reading = useDayReading(date);
  const isRead = useIsReadingDone(date);
  const label = joinLabel(
    t('readings.morningReading'),
    reading.title,
    reading.caution && t('common.caution'),
    t(isRead ? 'readings.read' : 'readings.unread'),
  );

  return (
    <Touchable
      aria-label={label}
      onPress={() => router.navigate(`/readings/${reading.id}?date=${date}`)}
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <View style={styles.text}>
            <Text variant="label" color={colors.primary}>
              {t('readings.morningReading')}
            </Text>
            <Text variant="heading" maxFontSizeMultiplier={1.5}>
              {reading.title}
            </Text>
          </View>
          <Tick isChecked={isRead} color={colors.primary} />
        </View>
        {reading.caution && (
          <View style={styles.row}>
            <Icon icon={TriangleAlert} size={14} color={colors.warning} />
            <Text variant="label" color={colors.warning} style={styles.text}>
              {t('common.caution')}
            </Text>
          </View>
        )}
        <Text color={colors.textSecondary} numberOfLines={reading.caution ? 2 : 3}>
          {getExcerpt(reading)}
        </Text>
        <Text variant="caption" color={colors.textTertiary}>
          {reading.source}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
