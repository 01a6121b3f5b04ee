import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import type { PreviewOptions } from './test/e2e/fixtures';

const port = process.env.PREVIEW_PORT ?? '8082';
const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const SCREENSHOT_VARIANTS = {
  'en-390': { ...LARGE_PHONE, language: 'en' },
  'de-390': { ...LARGE_PHONE, language: 'de' },
  'en-320': { ...SMALL_PHONE, language: 'en' },
  'de-320': { ...SMALL_PHONE, language: 'de' },
  'de-320-large-text': { ...SMALL_PHONE, language: 'de', fontScale: 2 },
} as const;

export default defineConfig<PreviewOptions>({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    actionTimeout: 20_000,
    hasTouch: true,
    timezoneId: 'Europe/Berlin',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath, args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'e2e', use: { ...LARGE_PHONE, language: 'en' } },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, options]) => ({
      name: `screenshots-${name}`,
      use: { ...options, screenshotDirectory: `screenshots/${name}` },
    })),
  ],
  webServer: {
    command: `serve dev/dist --single --no-clipboard --listen tcp://127.0.0.1:${port}`,
    url: `http://127.0.0.1:${port}`,
    env: { NO_UPDATE_CHECK: '1' },
  },
});
