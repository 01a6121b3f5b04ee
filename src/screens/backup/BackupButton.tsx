import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupConfirmation } from './BackupConfirmation';
import { TaskProgress } from './TaskProgress';
import type { ProgressTask } from './useProgressTask';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import type { Timestamp } from '../../domain/dates';
import { useApp } from '../../hooks/useApp';
import { shareBackup } from '../../store/backup';

interface BackupButtonProps extends Pick<ComponentProps<typeof Button>, 'label' | 'variant'> {
  task: ProgressTask;
  /** Called when the user has confirmed that the file is saved. */
  onSaved?: () => void;
}

export function BackupButton({ label, variant, task, onSaved }: BackupButtonProps) {
  const { t } = useTranslation();
  const app = useApp();
  const [unconfirmedBackupAt, setUnconfirmedBackupAt] = useState<Timestamp | null>(null);

  function startBackup() {
    task.run(async (onProgress) => setUnconfirmedBackupAt(await shareBackup(app, onProgress)));
  }

  function handleConfirmed() {
    setUnconfirmedBackupAt(null);
    onSaved?.();
  }

  if (task.percent !== null) {
    return <TaskProgress label={t('backup.preparing')} percent={task.percent} />;
  }
  if (unconfirmedBackupAt !== null) {
    return (
      <BackupConfirmation
        createdAt={unconfirmedBackupAt}
        variant={variant}
        onConfirmed={handleConfirmed}
        onDeclined={() => setUnconfirmedBackupAt(null)}
      />
    );
  }
  return (
    <>
      {task.hasFailed && <InlineError message={t('backup.shareFailed')} />}
      <Button label={label} variant={variant} onPress={startBackup} />
    </>
  );
}
