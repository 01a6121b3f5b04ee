import type { AppContext } from './appContext';
import { updateDayEntry } from './dayEntries';
import { dismissRest } from './restCountdown';
import { findScheduledPlan, getDayRecords, writeSession } from './sessionWrites';
import { type IsoDate, toIsoMonth } from '../domain/dates';
import type { ExerciseTarget } from '../domain/programme';
import { listSessionItems, replaceTargets, type SessionItem } from '../domain/sessionItems';
import { isSamePlan, type SessionPlan } from '../domain/sessions';

export function closeSession(
  app: AppContext,
  date: IsoDate,
  status: 'completed' | 'skipped',
): Promise<void> {
  return app.runExclusive(async () => {
    await writeSession(app, date, () => ({ status }));
    if (app.restCountdown.getState()?.sessionDate === date) dismissRest(app);
  });
}

export async function reopenSession(app: AppContext, date: IsoDate): Promise<void> {
  await app.runExclusive(() => writeSession(app, date, () => ({ status: 'planned' })));
}

export async function updateTargets(
  app: AppContext,
  date: IsoDate,
  getTargets: (items: SessionItem[]) => ExerciseTarget[],
): Promise<void> {
  await app.runExclusive(() =>
    writeSession(app, date, (session, setLogs) => ({
      items: getTargets(listSessionItems(session.items, setLogs)),
    })),
  );
}

async function removeSession(app: AppContext, date: IsoDate): Promise<void> {
  if (getDayRecords(app, 'session', date).length === 0) return;
  await updateDayEntry(app, date, { sessionId: null });
  await app.records.updateMonth('session', toIsoMonth(date), (sessions) =>
    sessions.filter((session) => session.date !== date),
  );
}

/**
 * Makes `plan` the open session of `date` and keeps its logged sets. The scheduled plan without
 * sets needs no record, so that date follows later changes of level or start date again.
 */
export function choosePlan(app: AppContext, date: IsoDate, plan: SessionPlan): Promise<void> {
  return app.runExclusive(async () => {
    await app.records.loadMonth(toIsoMonth(date));
    const scheduledPlan = findScheduledPlan(app, date);
    const hasSets = getDayRecords(app, 'setLog', date).length > 0;
    if (scheduledPlan && isSamePlan(plan, scheduledPlan) && !hasSets) {
      await removeSession(app, date);
      return;
    }
    await writeSession(
      app,
      date,
      (session, setLogs) => ({
        ...plan,
        status: 'planned',
        items: replaceTargets(listSessionItems(session.items, setLogs), plan.items),
      }),
      plan,
    );
  });
}
