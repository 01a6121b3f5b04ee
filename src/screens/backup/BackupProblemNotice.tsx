import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { type BackupProblem, MAX_BACKUP_MEGABYTES, type RecordProblem } from '../../domain/backup';
import { useFormatter } from '../../i18n/useFormatter';
import { colors } from '../../theme';

export function BackupProblemNotice({ problem }: { problem: BackupProblem }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();

  function formatRecordProblem({ cause, type, index, date, field }: RecordProblem): string {
    const name = t('backup.problem.record', {
      type: t(`backup.types.${type}`),
      number: formatNumber(index + 1),
    });
    const record = date ? `${name} (${formatDate(date, 'dayMonthYear')})` : name;
    if (field !== null) return t(`backup.problem.${cause}`, { record, field });
    return t(`backup.problem.${cause === 'too_many' ? cause : 'invalid_record'}`, { record });
  }

  function formatProblem(): string {
    if ('index' in problem) return formatRecordProblem(problem);
    if ('field' in problem) return t('backup.problem.invalid_structure', { field: problem.field });
    return t(`backup.problem.${problem.cause}`, { maxMegabytes: MAX_BACKUP_MEGABYTES });
  }

  const message = formatProblem();

  return (
    <>
      <Notice isAnnounced title={t('backup.problem.title')} message={message} />
      <Text color={colors.textSecondary}>{t('backup.problem.unchanged')}</Text>
    </>
  );
}
