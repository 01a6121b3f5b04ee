import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Countdown } from './Countdown';
import { useIsShortScreen } from './dimensions';
import { RoundButton } from './RoundButton';
import { TimerDial } from './TimerDial';
import { TimerHeader } from './TimerHeader';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SaveError } from '../../components/InlineError';
import { Screen } from '../../components/Screen';
import type { Practice } from '../../domain/practices';
import type { TimerRecord } from '../../domain/timer';
import { useApp } from '../../hooks/useApp';
import { useSave } from '../../hooks/useSave';
import { endTimer, pauseTimer, resumeTimer } from '../../store/timer';
import { colors, spacing } from '../../theme';

/** A timer that is running or paused. */
export function RunningView({ timer, practice }: { timer: TimerRecord; practice: Practice }) {
  const { t } = useTranslation();
  const app = useApp();
  const save = useSave();
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const [blockedExit, setBlockedExit] = useState<{ leave: () => void } | null>(null);
  const isPaused = timer.pausedAt !== null;

  usePreventRemove(true, ({ data }) =>
    setBlockedExit({ leave: () => navigation.dispatch(data.action) }),
  );

  const footer = (
    <>
      {save.hasFailed && <SaveError onRetry={save.retry} />}
      <View style={[styles.controls, !isShortScreen && styles.spacedControls]}>
        <RoundButton
          icon={Square}
          label={t('timer.stop')}
          variant="quiet"
          onPress={() => save.run(() => endTimer(app))}
        />
        {isShortScreen && <Countdown timer={timer} isCompact />}
        <RoundButton
          icon={isPaused ? Play : Pause}
          label={t(isPaused ? 'timer.resume' : 'timer.pause')}
          variant={isPaused ? 'filled' : 'outline'}
          onPress={() => save.run(() => (isPaused ? resumeTimer(app) : pauseTimer(app)))}
        />
      </View>
    </>
  );
  const sheet = blockedExit && (
    <ConfirmSheet
      title={t('timer.leaveTitle')}
      message={t('timer.leaveMessage')}
      confirmLabel={t('timer.leave')}
      onConfirm={() => save.run(() => endTimer(app), blockedExit.leave)}
      onClose={() => setBlockedExit(null)}
    />
  );

  return (
    <Screen
      accent={colors.sit}
      header={<TimerHeader practice={practice} minutes={timer.minutesPlanned} />}
      footer={footer}
      sheet={sheet}
    >
      <TimerDial timer={timer} practice={practice} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center' },
  spacedControls: { gap: spacing.xl },
});
