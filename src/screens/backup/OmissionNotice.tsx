import { useTranslation } from 'react-i18next';

import { useDamageText } from './useDamageText';
import { Notice } from '../../components/Notice';
import { listOmissions } from '../../domain/backup';
import { useRecords } from '../../hooks/useRecords';

/** Names the unreadable records that a backup or an export made now would lack. */
export function OmissionNotice() {
  const { t } = useTranslation();
  const { formatSummary } = useDamageText();
  const damage = useRecords((state) => listOmissions(state.damage));
  if (damage.length === 0) return null;
  return <Notice title={t('backup.fileWillLack')} message={formatSummary(damage)} />;
}
