import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HalfwayChimeRow } from './HalfwayChimeRow';
import { MinutesPicker } from './MinutesPicker';
import { PracticeIntro } from './PracticeIntro';
import { Button } from '../../components/Button';
import { SaveError } from '../../components/InlineError';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useSheet } from '../../components/useSheet';
import type { Practice } from '../../domain/practices';
import { useApp } from '../../hooks/useApp';
import { useSettings } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useFormatter } from '../../i18n/useFormatter';
import { startTimer } from '../../store/timer';

export function StartSheet({ practice, onClose }: { practice: Practice; onClose: () => void }) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const app = useApp();
  const save = useSave();
  const sheet = useSheet(onClose);
  const [minutes, setMinutes] = useState(useSettings().practiceMinutes);

  function startAndOpenTimer() {
    save.run(
      () => startTimer(app, practice.id, minutes),
      () => sheet.closeThen(() => router.navigate('/timer')),
    );
  }

  const footer = (
    <>
      <MinutesPicker value={minutes} onChange={setMinutes} />
      {save.hasFailed && <SaveError onRetry={startAndOpenTimer} />}
      <Button label={t('timer.start')} onPress={startAndOpenTimer} />
    </>
  );

  return (
    <Sheet sheet={sheet} title={practice.name[language]} footer={footer}>
      {practice.caution && (
        <Notice title={t('common.caution')} message={practice.caution[language]} />
      )}
      <PracticeIntro practice={practice} />
      {practice.type === 'sit' && <HalfwayChimeRow />}
    </Sheet>
  );
}
