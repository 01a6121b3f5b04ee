import { type IsoDate, toIsoMonth } from './dates';
import { isInPeriod, listDates, listMonths, type Period } from './periods';
import { EMPTY_DATED_RECORDS, type GroupedRecords } from './records';
import { sumVolumeKg } from './sessions';
import { listDoneTasks, type Task } from './tasks';

type MonthRecords = GroupedRecords['months'];

export interface DayProgress {
  date: IsoDate;
  doneTasks: readonly Task[];
}

export interface WeekTotals {
  week: Period;
  /** Σ reps × loadKg over every logged set, whatever the status of its session. */
  volumeKg: number;
  setCount: number;
  practiceMinutes: number;
  practiceCount: number;
}

export function listDayProgress(months: MonthRecords, period: Period): DayProgress[] {
  return listDates(period).map((date) => ({
    date,
    doneTasks: listDoneTasks(months.get(toIsoMonth(date)) ?? EMPTY_DATED_RECORDS, date),
  }));
}

export function getWeekTotals(months: MonthRecords, week: Period): WeekTotals {
  const records = listMonths(week).flatMap((month) => months.get(month) ?? []);
  const isInWeek = ({ date }: { date: IsoDate }) => isInPeriod(date, week);
  const sets = records.flatMap(({ setLog }) => setLog.filter(isInWeek));
  const practices = records.flatMap(({ practiceLog }) => practiceLog.filter(isInWeek));
  return {
    week,
    volumeKg: sumVolumeKg(sets),
    setCount: sets.length,
    practiceMinutes: practices.reduce((sum, { minutesDone }) => sum + minutesDone, 0),
    practiceCount: practices.length,
  };
}

/** A round axis maximum of at least `maxValue`, whose half is a whole number. */
export function getAxisMaximum(maxValue: number): number {
  const half = Math.max(1, maxValue / 2);
  const increment = Math.max(1, 10 ** Math.floor(Math.log10(half)) / 2);
  return 2 * Math.ceil(half / increment) * increment;
}
