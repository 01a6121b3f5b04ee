import * as v from 'valibot';

import { parseJson } from './json';
import { RECORD_SCHEMAS } from './recordSchemas';
import { memoizeByIdentity } from '../domain/memoize';
import type { RecordList, RecordMap, RecordType } from '../domain/records';

/** Android accepts a larger value and then cannot read it. */
const MAX_VALUE_BYTES = 2_000_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

export interface DecodedPartition<Type extends RecordType> {
  records: RecordMap[Type][];
  /** Items that fail their schema. They are written back unchanged. */
  invalidItems: unknown[];
}

/** Returns null when `text` is not a JSON array. */
export function decodePartition<Type extends RecordType>(
  type: Type,
  text: string,
): DecodedPartition<Type> | null {
  const items = parseJson(text);
  if (!Array.isArray(items)) return null;

  const schema: v.GenericSchema<RecordMap[Type]> = RECORD_SCHEMAS[type];
  const partition: DecodedPartition<Type> = { records: [], invalidItems: [] };
  for (const item of items as unknown[]) {
    if (v.is(schema, item)) partition.records.push(item);
    else partition.invalidItems.push(item);
  }
  return partition;
}

/** Throws for a record that `decodePartition` would not return after a restart. */
export function assertValidRecord<Type extends RecordType>(
  type: Type,
  record: RecordMap[Type],
): void {
  const schema: v.GenericSchema<RecordMap[Type]> = RECORD_SCHEMAS[type];
  const [issue] = v.safeParse(schema, record).issues ?? [];
  if (issue) throw new Error(`Invalid ${type}.${v.getDotPath(issue) ?? ''}: ${issue.message}`);
}

const encodeDayEntry = memoizeByIdentity((entry: object) => JSON.stringify(entry));

/** Each autosave rewrites a month of long texts of which one changed, so the others are cached. */
function encodeDayEntries(invalidItems: readonly unknown[], entries: readonly object[]): string {
  const invalidTexts = invalidItems.map((item) => JSON.stringify(item));
  return `[${[...invalidTexts, ...entries.map(encodeDayEntry)].join(',')}]`;
}

export function encodePartition<Type extends RecordType>(
  type: Type,
  records: RecordList<Type>,
  invalidItems: readonly unknown[],
): string {
  const text =
    type === 'dayEntry'
      ? encodeDayEntries(invalidItems, records)
      : JSON.stringify([...invalidItems, ...records]);
  const mayExceedLimit = text.length * MAX_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES;
  if (mayExceedLimit && new TextEncoder().encode(text).length > MAX_VALUE_BYTES) {
    throw new Error(`Encoded partition exceeds MAX_VALUE_BYTES (${MAX_VALUE_BYTES})`);
  }
  return text;
}
