import type { KeyValueStorage } from '../../src/services/keyValueStorage';

export interface Fault {
  /** A killed write never settles, and the process makes no further write. */
  kind: 'rejection' | 'kill';
  /** Whether the write reaches the disk. A `multiRemove` then removes half of its keys. */
  isApplied: boolean;
  /** How many writes succeed first. */
  precedingWriteCount: number;
}

/** Passes writes on to `storage`, and fails one of them. */
export class FaultInjector implements KeyValueStorage {
  hasFired = false;
  isKilled = false;
  private fault: Fault | null = null;
  private writeCount = 0;
  private reportKill?: () => void;

  /** Resolves when the process is killed. */
  readonly kill = new Promise<void>((resolve) => {
    this.reportKill = resolve;
  });

  constructor(private readonly storage: KeyValueStorage) {}

  scheduleFault(fault: Fault): void {
    this.fault = fault;
    this.writeCount = 0;
  }

  getAllKeys = () => this.storage.getAllKeys();
  getItem = (key: string) => this.storage.getItem(key);

  setItem(key: string, value: string): Promise<void> {
    const write = () => this.storage.setItem(key, value);
    return this.runWrite(write, write);
  }

  multiRemove(keys: readonly string[]): Promise<void> {
    return this.runWrite(
      () => this.storage.multiRemove(keys),
      () => this.storage.multiRemove(keys.filter((_key, index) => index % 2 === 0)),
    );
  }

  private async runWrite(write: () => Promise<void>, faultyWrite: () => Promise<void>) {
    const { fault } = this;
    if (this.writeCount++ !== fault?.precedingWriteCount) return write();

    if (fault.isApplied) await faultyWrite();
    this.hasFired = true;
    if (fault.kind === 'rejection') throw new Error('Injected write failure');
    this.isKilled = true;
    this.reportKill?.();
    // Every later write waits for this one in the store's queue.
    return new Promise<void>(() => undefined);
  }
}
