import * as v from 'valibot';

import { BACKUP_FORMAT, REPLACEMENT_CHARACTER, visitInSlices } from './format';
import { type BackupRecord, type BundledContent, IntegrityIndex } from './integrity';
import {
  type Backup,
  BACKUP_TYPES,
  BackupError,
  type BackupType,
  type RecordFault,
} from '../../domain/backup';
import { mapKeysToValues } from '../../domain/collections';
import type { SliceListener } from '../../domain/progressListener';
import { parseJson } from '../json';
import { newerFormatSchema } from '../metadata';
import { FORMAT_VERSION, RECORD_SCHEMAS } from '../recordSchemas';
import { damageSchema } from '../schemas/damage';
import { idSchema, isoDateSchema, timestampSchema } from '../schemas/primitives';

/** Unlike `v.array`, this does not visit the items, which are validated in slices. */
const listSchema = v.custom<unknown[]>(Array.isArray);
const formatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const datedSchema = v.object({ date: isoDateSchema });
const fileSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  createdAt: timestampSchema,
  damage: v.array(damageSchema),
  missingIds: v.array(idSchema),
  records: v.strictObject({
    ...mapKeysToValues(BACKUP_TYPES, () => listSchema),
    settings: v.pipe(listSchema, v.nonEmpty()),
  }),
});

function parseFile(text: string): v.InferOutput<typeof fileSchema> {
  if (text.trim() === '') throw new BackupError({ cause: 'empty' });
  const json = parseJson(text);
  if (json === undefined && text.includes(`"${BACKUP_FORMAT}"`)) {
    throw new BackupError({ cause: 'truncated' });
  }
  if (!v.is(formatSchema, json)) throw new BackupError({ cause: 'not_a_backup' });
  if (v.is(newerFormatSchema, json)) throw new BackupError({ cause: 'newer_format' });
  if (text.includes(REPLACEMENT_CHARACTER)) throw new BackupError({ cause: 'wrong_encoding' });

  const result = v.safeParse(fileSchema, json);
  if (result.success) return result.output;
  const field = v.getDotPath(result.issues[0]) ?? '';
  throw new BackupError({ cause: 'invalid_structure', field });
}

/** Validates the whole file. Rejects with a `BackupError` that names the first problem. */
export async function decodeBackup(
  text: string,
  content: BundledContent,
  onSlice: SliceListener,
): Promise<Backup> {
  const file = parseFile(text);
  const missingIds = new Set(file.missingIds);
  const integrityIndex = new IntegrityIndex(content);
  const records = mapKeysToValues(BACKUP_TYPES, (): BackupRecord[] => []);

  function decodeRecord(type: BackupType, item: unknown, index: number) {
    function createError(cause: RecordFault, field: string | null) {
      const date = v.is(datedSchema, item) ? item.date : null;
      return new BackupError({ cause, type, index, date, field });
    }

    const result = v.safeParse(RECORD_SCHEMAS[type], item);
    if (!result.success) throw createError('invalid_value', v.getDotPath(result.issues[0]));
    const conflict = integrityIndex.addRecord(type, result.output);
    if (conflict) throw createError(conflict.cause, conflict.field);
    for (const { field, id } of integrityIndex.listUnresolvedReferences(result.output)) {
      if (!missingIds.has(id)) throw createError('unknown_reference', field);
    }
    records[type].push(result.output);
  }
  await visitInSlices(file.records, decodeRecord, onSlice);

  return { createdAt: file.createdAt, damage: file.damage, records: records as Backup['records'] };
}
