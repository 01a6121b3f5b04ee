import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openReflection } from './openReflection';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getFirstLine } from '../../domain/dayEntries';
import { findAnniversaryEntry, type MonthEntries } from '../../domain/journal';
import { useToday } from '../../hooks/useClock';
import { joinLabel } from '../../i18n/formatters';
import { colors, spacing } from '../../theme';

/** Offers the entry written on today's date in an earlier year, if there is one. */
export function AnniversaryRow({ months }: { months: readonly MonthEntries[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const entry = findAnniversaryEntry(months, today);
  if (!entry) return null;

  const yearCount = Number(today.slice(0, 4)) - Number(entry.date.slice(0, 4));
  const label = t('journal.anniversary', { count: yearCount });
  const firstLine = getFirstLine(entry.reflection) || getFirstLine(entry.dayNote);
  return (
    <Touchable
      aria-label={joinLabel(label, firstLine)}
      onPress={() => openReflection(entry.date)}
      style={styles.button}
    >
      <Card style={styles.card}>
        <Icon icon={CalendarClock} size={20} />
        <View style={styles.text}>
          <Text variant="label" color={colors.textTertiary}>
            {label}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {firstLine}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xs,
    paddingVertical: spacing.sm + spacing.xs,
  },
  text: { flex: 1, gap: 2 },
});
