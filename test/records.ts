import type { IsoDate } from '../src/domain/dates';
import { createDayEntry, type DayEntry } from '../src/domain/dayEntries';
import type { MealLog } from '../src/domain/meals';
import { EMPTY_RECORDS, groupRecords, type RecordSet } from '../src/domain/records';
import { createSettings, type Settings } from '../src/domain/settings';
import { listPartitions } from '../src/storage/database';
import { formatKey, METADATA_KEY } from '../src/storage/keys';
import { FORMAT_VERSION } from '../src/storage/recordSchemas';

/** A Monday. Tests start at `DEFAULT_NOW`, local time in Europe/Berlin. */
export const TODAY: IsoDate = '2027-01-11';
export const DEFAULT_NOW = `${TODAY}T07:12:00+01:00`;

function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return {
    ...createSettings({ language: 'en', level: 'beginner', programmeStart: TODAY }),
    ...overrides,
  };
}

export function buildDayEntry(date: IsoDate, overrides: Partial<DayEntry> = {}): DayEntry {
  return { ...createDayEntry(date, 0), ...overrides };
}

export function buildMeal(overrides: Partial<MealLog> = {}): MealLog {
  return {
    id: 'meal-1',
    date: TODAY,
    time: '07:05',
    kind: 'meal',
    mealType: 'breakfast',
    description: 'Oats',
    dose: null,
    ...overrides,
  };
}

export interface InitialData {
  /** Overrides of the default settings, or null for a fresh install. */
  settings?: Partial<Settings> | null;
  records?: Partial<Omit<RecordSet, 'settings'>>;
}

/** The storage entries of an app that holds `data`. */
export function createStorageEntries({ settings, records }: InitialData): [string, string][] {
  if (settings === null) return [];
  const partitions = listPartitions(
    groupRecords({ ...EMPTY_RECORDS, ...records, settings: [buildSettings(settings)] }),
  );
  return [
    [METADATA_KEY, JSON.stringify({ formatVersion: FORMAT_VERSION, generation: 1 })],
    ...partitions.map(({ partition, records: items }): [string, string] => [
      formatKey(1, partition),
      JSON.stringify(items),
    ]),
  ];
}
