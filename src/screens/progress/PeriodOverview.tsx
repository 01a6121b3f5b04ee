import { useChartLayout } from './chartLayout';
import { MonthGrid } from './MonthGrid';
import { SelectedDay } from './SelectedDay';
import type { PeriodNavigation } from './usePeriodNavigation';
import { WeekGrid } from './WeekGrid';
import { WeeklyCharts } from './WeeklyCharts';
import { LoadingState } from '../../components/LoadingState';
import { clampDate, listMonths, listWeeksUntil } from '../../domain/periods';
import { getWeekTotals, listDayProgress } from '../../domain/progress';
import { useFocusedRecords } from '../../hooks/useFocusedRecords';
import { useLoadedMonths } from '../../hooks/useRecords';
import { selectMonth } from '../../store/selectors';

/** The grid of the shown period and the charts that end with it. Reads only their months. */
export function PeriodOverview({ navigation }: { navigation: PeriodNavigation }) {
  const { unit, period, history, selectedDate, toggleDate } = navigation;
  const { weekCount } = useChartLayout();
  const weeks = listWeeksUntil(clampDate(period.end, history), weekCount);
  const shownMonths = [...new Set([period, ...weeks].flatMap(listMonths))];
  const isLoaded = useLoadedMonths(shownMonths);
  const months = useFocusedRecords(
    (state) => new Map(shownMonths.map((month) => [month, selectMonth(state, month)])),
  );
  if (!isLoaded) return <LoadingState />;

  const Grid = unit === 'week' ? WeekGrid : MonthGrid;
  return (
    <>
      <Grid
        days={listDayProgress(months, period)}
        selectedDate={selectedDate}
        onSelect={toggleDate}
      />
      {selectedDate && <SelectedDay key={selectedDate} date={selectedDate} />}
      <WeeklyCharts totals={weeks.map((week) => getWeekTotals(months, week))} />
    </>
  );
}
