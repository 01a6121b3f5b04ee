import { createStore } from 'zustand/vanilla';

import { createTaskQueue, ignoreError, yieldToEventLoop } from './scheduling';
import { isFailedRead } from '../domain/damage';
import type { IsoMonth } from '../domain/dates';
import type { ProgressListener } from '../domain/progressListener';
import {
  type Damage,
  DATED_TYPES,
  type DatedType,
  EMPTY_DATED_RECORDS,
  EMPTY_UNDATED_RECORDS,
  type GroupedRecords,
  groupRecords,
  type RecordList,
  type RecordSet,
  type RecordType,
  UNDATED_TYPES,
  type UndatedType,
} from '../domain/records';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { Database } from '../storage/database';
import type { Partition } from '../storage/keys';
import { NewerFormatError } from '../storage/metadata';
import { assertValidRecord } from '../storage/partitionCodec';

export interface RecordState extends GroupedRecords {
  status: 'opening' | 'ready' | 'open_failed' | 'newer_format';
  /** Stored months that are not in `months` yet, newest first. */
  pendingMonths: readonly IsoMonth[];
  damage: readonly Damage[];
}

/** What first launch writes while no settings record exists. */
const FIRST_LAUNCH_TYPES: readonly RecordType[] = ['settings', 'reminder'];

/** Returning `records` itself skips the write. */
type Updater<Type extends RecordType> = (records: RecordList<Type>) => RecordList<Type>;

/**
 * All user records. Loads and writes run one at a time, and `state` changes only after storage
 * has acknowledged the write, so it never shows anything that a restart would lose.
 */
export class RecordStore {
  readonly state = createStore<RecordState>(() => ({
    status: 'opening',
    undated: EMPTY_UNDATED_RECORDS,
    months: new Map(),
    pendingMonths: [],
    damage: [],
  }));

  private readonly enqueue = createTaskQueue();
  private openDatabase: Database | null = null;

  constructor(private readonly storage: KeyValueStorage) {}

  /** Loads the undated records and `firstMonth`. Never rejects: `status` reports the outcome. */
  open(firstMonth: IsoMonth): Promise<void> {
    return this.enqueue(async () => {
      try {
        this.openDatabase = await Database.open(this.storage);
      } catch (error) {
        const status = error instanceof NewerFormatError ? 'newer_format' : 'open_failed';
        this.state.setState({ status });
        return;
      }
      const undated = await this.readRecordSet(UNDATED_TYPES, null);
      this.publish({
        undated,
        months: new Map(),
        pendingMonths: this.database.generation.storedMonths,
      });
      await this.readMonth(firstMonth);
      this.state.setState({ status: 'ready' });
    });
  }

  loadMonth(month: IsoMonth): Promise<void> {
    return this.enqueue(() => this.readMonth(month));
  }

  /** Loads the pending months, newest first, one month per slice. */
  async loadHistory(onMonthLoaded?: (month: IsoMonth) => void): Promise<void> {
    for (const month of this.state.getState().pendingMonths) {
      await yieldToEventLoop();
      await this.loadMonth(month);
      onMonthLoaded?.(month);
    }
  }

  updateUndated<Type extends UndatedType>(type: Type, update: Updater<Type>): Promise<void> {
    return this.enqueue(() =>
      this.updatePartition(
        { type, month: null },
        () => this.state.getState().undated[type],
        update,
      ),
    );
  }

  updateMonth<Type extends DatedType>(
    type: Type,
    month: IsoMonth,
    update: Updater<Type>,
  ): Promise<void> {
    return this.enqueue(async () => {
      await this.readMonth(month);
      const getRecords = () =>
        (this.state.getState().months.get(month) ?? EMPTY_DATED_RECORDS)[type];
      await this.updatePartition({ type, month }, getRecords, update);
    });
  }

