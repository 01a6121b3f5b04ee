import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BackupButton } from './BackupButton';
import { OmissionNotice } from './OmissionNotice';
import { useLastBackupLabel } from './useLastBackupLabel';
import { useProgressTask } from './useProgressTask';
import { Button } from '../../components/Button';
import { DraftField } from '../../components/DraftField';
import { InlineError } from '../../components/InlineError';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useTextDraft } from '../../components/useTextDraft';
import { ERASE_WORDS, isEraseWord } from '../../domain/erase';
import { useApp } from '../../hooks/useApp';
import { useSave } from '../../hooks/useSave';
import { useFormatter } from '../../i18n/useFormatter';
import { eraseAllData } from '../../store/backup';
import { colors, spacing } from '../../theme';

export function EraseSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const app = useApp();
  const sheet = useSheet(onClose);
  const erase = useSave();
  const backupTask = useProgressTask();
  const lastBackupLabel = useLastBackupLabel();
  const word = ERASE_WORDS[useFormatter().language];
  const wordDraft = useTextDraft();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isConfirmed = useStore(wordDraft, isEraseWord);
  const isBackingUp = backupTask.percent !== null;

  function submitErase() {
    setWasSubmitted(true);
    if (isConfirmed) erase.run(() => eraseAllData(app));
  }

  const footer = (
    <>
      {erase.hasFailed && <InlineError message={t('backup.erase.failed')} />}
      <Button
        isDestructive
        variant={isConfirmed ? 'filled' : 'quiet'}
        isDisabled={isBackingUp}
        label={t('backup.erase.confirm')}
        onPress={submitErase}
      />
    </>
  );

  return (
    <Sheet sheet={sheet} title={t('backup.erase.title')} isLocked={isBackingUp} footer={footer}>
      <Text color={colors.textSecondary}>{t('backup.erase.warning')}</Text>
      <OmissionNotice />
      <View style={styles.backup}>
        <BackupButton variant="outline" label={t('backup.erase.backupFirst')} task={backupTask} />
        <Text variant="caption" color={colors.textTertiary} isCentered>
          {lastBackupLabel}
        </Text>
      </View>
      <DraftField
        label={t('backup.erase.wordLabel', { word })}
        draft={wordDraft}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        getError={() =>
          wasSubmitted && !isConfirmed ? t('backup.erase.wrongWord', { word }) : null
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  backup: { gap: spacing.sm },
});
