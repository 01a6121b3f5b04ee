import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './androidChecks';
import { buildProject } from './buildProject';
import { checkBundles, measureBytecode } from './bundleChecks';
import { checkIosProject } from './iosChecks';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'askesis-native-'));
try {
  buildProject(projectDirectory);
  const results = [checkAndroidProject, checkIosProject, checkBundles].flatMap((checkProject) =>
    Object.entries(checkProject(projectDirectory)),
  );
  for (const [description, hasPassed] of results) {
    console.log(`${hasPassed ? 'PASS' : 'FAIL'} ${description}`);
    if (!hasPassed) process.exitCode = 1;
  }
  const megabytes = measureBytecode(projectDirectory, 'ios') / 1e6;
  // With source maps, hermesc omits the debug information that a plain export includes.
  console.log(`iOS bytecode without debug information: ${megabytes.toFixed(2)} MB`);
} finally {
  rmSync(projectDirectory, { recursive: true });
}
