import { writeFileSync } from 'node:fs';

import { buildProgramme } from './buildProgramme';
import { getProgrammePath, serializeProgramme } from './programmeFile';
import { LEVELS } from '../../src/domain/programme';

for (const level of LEVELS) {
  const outputPath = getProgrammePath(level);
  writeFileSync(outputPath, serializeProgramme(buildProgramme(level)));
  console.log(`Wrote ${outputPath}`);
}
