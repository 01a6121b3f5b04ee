import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MinutesPicker } from './MinutesPicker';
import { PracticeCatalog } from './PracticeCatalog';
import { FormFooter } from '../../components/FormFooter';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Tick } from '../../components/Tick';
import { useSheet } from '../../components/useSheet';
import type { IsoDate } from '../../domain/dates';
import type { Practice } from '../../domain/practices';
import { useApp } from '../../hooks/useApp';
import { useSuggestedPractice } from '../../hooks/usePractices';
import { useSettings } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useFormatter } from '../../i18n/useFormatter';
import { savePracticeLog } from '../../store/practices';
import { colors } from '../../theme';

/** Logs a practice that was done on `date` without the timer. */
export function PracticeLogSheet({ date, onClose }: { date: IsoDate; onClose: () => void }) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const app = useApp();
  const save = useSave();
  const sheet = useSheet(onClose);
  const [id] = useState(app.services.createId);
  const [selectedPractice, setSelectedPractice] = useState(useSuggestedPractice(date));
  const [minutes, setMinutes] = useState(useSettings().practiceMinutes);

  function saveLog() {
    const practiceId = selectedPractice.id;
    const log = { id, date, practiceId, minutesPlanned: minutes, minutesDone: minutes };
    save.run(() => savePracticeLog(app, log), sheet.close);
  }

  function renderRow(practice: Practice) {
    const isSelected = practice === selectedPractice;
    return (
      <Row
        role="radio"
        aria-checked={isSelected}
        title={practice.name[language]}
        trailing={<Tick isChecked={isSelected} color={colors.sit} />}
        onPress={() => setSelectedPractice(practice)}
      />
    );
  }

  const footer = (
    <>
      <MinutesPicker value={minutes} onChange={setMinutes} />
      <FormFooter hasSaveFailed={save.hasFailed} onSave={saveLog} />
    </>
  );

  return (
    <Sheet sheet={sheet} title={t('practices.addLog')} footer={footer}>
      <PracticeCatalog initialType={selectedPractice.type} renderRow={renderRow} />
    </Sheet>
  );
}
