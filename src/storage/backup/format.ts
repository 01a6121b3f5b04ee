import { BACKUP_TYPES, type BackupType } from '../../domain/backup';
import type { SliceListener } from '../../domain/progressListener';

/** The value of a backup file's `format` field. */
export const BACKUP_FORMAT = 'askesis-backup';

/** What a UTF-8 decoder puts in place of invalid bytes. A backup file holds it only escaped. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

export const RECORDS_PER_SLICE = 250;

/** Visits every item in the order of `BACKUP_TYPES`, and awaits `onSlice` between slices. */
export async function visitInSlices<Item>(
  lists: Record<BackupType, readonly Item[]>,
  visitItem: (type: BackupType, item: Item, index: number) => void,
  onSlice: SliceListener,
): Promise<void> {
  const totalCount = BACKUP_TYPES.reduce((count, type) => count + lists[type].length, 0);
  let visitedCount = 0;
  for (const type of BACKUP_TYPES) {
    for (const [index, item] of lists[type].entries()) {
      visitItem(type, item, index);
      visitedCount++;
      if (visitedCount % RECORDS_PER_SLICE === 0) await onSlice(visitedCount / totalCount);
    }
  }
}
