import type { AppContext } from './appContext';
import { updateDayEntry } from './dayEntries';
import { selectDayRecords } from './selectors';
import { getSettings } from './settings';
import { getScheduledPlan } from '../content/schedule';
import { upsertById } from '../domain/collections';
import { type IsoDate, toIsoMonth } from '../domain/dates';
import type { DatedType, RecordList } from '../domain/records';
import { resolveStatus, type Session, type SessionPlan, type SetLog } from '../domain/sessions';

type SessionUpdater = (session: Session, setLogs: readonly SetLog[]) => Partial<Session>;

export function getDayRecords<Type extends DatedType>(
  app: AppContext,
  type: Type,
  date: IsoDate,
): RecordList<Type> {
  return selectDayRecords(app.records.state.getState(), type, date);
}

export function findScheduledPlan(app: AppContext, date: IsoDate): SessionPlan | null {
  const settings = getSettings(app);
  return settings ? getScheduledPlan(settings, date) : null;
}

function createSession(id: string, date: IsoDate, plan: SessionPlan | null): Session {
  if (!plan) throw new Error(`Cannot create a session for ${date}: no plan is scheduled`);
  return { ...plan, id, date, status: 'planned' };
}

/**
 * Applies `update` to the session of `date`, which is created from `initialPlan` if none exists.
 * Resolves to the session's id. Call it inside `app.runExclusive`.
 */
export async function writeSession(
  app: AppContext,
  date: IsoDate,
  update: SessionUpdater = () => ({}),
  initialPlan = findScheduledPlan(app, date),
): Promise<string> {
  if (date > app.clock.getState().today) {
    throw new RangeError(`Cannot write a session for ${date}: the date is in the future`);
  }

  let sessionId = app.services.createId();
  await app.records.updateMonth('session', toIsoMonth(date), (sessions) => {
    const storedSession = sessions.find((candidate) => candidate.date === date);
    const session = storedSession ?? createSession(sessionId, date, initialPlan);
    sessionId = session.id;

    const setLogs = getDayRecords(app, 'setLog', date);
    const changes = update(session, setLogs);
    const status = resolveStatus(changes.status ?? session.status, setLogs.length);
    const isUnchanged = status === storedSession?.status && Object.keys(changes).length === 0;
    return isUnchanged ? sessions : upsertById(sessions, { ...session, ...changes, status });
  });

  // Checked on every write, which also repairs a link that a kill left out.
  if (getDayRecords(app, 'dayEntry', date)[0]?.sessionId !== sessionId) {
    await updateDayEntry(app, date, { sessionId });
  }
  return sessionId;
}
