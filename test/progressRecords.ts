import type { IsoDate } from '../src/domain/dates';
import type { PracticeLog } from '../src/domain/practices';
import type { Session, SessionStatus, SetLog } from '../src/domain/sessions';

export function buildSessionOn(date: IsoDate, status: SessionStatus): Session {
  return {
    id: `session-${date}`,
    date,
    source: 'programme',
    level: 'beginner',
    dayIndex: 1,
    rotationId: null,
    status,
    name: { en: 'Full body', de: 'Ganzkörper' },
    items: [],
  };
}

export function buildSetOn(date: IsoDate, reps: number, loadKg: number | null): SetLog {
  return {
    id: `set-${date}-${reps}`,
    sessionId: `session-${date}`,
    date,
    exerciseId: 'push-up',
    setNo: 1,
    reps,
    loadKg,
    durationSeconds: null,
    loggedAt: 0,
  };
}

export function buildPracticeOn(date: IsoDate, minutesDone: number): PracticeLog {
  return { id: `practice-${date}`, date, practiceId: 'sitting', minutesPlanned: 20, minutesDone };
}
