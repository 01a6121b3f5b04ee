import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRingSize } from './dimensions';
import { IdleRing } from './IdleRing';
import { RingLabel } from './RingLabel';
import { TimerHeader } from './TimerHeader';
import { TimerLayout } from './TimerLayout';
import { Button } from '../../components/Button';
import { SaveError } from '../../components/InlineError';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { Practice } from '../../domain/practices';
import { useApp } from '../../hooks/useApp';
import { useSettings } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { formatDuration } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { startTimer } from '../../store/timer';
import { colors } from '../../theme';
import { HalfwayChimeRow } from '../mind/HalfwayChimeRow';
import { MinutesPicker } from '../mind/MinutesPicker';
import { PracticeIntro } from '../mind/PracticeIntro';

const PICKER_HEIGHT = 60;
const CAUTION_HEIGHT = 180;

export function ReadyView({ practice }: { practice: Practice }) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const app = useApp();
  const save = useSave();
  const [minutes, setMinutes] = useState(useSettings().practiceMinutes);
  const ringSize = useRingSize(PICKER_HEIGHT + (practice.caution ? CAUTION_HEIGHT : 0));

  function startPractice() {
    save.run(() => startTimer(app, practice.id, minutes));
  }

  return (
    <Screen
      accent={colors.sit}
      header={<TimerHeader practice={practice} minutes={minutes} />}
      footer={
        <>
          {save.hasFailed && <SaveError onRetry={startPractice} />}
          <MinutesPicker value={minutes} onChange={setMinutes} />
          <Button label={t('timer.start')} onPress={startPractice} />
        </>
      }
    >
      {practice.caution && (
        <Notice title={t('common.caution')} message={practice.caution[language]} />
      )}
      <TimerLayout
        ring={
          <IdleRing size={ringSize} progress={0}>
            <RingLabel ringSize={ringSize} variant="figure" text={formatDuration(minutes * 60)} />
          </IdleRing>
        }
      >
        <PracticeIntro practice={practice} isCentered />
      </TimerLayout>
      {practice.type === 'sit' && <HalfwayChimeRow />}
    </Screen>
  );
}
