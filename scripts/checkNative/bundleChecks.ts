import { statSync } from 'node:fs';
import path from 'node:path';

import { type CheckResults, readText } from './projectFiles';

type Platform = 'ios' | 'android';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function getBundlePath(projectDirectory: string, platform: Platform): string {
  const metadata = JSON.parse(readText(projectDirectory, 'dist/metadata.json')) as ExportMetadata;
  return `dist/${metadata.fileMetadata[platform].bundle}`;
}

/** Returns the size in bytes. */
export function measureBytecode(projectDirectory: string, platform: Platform): number {
  return statSync(path.join(projectDirectory, getBundlePath(projectDirectory, platform))).size;
}

/** `sources` are the module paths of a source map, which start at the project root. */
export function listDevelopmentModules(sources: readonly string[]): string[] {
  return sources.filter((source) => /^\/(dev|test)\//.test(source));
}

function checkBundle(projectDirectory: string, platform: Platform): CheckResults {
  const sourceMap = readText(projectDirectory, `${getBundlePath(projectDirectory, platform)}.map`);
  const { sources } = JSON.parse(sourceMap) as { sources: string[] };
  const developmentModules = listDevelopmentModules(sources);
  return {
    // Also proves that `sources` has the path format that `listDevelopmentModules` expects.
    [`${platform} bundle: the native adapters are included`]: sources.includes(
      '/src/adapters/notifier.ts',
    ),
    [`${platform} bundle: no module is from dev/ or test/ ${developmentModules.join(' ')}`]:
      developmentModules.length === 0,
  };
}

export function checkBundles(projectDirectory: string): CheckResults {
  return { ...checkBundle(projectDirectory, 'ios'), ...checkBundle(projectDirectory, 'android') };
}
