import type { IsoDate, Timestamp } from './dates';
import { type Damage, DATED_TYPES, EMPTY_RECORDS, type RecordSet } from './records';

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/**
 * Every type except `timer` and `dismissedDamage`, which describe the state of one phone. A type
 * precedes the types that refer to it.
 */
export const BACKUP_TYPES = [
  'settings',
  'reminder',
  'customExercise',
  'bookmark',
  'session',
  'setLog',
  'dayEntry',
  'mealLog',
  'practiceLog',
  'healthDaily',
  'heartSample',
] as const;
export type BackupType = (typeof BACKUP_TYPES)[number];

export interface Backup {
  createdAt: Timestamp;
  /** What the phone held but could not put into the backup. */
  damage: readonly Damage[];
  records: RecordSet<BackupType>;
}

export type FileFault =
  | 'too_large'
  | 'read_failed'
  | 'empty'
  | 'not_a_backup'
  | 'truncated'
  | 'wrong_encoding'
  | 'newer_format';

export type RecordFault = 'invalid_value' | 'duplicate' | 'too_many' | 'unknown_reference';

export interface RecordProblem {
  cause: RecordFault;
  type: BackupType;
  /** The index in the file's list of `type`. */
  index: number;
  /** Null when the record has no valid date. */
  date: IsoDate | null;
  /** A dot path. Null when the problem concerns the whole record. */
  field: string | null;
}

/** Why a file cannot be restored. */
export type BackupProblem =
  { cause: FileFault } | { cause: 'invalid_structure'; field: string } | RecordProblem;

export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`The backup file was rejected: ${JSON.stringify(problem)}`);
  }
}

/** The damage that a backup made now would lack. It always holds the current settings. */
export function listOmissions(damage: readonly Damage[]): Damage[] {
  return damage.filter(
    ({ type }) => type !== 'settings' && BACKUP_TYPES.some((backupType) => backupType === type),
  );
}

/** Null when `backup` holds no dated record. */
export function getDateRange({ records }: Backup): { first: IsoDate; last: IsoDate } | null {
  const dates = new Set<IsoDate>();
  for (const type of DATED_TYPES) {
    for (const { date } of records[type]) dates.add(date);
  }
  const sortedDates = [...dates].sort();
  const [first, last] = [sortedDates[0], sortedDates.at(-1)];
  return first && last ? { first, last } : null;
}

/** The records that restoring `backup` stores. Health and ring access do not move between phones. */
export function toRestoredRecords({ createdAt, records }: Backup): RecordSet {
  const settings = records.settings.map((stored) => ({
    ...stored,
    healthLinked: false,
    ringDeviceId: null,
    ringName: null,
    lastBackupAt: createdAt,
  }));
  return { ...EMPTY_RECORDS, ...records, settings };
}