  /** Replaces every record. A rejection or a kill leaves either all old or all new records. */
  replaceAll(records: RecordSet, onProgress?: ProgressListener): Promise<void> {
    return this.enqueue(async () => {
      const groupedRecords = groupRecords(records);
      await this.database.replaceAll(groupedRecords, onProgress);
      this.publish({ ...groupedRecords, pendingMonths: [] });
      await this.database.removeStaleKeys().catch(ignoreError);
    });
  }

  removeStaleKeys(): Promise<void> {
    return this.enqueue(() => this.database.removeStaleKeys());
  }

  retryFailedReads(): Promise<void> {
    return this.enqueue(async () => {
      for (const partition of this.listFailedReads()) await this.rereadPartition(partition);
    });
  }

  /** Gives up on the keys whose read fails again, so that their partitions accept writes again. */
  setAsideFailedReads(): Promise<void> {
    return this.enqueue(async () => {
      for (const partition of this.listFailedReads()) {
        await this.rereadPartition(partition);
        if (!this.database.generation.hasReadFailed(partition)) continue;
        await this.database.generation.setAside(partition).finally(() => this.publish({}));
      }
    });
  }

  private get database(): Database {
    if (!this.openDatabase) throw new Error('RecordStore.open has not succeeded');
    return this.openDatabase;
  }

  private listFailedReads(): Partition[] {
    return this.state
      .getState()
      .damage.filter(isFailedRead)
      .map(({ type, month }) => ({ type, month }));
  }

  private async updatePartition<Type extends RecordType>(
    partition: Partition<Type>,
    getRecords: () => RecordList<Type>,
    update: Updater<Type>,
  ): Promise<void> {
    // An editor opened over a failed read starts empty, and would replace text the user never saw.
    const canRetryRead = partition.type !== 'dayEntry';
    if (canRetryRead && this.database.generation.hasReadFailed(partition)) {
      await this.rereadPartition(partition);
    }
    const records = getRecords();
    const updatedRecords = update(records);
    if (updatedRecords === records) return;
    this.assertWritable(partition.type);
    const storedRecords = new Set(records);
    for (const record of updatedRecords) {
      if (!storedRecords.has(record)) assertValidRecord(partition.type, record);
    }
    await this.database.write(partition, updatedRecords);
    this.publishPartition(partition, updatedRecords);
  }

  /** Stops work that was in flight during an erase from writing into the empty app. */
  private assertWritable(type: RecordType): void {
    if (this.state.getState().undated.settings.length === 0 && !FIRST_LAUNCH_TYPES.includes(type)) {
      throw new Error(`Cannot write ${type}: no settings record exists`);
    }
  }

  private async rereadPartition(partition: Partition): Promise<void> {
    this.publishPartition(partition, await this.database.generation.read(partition));
  }

  private async readMonth(month: IsoMonth): Promise<void> {
    const { months, pendingMonths } = this.state.getState();
    if (!pendingMonths.includes(month)) return;
    this.publish({
      months: new Map(months).set(month, await this.readRecordSet(DATED_TYPES, month)),
      pendingMonths: pendingMonths.filter((pendingMonth) => pendingMonth !== month),
    });
  }

  private async readRecordSet<Type extends RecordType>(
    types: readonly Type[],
    month: IsoMonth | null,
  ): Promise<RecordSet<Type>> {
    const entries = await Promise.all(
      types.map(async (type) => [type, await this.database.generation.read({ type, month })]),
    );
    return Object.fromEntries(entries) as RecordSet<Type>;
  }

  private publishPartition({ type, month }: Partition, records: RecordList<RecordType>): void {
    const { undated, months } = this.state.getState();
    if (month === null) {
      this.publish({ undated: { ...undated, [type]: records } });
    } else {
      const monthRecords = { ...(months.get(month) ?? EMPTY_DATED_RECORDS), [type]: records };
      this.publish({ months: new Map(months).set(month, monthRecords) });
    }
  }

  private publish(changes: Partial<RecordState>): void {
    const damage = this.database.generation.listDamage();
    const isStillUndamaged = damage.length === 0 && this.state.getState().damage.length === 0;
    this.state.setState(isStillUndamaged ? changes : { ...changes, damage });
  }
}
