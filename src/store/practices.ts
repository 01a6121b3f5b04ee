import type { AppContext } from './appContext';
import type { RecordState } from './recordStore';
import { selectMonthlyLists } from './selectors';
import { compareText, removeById, upsertById } from '../domain/collections';
import { toIsoMonth } from '../domain/dates';
import type { PracticeLog } from '../domain/practices';

export function savePracticeLog(app: AppContext, log: PracticeLog): Promise<void> {
  return app.records.updateMonth('practiceLog', toIsoMonth(log.date), (logs) =>
    upsertById(logs, log),
  );
}

export function deletePracticeLog(app: AppContext, log: PracticeLog): Promise<void> {
  return app.records.updateMonth('practiceLog', toIsoMonth(log.date), (logs) =>
    removeById(logs, log.id),
  );
}

/** The log that was added last on the most recent date that has one. */
export function selectLatestPracticeLog(state: RecordState): PracticeLog | undefined {
  const logs = selectMonthlyLists(state, 'practiceLog').find(({ length }) => length > 0) ?? [];
  return [...logs].sort((first, second) => compareText(first.date, second.date)).at(-1);
}
