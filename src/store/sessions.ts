import type { AppContext } from './appContext';
import { updateDayEntry } from './dayEntries';
import { dismissRest } from './restCountdown';
import { findScheduledPlan, getDayRecords, writeSession } from './sessionWrites';
import { updateSettings } from './settings';
import { getProgrammeDay, getRotation } from '../content/programme';
import { type IsoDate, toIsoMonth } from '../domain/dates';
import type { Exercise } from '../domain/exercises';
import type { ExerciseTarget, Level } from '../domain/programme';
import {
  listSessionItems,
  replaceTargets,
  type SessionItem,
  swapTarget,
} from '../domain/sessionItems';
import { createProgrammePlan, isClosed, isSamePlan, type SessionPlan } from '../domain/sessions';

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
  getTargets: (items: SessionItem[], plan: SessionPlan) => ExerciseTarget[],
): Promise<void> {
  await app.runExclusive(() =>
    writeSession(app, date, (session, setLogs) => ({
      items: getTargets(listSessionItems(session.items, setLogs), session),
    })),
  );
}

/** The targets of the programme day or rotation, without the user's edits. */
function listPlannedTargets({ level, dayIndex, rotationId }: SessionPlan): ExerciseTarget[] {
  if (rotationId !== null) return getRotation(rotationId)?.items ?? [];
  return dayIndex === null ? [] : getProgrammeDay(level, dayIndex).items;
}

export function swapExercise(
  app: AppContext,
  date: IsoDate,
  original: Exercise,
  replacement: Exercise,
): Promise<void> {
  return updateTargets(app, date, (items, plan) =>
    swapTarget(items, original, replacement, listPlannedTargets(plan)),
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

/** Today's programme session follows `level` while it is open and has no sets. */
export async function changeLevel(app: AppContext, level: Level): Promise<void> {
  await updateSettings(app, { level });
  const { today } = app.clock.getState();
  const [session] = getDayRecords(app, 'session', today);
  if (!session?.dayIndex || session.level === level) return;
  if (isClosed(session.status) || getDayRecords(app, 'setLog', today).length > 0) return;
  await choosePlan(app, today, createProgrammePlan(getProgrammeDay(level, session.dayIndex)));
}
