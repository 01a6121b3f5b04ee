import { formatKey, getPartitionName, type ParsedKey, type Partition } from './keys';
import { decodePartition, encodePartition } from './partitionCodec';
import type { IsoMonth } from '../domain/dates';
import type { Damage, RecordList, RecordType } from '../domain/records';
import type { KeyValueStorage } from '../services/keyValueStorage';

interface PartitionState {
  status: 'readable' | 'corrupt' | 'read_failed';
  invalidItems: unknown[];
}

/**
 * One complete set of records under one key prefix. A key that could not be read is never
 * overwritten: it is set aside, and its partition continues under the next revision.
 */
export class Generation {
  /** The latest revision of every stored partition, by partition name. */
  private readonly revisions = new Map<string, number>();
  /** What reading found, by partition name. */
  private readonly states = new Map<string, PartitionState>();
  /** Holds damaged partitions only, so that listing damage does not scan the history. */
  private readonly damage = new Map<string, Damage[]>();
  /** The months that had keys when the generation was opened, newest first. */
  readonly storedMonths: readonly IsoMonth[];

  constructor(
    private readonly storage: KeyValueStorage,
    readonly number: number,
    storedKeys: readonly ParsedKey[],
  ) {
    const months = new Set<IsoMonth>();
    for (const { generation, partitionName, month, revision } of storedKeys) {
      if (generation !== number) continue;
      this.revisions.set(partitionName, Math.max(revision, this.revisions.get(partitionName) ?? 0));
      if (month !== null) months.add(month);
    }
    this.storedMonths = [...months].sort().reverse();
  }

  /** Returns the valid records. Never rejects: `listDamage` reports whatever is missing. */
  async read<Type extends RecordType>(partition: Partition<Type>): Promise<RecordList<Type>> {
    const name = getPartitionName(partition);
    const revision = this.revisions.get(name);
    if (revision === undefined) return [];

    let text: string | null;
    try {
      text = await this.storage.getItem(formatKey(this.number, partition, revision));
    } catch {
      this.setState(partition, { status: 'read_failed', invalidItems: [] });
      return [];
    }
    // iOS lists a key whose file is gone and returns null for it.
    const decoded = text === null ? null : decodePartition(partition.type, text);
    const status = decoded ? 'readable' : 'corrupt';
    this.setState(partition, { status, invalidItems: decoded?.invalidItems ?? [] });
    return decoded?.records ?? [];
  }

  /** Replaces the partition's valid records. A stored partition must have been read. */
  async write<Type extends RecordType>(
    partition: Partition<Type>,
    records: RecordList<Type>,
  ): Promise<void> {
    const name = getPartitionName(partition);
    const state = this.states.get(name);
    if (this.revisions.has(name) && (!state || state.status === 'read_failed')) {
      throw new Error(`Partition "${name}" has not been read and must not be overwritten`);
    }
    const revision = (this.revisions.get(name) ?? 0) + (state?.status === 'corrupt' ? 1 : 0);
    const invalidItems = state?.invalidItems ?? [];
    const text = encodePartition(partition.type, records, invalidItems);
    await this.storage.setItem(formatKey(this.number, partition, revision), text);
    this.revisions.set(name, revision);
    this.setState(partition, { status: 'readable', invalidItems });
  }

  hasReadFailed(partition: Partition): boolean {
    return this.states.get(getPartitionName(partition))?.status === 'read_failed';
  }

  /** Leaves the partition's key untouched and continues with an empty one. */
  async setAside(partition: Partition): Promise<void> {
    // A rejected write may still have created the next revision, so the old one is given up first.
    this.setState(partition, { status: 'corrupt', invalidItems: [] });
    await this.write(partition, []);
  }

  listDamage(): Damage[] {
    return [...this.damage.values()].flat();
  }

  private setState(partition: Partition, state: PartitionState): void {
    const name = getPartitionName(partition);
    const damage: Damage[] = [];
    if (state.status === 'read_failed') {
      damage.push({ ...partition, kind: 'read_failed', recordCount: null });
    } else if (state.status === 'corrupt' || this.revisions.get(name) !== 0) {
      damage.push({ ...partition, kind: 'corrupt_key', recordCount: null });
    }
    if (state.invalidItems.length > 0) {
      damage.push({
        ...partition,
        kind: 'invalid_records',
        recordCount: state.invalidItems.length,
      });
    }
    this.states.set(name, state);
    if (damage.length > 0) this.damage.set(name, damage);
    else this.damage.delete(name);
  }
}
