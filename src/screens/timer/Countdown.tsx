import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { getElapsedSeconds, type TimerRecord } from '../../domain/timer';
import { useTimerValue } from '../../hooks/useTimerValue';
import { formatDuration } from '../../i18n/formatters';

export function Countdown({ timer, isCompact }: { timer: TimerRecord; isCompact?: boolean }) {
  const { t } = useTranslation();
  const time = formatDuration(timer.minutesPlanned * 60 - useTimerValue(timer, getElapsedSeconds));
  return (
    <Text
      role="timer"
      aria-label={t('timer.remaining', { time })}
      variant="countdown"
      isCentered
      maxFontSizeMultiplier={1.1}
      style={isCompact && styles.compact}
    >
      {time}
    </Text>
  );
}

const styles = StyleSheet.create({
  compact: { flex: 1, fontSize: 34, lineHeight: 64 },
});
