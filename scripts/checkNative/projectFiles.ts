import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Maps the description of each check to whether it passed. */
export type CheckResults = Record<string, boolean>;

export function hasFile(directory: string, relativePath: string): boolean {
  return existsSync(path.join(directory, relativePath));
}

export function readText(directory: string, relativePath: string): string {
  return readFileSync(path.join(directory, relativePath), 'utf8');
}
