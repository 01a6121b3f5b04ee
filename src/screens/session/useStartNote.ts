import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useClock';
import { useSettings } from '../../hooks/useRecords';
import { useFormatter } from '../../i18n/useFormatter';

/** Explains why a date before `programmeStart` has no programme day. */
export function useStartNote(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { programmeStart } = useSettings();
  return programmeStart > useToday()
    ? t('session.startsOn', { date: formatDate(programmeStart, 'dayMonth') })
    : t('session.beforeStart');
}
