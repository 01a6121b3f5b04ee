import { groupBy, mapKeysToValues } from './collections';
import { type IsoDate, type IsoMonth, toIsoMonth } from './dates';
import type { DayEntry } from './dayEntries';
import type { CustomExercise } from './exercises';
import type { HealthDaily, HeartSample } from './health';
import type { MealLog } from './meals';
import type { PracticeLog } from './practices';
import type { Bookmark } from './readings';
import type { Reminder } from './reminders';
import type { Session, SetLog } from './sessions';
import type { Settings } from './settings';
import type { TimerRecord } from './timer';

/** Every kind of user record. `settings` and `timer` hold at most one record. */
export interface RecordMap {
  settings: Settings;
  reminder: Reminder;
  customExercise: CustomExercise;
  bookmark: Bookmark;
  timer: TimerRecord;
  dismissedDamage: DismissedDamage;
  dayEntry: DayEntry;
  session: Session;
  setLog: SetLog;
  mealLog: MealLog;
  practiceLog: PracticeLog;
  healthDaily: HealthDaily;
  heartSample: HeartSample;
}
export type RecordType = keyof RecordMap;

export const UNDATED_TYPES = [
  'settings',
  'reminder',
  'customExercise',
  'bookmark',
  'timer',
  'dismissedDamage',
] as const;
export type UndatedType = (typeof UNDATED_TYPES)[number];

/** The types that are stored and loaded by month. */
export const DATED_TYPES = [
  'dayEntry',
  'session',
  'setLog',
  'mealLog',
  'practiceLog',
  'healthDaily',
  'heartSample',
] as const;
export type DatedType = (typeof DATED_TYPES)[number];

export const RECORD_TYPES = [...UNDATED_TYPES, ...DATED_TYPES] as const;

export type RecordList<Type extends RecordType> = readonly RecordMap[Type][];
export type RecordSet<Types extends RecordType = RecordType> = {
  readonly [Type in Types]: RecordList<Type>;
};
export type UndatedRecords = RecordSet<UndatedType>;
export type DatedRecords = RecordSet<DatedType>;

/** All records, in the grouping in which they are stored. */
export interface GroupedRecords {
  undated: UndatedRecords;
  months: ReadonlyMap<IsoMonth, DatedRecords>;
}

export const DAMAGE_KINDS = ['read_failed', 'corrupt_key', 'invalid_records'] as const;

/** Records that storage holds but could not return. Their bytes are kept. */
export interface Damage {
  type: RecordType;
  /** Null for an undated type. */
  month: IsoMonth | null;
  /**
   * `read_failed`: the read was rejected, and writes are refused until it succeeds or the key is
   * set aside. `corrupt_key`: the whole value is unusable. `invalid_records`: single records are.
   */
  kind: (typeof DAMAGE_KINDS)[number];
  /** Null unless `kind` is `invalid_records`. */
  recordCount: number | null;
}

/** Damage that Today no longer announces. `id` comes from `getDamageId`. */
export interface DismissedDamage {
  id: string;
}

export const EMPTY_UNDATED_RECORDS: UndatedRecords = mapKeysToValues(UNDATED_TYPES, () => []);
export const EMPTY_DATED_RECORDS: DatedRecords = mapKeysToValues(DATED_TYPES, () => []);
export const EMPTY_RECORDS: RecordSet = { ...EMPTY_UNDATED_RECORDS, ...EMPTY_DATED_RECORDS };

export function filterByDate<Item extends { date: IsoDate }>(
  items: readonly Item[],
  date: IsoDate,
): Item[] {
  return items.filter((item) => item.date === date);
}

export function groupRecords(records: RecordSet): GroupedRecords {
  const undated = mapKeysToValues(UNDATED_TYPES, (type) => records[type]) as UndatedRecords;
  const months = new Map<IsoMonth, DatedRecords>();
  for (const type of DATED_TYPES) {
    const datedRecords: RecordList<DatedType> = records[type];
    for (const [month, items] of groupBy(datedRecords, ({ date }) => toIsoMonth(date))) {
      months.set(month, { ...(months.get(month) ?? EMPTY_DATED_RECORDS), [type]: items });
    }
  }
  return { undated, months };
}

export function listOldestFirst(months: GroupedRecords['months']): DatedRecords[] {
  return [...months.keys()].sort().flatMap((month) => months.get(month) ?? []);
}

/** The inverse of `groupRecords`, with dated records in month order. */
export function flattenRecords({ undated, months }: GroupedRecords): RecordSet {
  const monthRecords = listOldestFirst(months);
  const datedRecords = mapKeysToValues(DATED_TYPES, (type) =>
    monthRecords.flatMap((records): RecordList<DatedType> => records[type]),
  );
  return { ...undated, ...(datedRecords as DatedRecords) };
}
