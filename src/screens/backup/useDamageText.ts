import { useTranslation } from 'react-i18next';

import { getMonthStart } from '../../domain/periods';
import type { Damage } from '../../domain/records';
import { joinLabel } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';

const MAX_SUMMARY_ITEMS = 3;

export function useDamageText() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  function formatMonth({ month }: Damage): string | null {
    return month && formatDate(getMonthStart(month), 'monthYear');
  }

  function formatKind({ kind, recordCount }: Damage): string {
    return t(`backup.damage.${kind}`, { count: recordCount ?? 0 });
  }

  /** For example "Sets (December 2026, 2 damaged records), Bookmarks". */
  function formatSummary(damage: readonly Damage[]): string {
    const names = damage.slice(0, MAX_SUMMARY_ITEMS).map((item) => {
      const name = t(`backup.types.${item.type}`);
      const details = joinLabel(formatMonth(item), item.recordCount !== null && formatKind(item));
      return details ? `${name} (${details})` : name;
    });
    const count = damage.length - names.length;
    return joinLabel(...names, count > 0 && t('backup.damage.moreCount', { count }));
  }

  return { formatMonth, formatKind, formatSummary };
}
