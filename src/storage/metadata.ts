import * as v from 'valibot';

import { parseJson } from './json';
import { METADATA_KEY, type ParsedKey } from './keys';
import { FORMAT_VERSION } from './recordSchemas';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { createIntegerSchema } from './schemas/primitives';

export const newerFormatSchema = v.object({
  formatVersion: createIntegerSchema(FORMAT_VERSION + 1),
});
const metadataSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  generation: createIntegerSchema(1),
});

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`Stored formatVersion is ${formatVersion}; the maximum supported is ${FORMAT_VERSION}`);
  }
}

/**
 * Returns null when the metadata is absent or unreadable. Throws `NewerFormatError`. A rejected
 * read is rethrown unless `keys` belong to exactly one generation: the metadata may be readable at
 * the next launch, which would delete whatever was written to a wrongly inferred generation.
 */
export async function readGeneration(
  storage: KeyValueStorage,
  keys: readonly ParsedKey[],
): Promise<number | null> {
  const text = await storage.getItem(METADATA_KEY).catch((error: unknown) => {
    if (new Set(keys.map(({ generation }) => generation)).size !== 1) throw error;
    return null;
  });
  const metadata = parseJson(text ?? '');
  if (v.is(newerFormatSchema, metadata)) throw new NewerFormatError(metadata.formatVersion);
  return v.is(metadataSchema, metadata) ? metadata.generation : null;
}

export function writeGeneration(storage: KeyValueStorage, generation: number): Promise<void> {
  return storage.setItem(
    METADATA_KEY,
    JSON.stringify({ formatVersion: FORMAT_VERSION, generation }),
  );
}

/**
 * The generation to open without metadata. Settings are the last key that a new generation
 * receives, so the newest generation that has them is complete.
 */
export function inferGeneration(keys: readonly ParsedKey[]): number {
  const settingsKeys = keys.filter(({ partitionName }) => partitionName === 'settings');
  const candidateKeys = settingsKeys.length > 0 ? settingsKeys : keys;
  return Math.max(1, ...candidateKeys.map(({ generation }) => generation));
}
