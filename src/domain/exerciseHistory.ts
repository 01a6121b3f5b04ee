import { compareText, groupBy } from './collections';
import type { IsoDate } from './dates';
import { memoizeByIdentity } from './memoize';
import type { SetLog } from './sessions';

/** The sets of one exercise on one date, ordered by `setNo`. */
export interface ExerciseDay {
  date: IsoDate;
  setLogs: readonly SetLog[];
}

/** One list per month, newest month first. */
type MonthlySetLogs = readonly (readonly SetLog[])[];

/** The sets of one month by exercise id. Calling it ahead of a screen fills its cache. */
export const indexSetsByExercise = memoizeByIdentity((setLogs: readonly SetLog[]) =>
  groupBy(setLogs, ({ exerciseId }) => exerciseId),
);

const groupIntoDays = memoizeByIdentity((exerciseSets: readonly SetLog[]): ExerciseDay[] => {
  const orderedSets = [...exerciseSets].sort(
    (first, second) => compareText(second.date, first.date) || first.setNo - second.setNo,
  );
  const days = groupBy(orderedSets, ({ date }) => date);
  return Array.from(days, ([date, setLogs]) => ({ date, setLogs }));
});

function listMonthDays(setLogs: readonly SetLog[], exerciseId: string): ExerciseDay[] {
  const exerciseSets = indexSetsByExercise(setLogs).get(exerciseId);
  return exerciseSets ? groupIntoDays(exerciseSets) : [];
}

/** Newest first. A day keeps its identity until its month changes. */
export function listExerciseDays(months: MonthlySetLogs, exerciseId: string): ExerciseDay[] {
  return months.flatMap((setLogs) => listMonthDays(setLogs, exerciseId));
}

/** The sets of the latest day before `date` on which the exercise was done. */
export function findLastTimeSets(
  months: MonthlySetLogs,
  exerciseId: string,
  date: IsoDate,
): readonly SetLog[] {
  for (const setLogs of months) {
    const day = listMonthDays(setLogs, exerciseId).find((candidate) => candidate.date < date);
    if (day) return day.setLogs;
  }
  return [];
}

export type SetMetric = 'loadKg' | 'durationSeconds' | 'reps';

export interface TopSetPoint {
  date: IsoDate;
  value: number;
}

/** Load where any set has one, so that bodyweight and timed exercises still get a series. */
export function chooseMetric(setLogs: readonly SetLog[]): SetMetric {
  if (setLogs.some(({ loadKg }) => loadKg)) return 'loadKg';
  return setLogs.some(({ durationSeconds }) => durationSeconds) ? 'durationSeconds' : 'reps';
}

export function getTopValue(setLogs: readonly SetLog[], metric: SetMetric): number {
  return Math.max(...setLogs.map((setLog) => setLog[metric] ?? 0));
}

/** Oldest first, given `days` newest first. */
export function listTopSets(days: readonly ExerciseDay[], metric: SetMetric): TopSetPoint[] {
  return days.map(({ date, setLogs }) => ({ date, value: getTopValue(setLogs, metric) })).reverse();
}
