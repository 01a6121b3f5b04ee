import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskProgress } from './TaskProgress';
import type { ProgressTask } from './useProgressTask';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { useApp } from '../../hooks/useApp';
import { shareBackup } from '../../store/backup';

interface BackupButtonProps extends Pick<ComponentProps<typeof Button>, 'label' | 'variant'> {
  task: ProgressTask;
  onShared?: () => void;
}

export function BackupButton({ task, onShared, ...buttonProps }: BackupButtonProps) {
  const { t } = useTranslation();
  const app = useApp();
  if (task.percent !== null) {
    return <TaskProgress label={t('backup.preparing')} percent={task.percent} />;
  }
  return (
    <>
      {task.hasFailed && <InlineError message={t('backup.shareFailed')} />}
      <Button
        {...buttonProps}
        onPress={() => task.run((onProgress) => shareBackup(app, onProgress), onShared)}
      />
    </>
  );
}
