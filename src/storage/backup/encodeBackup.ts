import { BACKUP_FORMAT, REPLACEMENT_CHARACTER, visitInSlices } from './format';
import { type BackupRecord, type BundledContent, IntegrityIndex } from './integrity';
import { type Backup, BACKUP_TYPES, type BackupType } from '../../domain/backup';
import { mapKeysToValues } from '../../domain/collections';
import type { SliceListener } from '../../domain/progressListener';
import type { Damage } from '../../domain/records';
import { FORMAT_VERSION } from '../recordSchemas';

function encodeValue(value: unknown): string {
  return JSON.stringify(value).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

/**
 * Returns the file's text, with one record a line. It declares whatever `decodeBackup` would
 * reject: a conflicting record is left out and counted as damage, and the target of an unresolved
 * reference is listed in `missingIds`.
 */
export async function encodeBackup(
  { createdAt, damage, records }: Backup,
  content: BundledContent,
  onSlice: SliceListener,
): Promise<string> {
  const integrityIndex = new IntegrityIndex(content);
  const lines = mapKeysToValues(BACKUP_TYPES, (): string[] => []);
  const missingIds = new Set<string>();

  function encodeRecord(type: BackupType, record: BackupRecord) {
    const conflict = integrityIndex.addRecord(type, record);
    if (conflict) return;
    for (const { id } of integrityIndex.listUnresolvedReferences(record)) missingIds.add(id);
    lines[type].push(`\n${encodeValue(record)}`);
  }
  await visitInSlices<BackupRecord>(records, encodeRecord, onSlice);

  const omissions = BACKUP_TYPES.flatMap((type): Damage[] => {
    const recordCount = records[type].length - lines[type].length;
    return recordCount > 0 ? [{ type, month: null, kind: 'invalid_records', recordCount }] : [];
  });
  const header = {
    format: BACKUP_FORMAT,
    formatVersion: FORMAT_VERSION,
    createdAt,
    damage: [...damage, ...omissions],
    missingIds: [...missingIds],
  };
  const fields = Object.entries(header).map(([name, value]) => `"${name}": ${encodeValue(value)}`);
  const lists = BACKUP_TYPES.map((type) => `"${type}": [${lines[type].join(',')}\n]`);
  return `{\n${fields.join(',\n')},\n"records": {\n${lists.join(',\n')}\n}\n}\n`;
}
