import type { AppContext } from './appContext';
import { loadAllRecords } from './damage';
import { requestNotificationPermission } from './notifications';
import { dismissRest } from './restCountdown';
import { createSliceListener, ignoreError } from './scheduling';
import { dismissToast, showToast } from './toast';
import { getBundledExercise } from '../content/exercises';
import { getPractice } from '../content/practices';
import {
  type Backup,
  BackupError,
  listOmissions,
  MAX_BACKUP_BYTES,
  toRestoredRecords,
} from '../domain/backup';
import { type Timestamp, toIsoDate } from '../domain/dates';
import type { ProgressListener } from '../domain/progressListener';
import { EMPTY_RECORDS, flattenRecords, type RecordSet } from '../domain/records';
import type { PickedFile } from '../services/fileExchange';
import { TIMER_NOTIFICATION_ID } from '../services/notifier';
import { decodeBackup } from '../storage/backup/decodeBackup';
import { encodeBackup } from '../storage/backup/encodeBackup';
import type { BundledContent } from '../storage/backup/integrity';

export const BUNDLED_CONTENT: BundledContent = {
  hasExercise: (id) => getBundledExercise(id) !== undefined,
  hasPractice: (id) => getPractice(id) !== undefined,
};

/** Resolves to the backup's `createdAt` when the share sheet closes, also after a cancellation. */
export async function shareBackup(
  app: AppContext,
  onProgress?: ProgressListener,
): Promise<Timestamp> {
  const state = await loadAllRecords(app);
  const createdAt = Date.now();
  const backup = { createdAt, damage: listOmissions(state.damage), records: flattenRecords(state) };
  await app.services.fileExchange.shareFile({
    name: `askesis-backup-${toIsoDate(createdAt)}.json`,
    mimeType: 'application/json',
    text: await encodeBackup(backup, BUNDLED_CONTENT, createSliceListener(onProgress)),
  });
  return createdAt;
}

/** Changes nothing. Rejects with a `BackupError` when `file` cannot be restored. */
export async function readBackup(file: PickedFile, onProgress?: ProgressListener): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) throw new BackupError({ cause: 'too_large' });
  const text = await file.readText().catch(() => {
    throw new BackupError({ cause: 'read_failed' });
  });
  return decodeBackup(text, BUNDLED_CONTENT, createSliceListener(onProgress));
}

/** Also ends what belonged to the old records. Watchers update the reminders and the ring. */
function replaceRecords(
  app: AppContext,
  records: RecordSet,
  onProgress?: ProgressListener,
): Promise<void> {
  return app.runExclusive(async () => {
    await app.records.replaceAll(records, onProgress);
    dismissRest(app);
    app.pendingSets.setState({}, true);
    dismissToast(app);
    await app.services.notifier.cancelNotification(TIMER_NOTIFICATION_ID).catch(ignoreError);
  });
}

export async function restoreBackup(
  app: AppContext,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  // On a new phone nothing has asked yet, and reminders without permission would be disabled.
  const needsPermission = backup.records.reminder.some(({ enabled }) => enabled);
  const isDenied = needsPermission && !(await requestNotificationPermission(app));
  await replaceRecords(app, toRestoredRecords(backup), onProgress);
  showToast(app, {
    message: app.i18n.t(isDenied ? 'backup.restore.doneWithoutReminders' : 'backup.restore.done'),
  });
}

export async function eraseAllData(app: AppContext): Promise<void> {
  // Files go first: once the records are gone, no screen is left to report a failure.
  await app.services.fileExchange.deleteCachedFiles();
  await replaceRecords(app, EMPTY_RECORDS);
}
