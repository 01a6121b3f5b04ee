import { buildPracticeLog } from './practices';
import { buildLoggedSet } from './trainingRecords';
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
  return buildLoggedSet({ id: `set-${date}-${reps}`, date, reps, loadKg });
}

export function buildPracticeOn(date: IsoDate, minutesDone: number): PracticeLog {
  return buildPracticeLog({ id: `practice-${date}`, date, minutesPlanned: 20, minutesDone });
}
