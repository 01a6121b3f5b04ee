import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupButton } from './BackupButton';
import { OmissionNotice } from './OmissionNotice';
import { useProgressTask } from './useProgressTask';
import { Sheet } from '../../components/Sheet';
import { StatusText } from '../../components/StatusText';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { colors } from '../../theme';

/** Stays open after sharing: iOS can report the end while its share sheet still covers this one. */
export function BackupSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  const task = useProgressTask();
  const [wasShared, setWasShared] = useState(false);
  return (
    <Sheet
      sheet={sheet}
      title={t('backup.save.title')}
      isLocked={task.percent !== null}
      footer={
        <BackupButton
          label={t('backup.save.confirm')}
          task={task}
          onShared={() => setWasShared(true)}
        />
      }
    >
      <Text>{t('backup.save.contents')}</Text>
      <Text color={colors.textSecondary}>{t('backup.save.advice')}</Text>
      <OmissionNotice />
      {wasShared && <StatusText color={colors.primary}>{t('backup.save.checkFile')}</StatusText>}
    </Sheet>
  );
}
