import type { AppContext } from './appContext';
import { dismissRest, startRest } from './restCountdown';
import { getDayRecords, writeSession } from './sessionWrites';
import { removeById, upsertById } from '../domain/collections';
import { type IsoDate, toIsoMonth } from '../domain/dates';
import type { ExerciseTarget } from '../domain/programme';
import type { SetLog } from '../domain/sessions';
import type { SetValues } from '../domain/setInput';

/**
 * Writes the session first, so that a stored set always has one. Resolves to false when `setNo`
 * of that exercise is already logged.
 */
async function insertSet(app: AppContext, newSet: Omit<SetLog, 'sessionId'>): Promise<boolean> {
  const sessionId = await writeSession(app, newSet.date);
  let isInserted = false;
  await app.records.updateMonth('setLog', toIsoMonth(newSet.date), (setLogs) => {
    isInserted = !setLogs.some(
      ({ date, exerciseId, setNo }) =>
        date === newSet.date && exerciseId === newSet.exerciseId && setNo === newSet.setNo,
    );
    return isInserted ? [...setLogs, { ...newSet, sessionId }] : setLogs;
  });
  return isInserted;
}

async function storeStatus(app: AppContext, date: IsoDate): Promise<void> {
  await writeSession(app, date);
}

export function logSet(
  app: AppContext,
  date: IsoDate,
  { exerciseId, restSeconds }: ExerciseTarget,
  setNo: number,
  values: SetValues,
): Promise<void> {
  const id = app.services.createId();
  const newSet = { ...values, id, date, exerciseId, setNo, loggedAt: Date.now() };
  return app.runExclusive(async () => {
    if (await insertSet(app, newSet)) {
      app.services.feedback.playLightHaptic();
      startRest(app, date, restSeconds);
    }
    await storeStatus(app, date);
  });
}

export function updateSet(app: AppContext, setLog: SetLog, values: SetValues): Promise<void> {
  return app.records.updateMonth('setLog', toIsoMonth(setLog.date), (setLogs) =>
    upsertById(setLogs, { ...setLog, ...values }),
  );
}

/** Deleting the latest set of a session ends the rest countdown, which that set started. */
export function deleteSet(app: AppContext, { id, date, loggedAt }: SetLog): Promise<void> {
  return app.runExclusive(async () => {
    await app.records.updateMonth('setLog', toIsoMonth(date), (setLogs) => removeById(setLogs, id));
    const hasLaterSet = getDayRecords(app, 'setLog', date).some(
      (setLog) => setLog.loggedAt > loggedAt,
    );
    if (!hasLaterSet && app.restCountdown.getState()?.sessionDate === date) dismissRest(app);
    await storeStatus(app, date);
  });
}

export function restoreSet(app: AppContext, setLog: SetLog): Promise<void> {
  return app.runExclusive(async () => {
    await insertSet(app, setLog);
    await storeStatus(app, setLog.date);
  });
}
