import type { IsoDate } from './dates';
import { hasText } from './dayEntries';
import type { DatedRecords } from './records';

export const TASKS = ['train', 'eat', 'sit', 'reflect'] as const;
export type Task = (typeof TASKS)[number];

/** The one definition of "done", shared by Today, the week view and the month grid. */
export function isTaskDone(task: Task, records: DatedRecords, date: IsoDate): boolean {
  switch (task) {
    case 'train':
      return records.session.some(
        (session) => session.date === date && session.status === 'completed',
      );
    case 'eat':
      return records.mealLog.some((meal) => meal.date === date);
    case 'sit':
      return records.practiceLog.some((log) => log.date === date && log.minutesDone >= 1);
    case 'reflect':
      return records.dayEntry.some((entry) => entry.date === date && hasText(entry.reflection));
  }
}

export function listDoneTasks(records: DatedRecords, date: IsoDate): Task[] {
  return TASKS.filter((task) => isTaskDone(task, records, date));
}
