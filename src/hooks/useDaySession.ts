import { useDayRecords, useSettings } from './useRecords';
import { getScheduledPlan } from '../content/schedule';
import type { IsoDate } from '../domain/dates';
import { listSessionItems, type SessionItem } from '../domain/sessionItems';
import {
  resolveStatus,
  type SessionPlan,
  type SessionStatus,
  type SetLog,
} from '../domain/sessions';

export interface DaySession {
  /** The stored session, else `scheduledPlan`. */
  plan: SessionPlan | null;
  /** Null before the programme starts. */
  scheduledPlan: SessionPlan | null;
  status: SessionStatus;
  items: SessionItem[];
  setLogs: readonly SetLog[];
}

/** The training of `date`, whose month must have loaded. Reading it creates no record. */
export function useDaySession(date: IsoDate): DaySession {
  const scheduledPlan = getScheduledPlan(useSettings(), date);
  const [session] = useDayRecords('session', date);
  const setLogs = useDayRecords('setLog', date);
  const plan = session ?? scheduledPlan;
  return {
    plan,
    scheduledPlan,
    status: resolveStatus(session?.status ?? 'planned', setLogs.length),
    items: listSessionItems(plan?.items ?? [], setLogs),
    setLogs,
  };
}
