import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { type IsoDate, SECOND_MS } from '../../domain/dates';
import { useApp } from '../../hooks/useApp';
import { useIsForeground } from '../../hooks/useClock';
import { formatDuration, joinLabel } from '../../i18n/formatters';
import type { RestCountdown } from '../../store/appContext';
import { dismissRest, extendRest, REST_EXTENSION_SECONDS } from '../../store/restCountdown';
import { colors, radii, spacing } from '../../theme';

const MAX_FONT_SCALE = 1.3;

/** Mounted only in the foreground, so it starts from the current time after a lock. */
function RemainingTime({ countdown: { startedAt, endsAt } }: { countdown: RestCountdown }) {
  const { t } = useTranslation();
  const [now, setNow] = useState(() => Date.now());
  const remainingMs = Math.max(0, endsAt - now);

  useEffect(() => {
    const timeout = setTimeout(() => setNow(Date.now()), remainingMs % SECOND_MS || SECOND_MS);
    return () => clearTimeout(timeout);
  }, [remainingMs]);

  const label = t('session.rest.label');
  const time = formatDuration(Math.ceil(remainingMs / SECOND_MS));
  return (
    <View accessible role="timer" aria-label={joinLabel(label, time)} style={styles.time}>
      <Text variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * remainingMs) / (endsAt - startedAt)}%` }]} />
      </View>
      <Text variant="figure" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {time}
      </Text>
    </View>
  );
}

export function RestBar({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const app = useApp();
  const countdown = useStore(app.restCountdown);
  const isForeground = useIsForeground();
  if (countdown?.sessionDate !== date || !isForeground) return null;

  return (
    <View style={styles.bar}>
      <RemainingTime key={countdown.startedAt} countdown={countdown} />
      <Touchable onPress={() => extendRest(app)} style={styles.extendButton}>
        <Text variant="control" color={colors.train} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('session.rest.extend', { seconds: REST_EXTENSION_SECONDS })}
        </Text>
      </Touchable>
      <IconButton icon={X} label={t('session.rest.dismiss')} onPress={() => dismissRest(app)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
  time: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm + spacing.xs },
  track: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.cardStroke },
  fill: { height: 4, borderRadius: radii.pill, backgroundColor: colors.train },
  extendButton: { justifyContent: 'center', paddingLeft: spacing.md },
});
