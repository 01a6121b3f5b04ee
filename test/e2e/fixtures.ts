import { test as base, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { STAND_IN_SETTINGS_KEY, type StandInSettings } from '../../dev/menu/standInSettings';
import type { Language } from '../../src/domain/language';
import { createI18n } from '../../src/i18n/createI18n';
import { createStorageEntries, DEFAULT_NOW, type InitialData } from '../records';
import { areCanvasesSized, isPressable, listControlProblems, scaleText } from './pageScripts';

/** Longer than a sheet's opening and resizing. */
const ANIMATION_MS = 450;

export interface PreviewOptions {
  language: Language;
  insets: { top: number; bottom: number };
  fontScale: number;
  /** Null when screens are checked without being captured. */
  screenshotDirectory: string | null;
  /** Console errors that contain this text do not fail the test. */
  expectedError: string | null;
}

interface OpenOptions extends InitialData {
  url?: string;
  /** An ISO date and time with an offset. The page's clock runs on from it. */
  now?: string;
  /** The dev menu's choices, such as `{ notifications: 'denied' }`. Its button is hidden by default. */
  standIns?: Partial<StandInSettings>;
  /** Raw entries that override those made from `settings` and `records`. */
  storageEntries?: [string, string][];
}

interface PreviewFixtures {
  /** Translates into the project's language. */
  t: TFunction;
  /** Call once per test. Later page loads keep what the app has stored. */
  openApp: (options?: OpenOptions) => Promise<void>;
  /** Checks every control's role, name and size, and saves a screenshot as `name`. */
  checkScreen: (name: string) => Promise<void>;
  /** Clicks the topmost control that has `name`. A string must match exactly. */
  pressControl: (name: string | RegExp, role?: Parameters<Page['getByRole']>[0]) => Promise<void>;
  setWritesFailing: (isFailing: boolean) => Promise<void>;
}

export const test = base.extend<PreviewOptions & PreviewFixtures>({
  language: ['en', { option: true }],
  insets: [{ top: 0, bottom: 0 }, { option: true }],
  fontScale: [1, { option: true }],
  screenshotDirectory: [null, { option: true }],
  expectedError: [null, { option: true }],

  /** Fails the test on any console error, uncaught error or request that leaves the preview. */
  page: async ({ page, baseURL, insets, expectedError }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on('console', (message) => {
      const isExpected = expectedError !== null && message.text().includes(expectedError);
      if (message.type() === 'error' && !isExpected)
        problems.push(`Console error: ${message.text()}`);
    });
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      },
    );
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await provide(page);
    expect(problems).toEqual([]);
  },

  t: ({ language }, provide) => provide(createI18n(language).t),

  openApp: ({ page, language }, provide) =>
    provide(
      async ({
        url = '/',
        now = DEFAULT_NOW,
        settings,
        records,
        standIns,
        storageEntries = [],
      } = {}) => {
        const data = { settings: settings === null ? null : { language, ...settings }, records };
        const standInEntry: [string, string] = [
          STAND_IN_SETTINGS_KEY,
          JSON.stringify({ isMenuButtonVisible: false, ...standIns }),
        ];
        await page.addInitScript(
          (entries) => {
            if (sessionStorage.getItem('isSeeded')) return;
            sessionStorage.setItem('isSeeded', 'true');
            for (const [key, value] of entries) localStorage.setItem(key, value);
          },
          [...createStorageEntries(data), standInEntry, ...storageEntries],
        );
        await page.clock.install({ time: new Date(now) });
        await page.goto(url);
        await expect(page.getByRole('heading').first()).toBeVisible();
      },
    ),

  checkScreen: ({ page, fontScale, screenshotDirectory }, provide) =>
    provide(async (name) => {
      await page.waitForFunction(areCanvasesSized);
      await page.waitForTimeout(ANIMATION_MS);
      if (fontScale !== 1) {
        await page.evaluate(scaleText, fontScale);
        await page.waitForTimeout(ANIMATION_MS);
      }
      if (screenshotDirectory)
        await page.screenshot({ path: `${screenshotDirectory}/${name}.png` });
      expect.soft(await page.evaluate(listControlProblems), `Controls of "${name}"`).toEqual([]);
    }),

  pressControl: ({ page }, provide) =>
    provide(async (name, role = 'button') => {
      const control = page.getByRole(role, { name, exact: true }).last();
      // Playwright scrolls the page about while it retries a click that a closing sheet blocks.
      await expect.poll(() => control.evaluate(isPressable), { intervals: [50] }).toBe(true);
      await control.click();
    }),

  setWritesFailing: ({ page }, provide) =>
    provide((isFailing) =>
      page.evaluate((shouldFail) => {
        // A failing method is placed between localStorage and Storage.prototype.
        const failingStorage = {
          setItem() {
            throw new Error('Storage write failed');
          },
        };
        const prototype: unknown = shouldFail
          ? Object.setPrototypeOf(failingStorage, Storage.prototype)
          : Storage.prototype;
        Object.setPrototypeOf(localStorage, prototype as object);
      }, isFailing),
    ),
});

export { expect };
