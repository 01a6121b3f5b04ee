import { useTranslation } from 'react-i18next';

import { BackupButton } from './BackupButton';
import { OmissionNotice } from './OmissionNotice';
import { useProgressTask } from './useProgressTask';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { colors } from '../../theme';

export function BackupSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  const task = useProgressTask();
  return (
    <Sheet
      sheet={sheet}
      title={t('backup.save.title')}
      isLocked={task.percent !== null}
      footer={<BackupButton label={t('backup.save.confirm')} task={task} onSaved={sheet.close} />}
    >
      <Text>{t('backup.save.contents')}</Text>
      <Text color={colors.textSecondary}>{t('backup.save.advice')}</Text>
      <OmissionNotice />
    </Sheet>
  );
}
