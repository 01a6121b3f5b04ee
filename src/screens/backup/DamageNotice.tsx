import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DamageSheet } from './DamageSheet';
import { useDamageText } from './useDamageText';
import { Notice } from '../../components/Notice';
import { useRecords } from '../../hooks/useRecords';
import { selectUndismissedDamage } from '../../store/damage';

/** Renders nothing while every record is readable. `isDismissible` is for Today. */
export function DamageNotice({ isDismissible = false }: { isDismissible?: boolean }) {
  const { t } = useTranslation();
  const { formatSummary } = useDamageText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const damage = useRecords((state) =>
    isDismissible ? selectUndismissedDamage(state) : state.damage,
  );
  return (
    <>
      {damage.length > 0 && (
        <Notice
          title={t('backup.damage.title')}
          message={t('backup.damage.summary', { items: formatSummary(damage) })}
          action={{ label: t('backup.damage.details'), onPress: () => setIsSheetOpen(true) }}
        />
      )}
      {isSheetOpen && (
        <DamageSheet isDismissible={isDismissible} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
