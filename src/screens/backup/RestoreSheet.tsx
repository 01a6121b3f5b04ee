import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupPreview } from './BackupPreview';
import { BackupProblemNotice } from './BackupProblemNotice';
import { TaskProgress } from './TaskProgress';
import { useProgressTask } from './useProgressTask';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { type Backup, BackupError, type BackupProblem } from '../../domain/backup';
import type { ProgressListener } from '../../domain/progressListener';
import { useApp } from '../../hooks/useApp';
import { readBackup, restoreBackup } from '../../store/backup';
import type { RecordState } from '../../store/recordStore';
import { selectSettings } from '../../store/selectors';
import { colors } from '../../theme';

/** First launch also appears over a stored history when only the settings are unreadable. */
function selectHasStoredData(state: RecordState): boolean {
  return selectSettings(state) !== undefined || state.damage.length > 0;
}

export function RestoreSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const app = useApp();
  const sheet = useSheet(onClose);
  const task = useProgressTask();
  const [isReplacing] = useState(() => selectHasStoredData(app.records.state.getState()));
  const [backup, setBackup] = useState<Backup | null>(null);
  const [problem, setProblem] = useState<BackupProblem | null>(null);

  async function chooseFile(onProgress: ProgressListener) {
    setProblem(null);
    try {
      const file = await app.services.fileExchange.pickFile();
      if (file) setBackup(await readBackup(file, onProgress));
    } catch (error) {
      setProblem(error instanceof BackupError ? error.problem : { cause: 'read_failed' });
    }
  }

  function renderAction() {
    if (task.percent !== null) {
      const label = t(backup ? 'backup.restore.restoring' : 'backup.restore.checking');
      return <TaskProgress label={label} percent={task.percent} />;
    }
    if (!backup) {
      const label = t(problem ? 'backup.restore.chooseOtherFile' : 'backup.restore.chooseFile');
      return <Button label={label} onPress={() => task.run(chooseFile)} />;
    }
    return (
      <Button
        isDestructive={isReplacing}
        label={t(isReplacing ? 'backup.restore.confirmReplace' : 'backup.restore.confirm')}
        onPress={() =>
          task.run((onProgress) => restoreBackup(app, backup, onProgress), sheet.close)
        }
      />
    );
  }

  const hadLinks = backup?.records.settings.some(
    ({ healthLinked, ringDeviceId }) => healthLinked || ringDeviceId !== null,
  );
  return (
    <Sheet
      sheet={sheet}
      title={t('backup.restore.title')}
      isLocked={task.percent !== null}
      footer={
        <>
          {task.hasFailed && <InlineError message={t('backup.restore.failed')} />}
          {renderAction()}
        </>
      }
    >
      {problem && <BackupProblemNotice problem={problem} />}
      {!problem && !backup && (
        <Text color={colors.textSecondary}>{t('backup.restore.introduction')}</Text>
      )}
      {backup && isReplacing && <Text>{t('backup.restore.replaces')}</Text>}
      {hadLinks && (
        <Text variant="caption" color={colors.textSecondary}>
          {t('backup.restore.relink')}
        </Text>
      )}
      {backup && <BackupPreview backup={backup} />}
    </Sheet>
  );
}
