import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Backup } from '../src/domain/backup';

/** Written by format version 1, with every type of record. Later releases must restore it. */
export const BACKUP_V1_TEXT = readFileSync(join(__dirname, 'fixtures/backup-v1.json'), 'utf8');

export const BACKUP_V1 = JSON.parse(BACKUP_V1_TEXT) as Backup;

/** The fixture's text with the given lists of records replaced. */
export function buildBackupText(records: Record<string, unknown>): string {
  return JSON.stringify({ ...BACKUP_V1, records: { ...BACKUP_V1.records, ...records } });
}
