import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { openReflection } from './openReflection';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { DayEntry } from '../../domain/dayEntries';
import { getJournalExcerpt } from '../../domain/journalExcerpt';
import { joinLabel } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { addOpacity, colors, fonts, spacing } from '../../theme';

interface JournalRowProps {
  entry: DayEntry;
  /** The search terms to mark. */
  terms: readonly string[];
}

export const JournalRow = memo(function JournalRow({ entry, terms }: JournalRowProps) {
  const { formatDate } = useFormatter();
  const excerpt = getJournalExcerpt(entry, terms);
  const excerptText = excerpt.map(({ text }) => text).join('');

  return (
    <Touchable
      aria-label={joinLabel(formatDate(entry.date, 'full'), excerptText)}
      onPress={() => openReflection(entry.date)}
      style={styles.row}
    >
      <View style={styles.date}>
        <Text variant="heading" maxFontSizeMultiplier={1.3} style={styles.dayNumber}>
          {Number(entry.date.slice(8))}
        </Text>
        <Text variant="label" color={colors.textTertiary} maxFontSizeMultiplier={1.2}>
          {formatDate(entry.date, 'weekdayShort')}
        </Text>
      </View>
      <View style={styles.rail} />
      <Text numberOfLines={terms.length > 0 ? 3 : 2} style={styles.excerpt}>
        {excerpt.map(({ text, isMatch }, index) =>
          isMatch ? (
            <Text key={index} style={styles.match}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: spacing.sm + spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  date: { width: 36, alignItems: 'center' },
  dayNumber: { fontVariant: ['tabular-nums'] },
  rail: { width: 4, alignSelf: 'stretch', borderRadius: 2, backgroundColor: colors.reflect },
  excerpt: { flex: 1 },
  match: { fontFamily: fonts.semiBold, backgroundColor: addOpacity(colors.reflect, 0.3) },
});
