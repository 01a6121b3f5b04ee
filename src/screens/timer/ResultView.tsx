import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRingSize } from './dimensions';
import { IdleRing } from './IdleRing';
import { RingLabel } from './RingLabel';
import { TimerHeader } from './TimerHeader';
import { TimerLayout } from './TimerLayout';
import { Button } from '../../components/Button';
import { goBack } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/StatusText';
import { Text } from '../../components/Text';
import type { Practice } from '../../domain/practices';
import { joinLabel } from '../../i18n/formatters';
import { colors } from '../../theme';

interface ResultViewProps {
  practice: Practice;
  minutesPlanned: number;
  minutesDone: number;
  /** Says whether the run was saved. Absent while that is not known. */
  message?: string;
  /** Shown above the Done button. */
  action?: ReactNode;
}

export function ResultView({
  practice,
  minutesPlanned,
  minutesDone,
  message,
  action,
}: ResultViewProps) {
  const { t } = useTranslation();
  const ringSize = useRingSize();
  const heading = t(minutesDone < minutesPlanned ? 'timer.stopped' : 'timer.complete');
  useAnnouncement(message ? joinLabel(heading, message) : null);

  return (
    <Screen
      accent={colors.sit}
      header={<TimerHeader practice={practice} minutes={minutesPlanned} />}
      footer={
        <>
          {action}
          <Button label={t('timer.done')} onPress={goBack} />
        </>
      }
    >
      <TimerLayout
        ring={
          <IdleRing size={ringSize} progress={minutesDone / minutesPlanned}>
            <RingLabel
              ringSize={ringSize}
              variant="figure"
              text={String(minutesDone)}
              detail={t('timer.minuteUnit', { count: minutesDone })}
            />
          </IdleRing>
        }
      >
        <Text role="heading" variant="heading" isCentered maxFontSizeMultiplier={1.5}>
          {heading}
        </Text>
        <Text color={colors.textSecondary} isCentered>
          {message}
        </Text>
      </TimerLayout>
    </Screen>
  );
}
