import { BACKUP_TYPES, type BackupType } from '../../domain/backup';
import { mapKeysToValues } from '../../domain/collections';
import type { IsoDate } from '../../domain/dates';
import type { RecordMap } from '../../domain/records';
import { MAX_REMINDER_COUNT } from '../../domain/reminders';

export type BackupRecord = RecordMap[BackupType];

/** The bundled content that records may refer to. */
export interface BundledContent {
  hasExercise: (id: string) => boolean;
  hasPractice: (id: string) => boolean;
}

export type Conflict = { cause: 'duplicate'; field: string } | { cause: 'too_many'; field: null };

interface Reference {
  field: string;
  id: string;
}

const UNIQUE_FIELDS: { [Type in BackupType]: readonly (keyof RecordMap[Type] & string)[] } = {
  settings: [],
  reminder: ['id', 'time'],
  customExercise: ['id'],
  bookmark: ['readingId'],
  session: ['id', 'date'],
  setLog: ['id'],
  dayEntry: ['date'],
  mealLog: ['id'],
  practiceLog: ['id'],
  healthDaily: ['date'],
  heartSample: ['at'],
};

const MAX_RECORD_COUNTS: Partial<Record<BackupType, number>> = {
  settings: 1,
  reminder: MAX_REMINDER_COUNT,
};

/**
 * The rules that span records. Writing and reading a backup share them, so every written file can
 * be read. Records must be added in the order of `BACKUP_TYPES`.
 */
export class IntegrityIndex {
  private readonly recordCounts = new Map<BackupType, number>();
  /** One set for each of a type's `UNIQUE_FIELDS`. */
  private readonly usedValues = mapKeysToValues(BACKUP_TYPES, (type) =>
    UNIQUE_FIELDS[type].map(() => new Set<unknown>()),
  );
  private readonly sessionDates = new Map<string, IsoDate>();
  private readonly customExerciseIds = new Set<string>();

  constructor(private readonly content: BundledContent) {}

  /** Adds `record`, or returns its conflict with the earlier records. */
  addRecord<Type extends BackupType>(type: Type, record: RecordMap[Type]): Conflict | null {
    const recordCount = this.recordCounts.get(type) ?? 0;
    if (recordCount === MAX_RECORD_COUNTS[type]) return { cause: 'too_many', field: null };
    const uniqueFields = UNIQUE_FIELDS[type];
    const usedValues = this.usedValues[type];
    const field = uniqueFields.find((name, index) => usedValues[index]?.has(record[name]));
    if (field) return { cause: 'duplicate', field };

    this.recordCounts.set(type, recordCount + 1);
    uniqueFields.forEach((name, index) => usedValues[index]?.add(record[name]));
    this.addReferenceTarget(record);
    return null;
  }

  /** A `sessionId` resolves only to a session on the record's own date. */
  listUnresolvedReferences(record: BackupRecord): Reference[] {
    const references: Reference[] = [];
    if ('sessionId' in record && record.sessionId !== null) {
      const isResolved = this.sessionDates.get(record.sessionId) === record.date;
      if (!isResolved) references.push({ field: 'sessionId', id: record.sessionId });
    }
    if ('exerciseId' in record && !this.hasExercise(record.exerciseId)) {
      references.push({ field: 'exerciseId', id: record.exerciseId });
    }
    if ('practiceId' in record && !this.content.hasPractice(record.practiceId)) {
      references.push({ field: 'practiceId', id: record.practiceId });
    }
    if ('items' in record) {
      for (const [index, { exerciseId: id }] of record.items.entries()) {
        if (!this.hasExercise(id)) references.push({ field: `items.${index}.exerciseId`, id });
      }
    }
    return references;
  }

  private addReferenceTarget(record: BackupRecord): void {
    if ('items' in record) this.sessionDates.set(record.id, record.date);
    if ('muscleGroup' in record) this.customExerciseIds.add(record.id);
  }

  private hasExercise(id: string): boolean {
    return this.customExerciseIds.has(id) || this.content.hasExercise(id);
  }
}
