import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { SaveError } from '../../components/InlineError';
import { StatusText } from '../../components/StatusText';
import type { Timestamp } from '../../domain/dates';
import { useApp } from '../../hooks/useApp';
import { useSave } from '../../hooks/useSave';
import { updateSettings } from '../../store/settings';

interface BackupConfirmationProps extends Pick<ComponentProps<typeof Button>, 'variant'> {
  createdAt: Timestamp;
  onConfirmed: () => void;
  onDeclined: () => void;
}

/** Asks before it updates `lastBackupAt`, because the share sheet does not report a cancellation. */
export function BackupConfirmation({
  createdAt,
  variant,
  onConfirmed,
  onDeclined,
}: BackupConfirmationProps) {
  const { t } = useTranslation();
  const app = useApp();
  const save = useSave();
  return (
    <>
      <StatusText isCentered>{t('backup.confirmation.question')}</StatusText>
      {save.hasFailed && <SaveError onRetry={save.retry} />}
      <ButtonRow>
        <Button variant="quiet" label={t('backup.confirmation.no')} onPress={onDeclined} />
        <Button
          variant={variant}
          label={t('backup.confirmation.yes')}
          onPress={() =>
            save.run(() => updateSettings(app, { lastBackupAt: createdAt }), onConfirmed)
          }
        />
      </ButtonRow>
    </>
  );
}
