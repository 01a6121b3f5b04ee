import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Countdown } from './Countdown';
import { useIsShortScreen, useRingSize } from './dimensions';
import { RingLabel } from './RingLabel';
import { TimerLayout } from './TimerLayout';
import { TimerRing } from './TimerRing';
import { useCueFeedback } from './useCueFeedback';
import { useRingMotion } from './useRingMotion';
import { Text } from '../../components/Text';
import { buildCues, type Cue, findCue } from '../../domain/cues';
import type { Practice } from '../../domain/practices';
import { getElapsedSeconds, type TimerRecord } from '../../domain/timer';
import { useTimerValue } from '../../hooks/useTimerValue';
import { formatDuration, joinDetails, joinLabel } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { colors, spacing, typography } from '../../theme';

/** The ring and the current cue. Re-renders every second. */
export function TimerDial({ timer, practice }: { timer: TimerRecord; practice: Practice }) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const ringSize = useRingSize();
  const isShortScreen = useIsShortScreen();
  const { minutesPlanned } = timer;
  const cues = useMemo(() => buildCues(practice, minutesPlanned), [practice, minutesPlanned]);
  const totalSeconds = minutesPlanned * 60;
  const elapsedSeconds = useTimerValue(timer, getElapsedSeconds);
  const cue = findCue(cues, elapsedSeconds);
  const cueNumber = cues.indexOf(cue) + 1;
  const nextCue = cues[cueNumber];
  const instruction = cue.kind === 'step' && cue.step.instruction[language];
  const motion = useRingMotion(timer, cue);

  function getName(namedCue: Cue): string {
    if (namedCue.kind === 'natural_breath') return t('timer.breatheNaturally');
    return namedCue.kind === 'phase'
      ? namedCue.phase.label[language]
      : namedCue.step.name[language];
  }

  function getSide(sidedCue: Cue): string | null {
    return sidedCue.kind === 'step' && sidedCue.side ? t(`timer.sides.${sidedCue.side}`) : null;
  }

  function getDetail(): string | undefined {
    const remainingSeconds = cue.endSecond - elapsedSeconds;
    switch (practice.type) {
      case 'breath':
        return cue.kind === 'phase' ? String(remainingSeconds) : undefined;
      case 'stretch':
        return joinDetails(getSide(cue), formatDuration(remainingSeconds));
      case 'sit':
        return t('timer.stepNumber', { number: cueNumber, total: cues.length });
    }
  }

  useCueFeedback(cue, joinLabel(getName(cue), getSide(cue), instruction));
  const markers = cues.flatMap(({ kind, startSecond }) =>
    kind === 'step' ? startSecond / totalSeconds : [],
  );

  return (
    <TimerLayout
      ring={
        <TimerRing {...motion} size={ringSize} markers={markers}>
          {timer.pausedAt === null ? (
            <RingLabel ringSize={ringSize} variant="cue" text={getName(cue)} detail={getDetail()} />
          ) : (
            <RingLabel ringSize={ringSize} variant="cue" text={t('timer.paused')} />
          )}
        </TimerRing>
      }
    >
      {!isShortScreen && <Countdown timer={timer} />}
      {instruction ? (
        <View style={styles.step}>
          <Text isCentered>{instruction}</Text>
          {practice.type === 'stretch' && (
            <Text variant="label" color={colors.sit} isCentered>
              {nextCue
                ? t('timer.nextStep', { name: joinDetails(getName(nextCue), getSide(nextCue)) })
                : t('timer.lastStep')}
            </Text>
          )}
        </View>
      ) : (
        <Text variant="caption" color={colors.textSecondary} isCentered>
          {practice.pattern[language]}
        </Text>
      )}
    </TimerLayout>
  );
}

const styles = StyleSheet.create({
  // Reserves three lines and the next step, so that the ring does not move between steps.
  step: {
    minHeight: 3 * typography.body.lineHeight + spacing.sm + typography.label.lineHeight,
    gap: spacing.sm,
  },
});
