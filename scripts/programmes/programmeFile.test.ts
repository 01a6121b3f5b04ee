import { readFileSync } from 'node:fs';

import { buildProgramme } from './buildProgramme';
import { getProgrammePath, serializeProgramme } from './programmeFile';
import { LEVELS } from '../../src/domain/programme';

test.each(LEVELS)('%s.json equals the output of `npm run generate:programmes`', (level) => {
  const actualLines = readFileSync(getProgrammePath(level), 'utf8').split('\n');
  const expectedLines = serializeProgramme(buildProgramme(level)).split('\n');

  expect(actualLines).toEqual(expectedLines);
});
