import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatWeekdays } from './formatWeekdays';
import { InlineError } from '../../components/InlineError';
import { SwitchIndicator } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Reminder } from '../../domain/reminders';
import { useApp } from '../../hooks/useApp';
import { joinDetails } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { setReminderEnabled } from '../../store/reminders';
import { saveOrOfferRetry } from '../../store/toast';
import { colors, spacing } from '../../theme';

interface ReminderRowProps {
  reminder: Reminder;
  onPress: () => void;
}

/** Holds two controls side by side, which `Row` cannot: the editor and the switch. */
export function ReminderRow({ reminder, onPress }: ReminderRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const app = useApp();
  const { id, time, weekdays, label, enabled, schedulingFailed } = reminder;

  return (
    <View style={styles.row}>
      <View style={styles.controls}>
        <Touchable onPress={onPress} style={styles.summary}>
          <Text
            variant="heading"
            color={enabled ? colors.textPrimary : colors.textTertiary}
            style={styles.time}
          >
            {time}
          </Text>
          <Text variant="caption" color={colors.textSecondary}>
            {joinDetails(formatWeekdays(t, formatter, weekdays), label)}
          </Text>
        </Touchable>
        <Touchable
          role="switch"
          aria-label={t('reminders.switchLabel', { time })}
          aria-checked={enabled}
          onPress={() => saveOrOfferRetry(app, () => setReminderEnabled(app, id, !enabled))}
          style={styles.switch}
        >
          <SwitchIndicator isOn={enabled} />
        </Touchable>
      </View>
      {schedulingFailed && <InlineError message={t('reminders.schedulingFailed')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingVertical: spacing.sm + spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  controls: { flexDirection: 'row' },
  summary: { flex: 1, gap: 1 },
  time: { fontVariant: ['tabular-nums'] },
  switch: { justifyContent: 'center', paddingLeft: spacing.md },
});
