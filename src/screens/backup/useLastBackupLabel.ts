import { useTranslation } from 'react-i18next';

import { toIsoDate } from '../../domain/dates';
import { useRecords } from '../../hooks/useRecords';
import { useFormatter } from '../../i18n/useFormatter';
import { selectSettings } from '../../store/selectors';

export function useLastBackupLabel(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const lastBackupAt = useRecords((state) => selectSettings(state)?.lastBackupAt ?? null);
  if (lastBackupAt === null) return t('backup.noBackup');
  return t('backup.lastBackup', { date: formatDate(toIsoDate(lastBackupAt), 'dayMonthYear') });
}
