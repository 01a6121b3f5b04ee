import { useState } from 'react';

import { type IsoDate, shiftDate } from '../../domain/dates';
import {
  clampDate,
  getHistoryPeriod,
  getPeriod,
  isInPeriod,
  type PeriodUnit,
} from '../../domain/periods';
import { useToday } from '../../hooks/useClock';
import { useFocusedRecords } from '../../hooks/useFocusedRecords';
import { useSettings } from '../../hooks/useRecords';

/** The week or month on display, kept within the history, and the day selected in it. */
export function usePeriodNavigation() {
  const today = useToday();
  const { programmeStart } = useSettings();
  const history = useFocusedRecords(({ months, pendingMonths }) =>
    getHistoryPeriod([...months.keys(), ...pendingMonths], programmeStart, today),
  );
  const [unit, setUnit] = useState<PeriodUnit>('week');
  // Null follows today past midnight.
  const [anchorDate, setAnchorDate] = useState<IsoDate | null>(null);
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const period = getPeriod(unit, clampDate(anchorDate ?? today, history));
  const visibleSelection = selectedDate && isInPeriod(selectedDate, period) ? selectedDate : null;
  const defaultSelection = unit === 'month' && isInPeriod(today, period) ? today : null;

  function showDate(date: IsoDate) {
    setAnchorDate(isInPeriod(today, getPeriod(unit, date)) ? null : date);
    setSelectedDate(null);
  }

  return {
    unit,
    period,
    history,
    selectedDate: visibleSelection ?? defaultSelection,
    hasPrevious: period.start > history.start,
    hasNext: period.end < history.end,
    showDate,
    showPrevious: () => showDate(shiftDate(period.start, -1)),
    showNext: () => showDate(shiftDate(period.end, 1)),
    toggleDate: (date: IsoDate) => setSelectedDate(date === visibleSelection ? null : date),
    changeUnit: (newUnit: PeriodUnit) => {
      setUnit(newUnit);
      if (visibleSelection) setAnchorDate(visibleSelection === today ? null : visibleSelection);
    },
  };
}

export type PeriodNavigation = ReturnType<typeof usePeriodNavigation>;
