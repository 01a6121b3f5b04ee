import { MealsRow } from './MealsRow';
import { PracticeRow } from './PracticeRow';
import { ReflectionRow } from './ReflectionRow';
import { SessionRow } from './SessionRow';
import type { IsoDate } from '../../domain/dates';

/** The four tasks of `date`, whose month must have loaded. */
export function DayTasks({ date }: { date: IsoDate }) {
  return (
    <>
      <SessionRow date={date} />
      <MealsRow date={date} />
      <PracticeRow date={date} />
      <ReflectionRow date={date} />
    </>
  );
}
