import type { IsoMonth } from '../domain/dates';
import type { RecordType } from '../domain/records';

export const METADATA_KEY = 'metadata';

/** The records of one type in one month, or all records of an undated type. */
export interface Partition<Type extends RecordType = RecordType> {
  type: Type;
  month: IsoMonth | null;
}

export interface ParsedKey {
  generation: number;
  partitionName: string;
  month: IsoMonth | null;
  /** Greater than 0 when the partition's earlier keys were unreadable and set aside. */
  revision: number;
}

const KEY_PATTERN = /^(\d+)\/(\w+(?:\/(\d{4}-\d{2}))?)(?:#(\d+))?$/;

export function getPartitionName({ type, month }: Partition): string {
  return month === null ? type : `${type}/${month}`;
}

/** For example `1/settings`, `1/setLog/2027-01` or `1/setLog/2027-01#1`. */
export function formatKey(generation: number, partition: Partition, revision = 0): string {
  const key = `${generation}/${getPartitionName(partition)}`;
  return revision === 0 ? key : `${key}#${revision}`;
}

/** Returns null for a key that holds no records. */
export function parseKey(key: string): ParsedKey | null {
  const [, generation, partitionName, month, revision] = KEY_PATTERN.exec(key) ?? [];
  if (generation === undefined || partitionName === undefined) return null;
  return {
    generation: Number(generation),
    partitionName,
    month: month ?? null,
    revision: Number(revision ?? 0),
  };
}
