import path from 'node:path';

import type { Level, ProgrammeDay } from '../../src/domain/programme';

export function getProgrammePath(level: Level): string {
  return path.join(__dirname, '../../assets/content/programmes', `${level}.json`);
}

/** Puts one day per line, so that a diff shows which days changed. */
export function serializeProgramme(days: readonly ProgrammeDay[]): string {
  return `[\n${days.map((day) => JSON.stringify(day)).join(',\n')}\n]\n`;
}
