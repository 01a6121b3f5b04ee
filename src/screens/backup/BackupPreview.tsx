import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDamageText } from './useDamageText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { type Backup, type BackupType, getDateRange } from '../../domain/backup';
import { toClockTime, toIsoDate } from '../../domain/dates';
import { useFormatter } from '../../i18n/useFormatter';
import { colors, spacing } from '../../theme';

const TASK_TYPES: BackupType[] = ['dayEntry', 'session', 'setLog', 'mealLog', 'practiceLog'];
/** Listed only when the backup holds some. */
const OPTIONAL_TYPES: BackupType[] = [
  'reminder',
  'customExercise',
  'bookmark',
  'healthDaily',
  'heartSample',
];

export function BackupPreview({ backup }: { backup: Backup }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const { formatSummary } = useDamageText();
  const range = useMemo(() => getDateRange(backup), [backup]);
  const { createdAt, damage, records } = backup;
  const types = [...TASK_TYPES, ...OPTIONAL_TYPES.filter((type) => records[type].length > 0)];
  const rangeDates = range ? [...new Set([range.first, range.last])] : [];

  return (
    <>
      {damage.length > 0 && (
        <Notice title={t('backup.restore.lacks')} message={formatSummary(damage)} />
      )}
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text variant="label" color={colors.primary}>
            {t('backup.restore.createdAt', {
              date: formatDate(toIsoDate(createdAt), 'dayMonthYear'),
              time: toClockTime(createdAt),
            })}
          </Text>
          <Text variant="subheading">
            {rangeDates.map((date) => formatDate(date, 'dayMonthYearShort')).join(' – ') ||
              t('backup.restore.noDatedRecords')}
          </Text>
        </View>
        {types.map((type) => (
          <View key={type} accessible style={styles.countRow}>
            <Text variant="caption" color={colors.textSecondary}>
              {t(`backup.types.${type}`)}
            </Text>
            <Text variant="figure" style={styles.count}>
              {formatNumber(records[type].length)}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  heading: { gap: spacing.xs, paddingBottom: spacing.sm + spacing.xs },
  count: { marginLeft: 'auto' },
  countRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
});
