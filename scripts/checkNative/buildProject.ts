import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Includes `dev` and `test`, so that an import of them resolves as it would in the repository. */
const SOURCE_PATHS = [
  'app',
  'app.json',
  'assets',
  'babel.config.js',
  'dev',
  'index.ts',
  'metro.config.js',
  'package.json',
  'plugins',
  'src',
  'test',
  'tsconfig.json',
];

const OFFLINE_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

function runExpo(projectDirectory: string, args: string[]): void {
  console.log(`expo ${args.join(' ')}`);
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Copies the app to `projectDirectory`, and generates `android`, `ios` and `dist` there. */
export function buildProject(projectDirectory: string): void {
  for (const sourcePath of SOURCE_PATHS) {
    cpSync(path.join(REPOSITORY_ROOT, sourcePath), path.join(projectDirectory, sourcePath), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpo(projectDirectory, ['prebuild', '--no-install']);
  runExpo(projectDirectory, [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
  ]);
}
