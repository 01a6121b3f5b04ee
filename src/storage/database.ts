import { Generation } from './generation';
import { METADATA_KEY, parseKey, type Partition } from './keys';
import { inferGeneration, readGeneration, writeGeneration } from './metadata';
import type { ProgressListener } from '../domain/progressListener';
import {
  DATED_TYPES,
  type GroupedRecords,
  type RecordList,
  type RecordType,
  UNDATED_TYPES,
} from '../domain/records';
import type { KeyValueStorage } from '../services/keyValueStorage';

/** `unreadable` metadata is left as it is until the user restores or erases. */
type MetadataStatus = 'current' | 'unwritten' | 'unreadable';

/** Lists the non-empty partitions with settings last, as `inferGeneration` requires. */
export function listPartitions({ undated, months }: GroupedRecords) {
  const datedPartitions = [...months].flatMap(([month, records]) =>
    DATED_TYPES.map((type) => ({ partition: { type, month }, records: records[type] })),
  );
  const undatedPartitions = UNDATED_TYPES.toReversed().map((type) => ({
    partition: { type, month: null },
    records: undated[type],
  }));
  return [...datedPartitions, ...undatedPartitions].filter(({ records }) => records.length > 0);
}

/** The current generation and the metadata that selects it. Callers must serialize writes. */
export class Database {
  private constructor(
    private readonly storage: KeyValueStorage,
    public generation: Generation,
    private metadataStatus: MetadataStatus,
  ) {}

  /** Reads the key list and the metadata, and writes nothing. Throws `NewerFormatError`. */
  static async open(storage: KeyValueStorage): Promise<Database> {
    const keys = await storage.getAllKeys();
    const parsedKeys = keys.map(parseKey).filter((key) => key !== null);
    const storedNumber = await readGeneration(storage, parsedKeys);
    const generation = new Generation(
      storage,
      storedNumber ?? inferGeneration(parsedKeys),
      parsedKeys,
    );
    if (storedNumber !== null) return new Database(storage, generation, 'current');
    return new Database(
      storage,
      generation,
      keys.includes(METADATA_KEY) ? 'unreadable' : 'unwritten',
    );
  }

  async write<Type extends RecordType>(
    partition: Partition<Type>,
    records: RecordList<Type>,
  ): Promise<void> {
    await this.ensureMetadata();
    await this.generation.write(partition, records);
  }

  /** Stages `records` as the next generation and switches to it with a single write. */
  async replaceAll(records: GroupedRecords, onProgress?: ProgressListener): Promise<void> {
    await this.ensureMetadata();
    await this.removeOtherGenerations();

    const nextGeneration = new Generation(this.storage, this.generation.number + 1, []);
    const partitions = listPartitions(records);
    for (const [index, { partition, records: items }] of partitions.entries()) {
      await nextGeneration.write<RecordType>(partition, items);
      onProgress?.((index + 1) / partitions.length);
    }

    // A rejected write may still have been applied, so the next write repeats the metadata.
    this.metadataStatus = 'unwritten';
    await writeGeneration(this.storage, nextGeneration.number);
    this.metadataStatus = 'current';
    this.generation = nextGeneration;
  }

  /** Deletes what a restore or an erase left behind. Without valid metadata nothing is stale. */
  async removeStaleKeys(): Promise<void> {
    if (this.metadataStatus === 'current') await this.removeOtherGenerations();
  }

  private async ensureMetadata(): Promise<void> {
    if (this.metadataStatus !== 'unwritten') return;
    await writeGeneration(this.storage, this.generation.number);
    this.metadataStatus = 'current';
  }

  private async removeOtherGenerations(): Promise<void> {
    const otherKeys = (await this.storage.getAllKeys()).filter((key) => {
      const parsedKey = parseKey(key);
      return parsedKey !== null && parsedKey.generation !== this.generation.number;
    });
    if (otherKeys.length > 0) await this.storage.multiRemove(otherKeys);
  }
}
