import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { createSampleHistory } from '../../dev/sampleHistory';
import { ERASE_WORDS } from '../../src/domain/erase';
import { LANGUAGE_NAMES } from '../../src/domain/language';
import { BACKUP_V1, buildBackupText } from '../backups';
import { TODAY } from '../records';

const history = createSampleHistory({ endDate: TODAY, dayCount: 120 });

async function pickFile(page: Page, buttonName: string, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}

test('a saved backup restores after an erase', async ({
  page,
  t,
  language,
  openApp,
  checkScreen,
  pressControl,
  setWritesFailing,
}) => {
  await openApp({ url: '/settings', records: history });
  await page.getByText(t('backup.erase.subtitle')).scrollIntoViewIfNeeded();
  await checkScreen('backup-section');
  await pressControl(new RegExp(`^${t('backup.save.title')}`));
  await checkScreen('backup-save');
  const download = page.waitForEvent('download');
  await pressControl(t('backup.save.confirm'));
  const backupText = await readFile(await (await download).path(), 'utf8');
  await checkScreen('backup-confirmation');
  await pressControl(t('backup.confirmation.yes'));
  await expect(page.getByText(t('backup.noBackup'))).toHaveCount(0);

  await pressControl(new RegExp(`^${t('backup.erase.title')}`));
  await checkScreen('backup-erase');
  await pressControl(t('backup.erase.backupFirst'));
  await expect(page.getByText(t('backup.confirmation.question'))).toBeVisible();
  await checkScreen('backup-erase-confirmation');
  await pressControl(t('backup.confirmation.no'));
  await pressControl(t('backup.erase.confirm'));
  await checkScreen('backup-erase-invalid');
  await page.getByRole('textbox').fill(ERASE_WORDS[language]);
  await setWritesFailing(true);
  await pressControl(t('backup.erase.confirm'));
  await checkScreen('backup-erase-failed');
  await setWritesFailing(false);
  await pressControl(t('backup.erase.confirm'));

  await pressControl(LANGUAGE_NAMES[language]);
  await pressControl(t('onboarding.understand'));
  await checkScreen('backup-first-launch');
  await pressControl(t('backup.restore.title'));
  await pickFile(page, t('backup.restore.chooseFile'), `\uFEFF${backupText}`);
  await expect(page.getByText(t('backup.types.setLog'), { exact: true })).toBeVisible();
  await checkScreen('backup-first-launch-preview');
  await pressControl(t('backup.restore.confirm'));

  await expect(page.getByRole('tab', { name: t('common.tabs.today') })).toBeVisible();
  await checkScreen('backup-restored');
});

test('restore and export explain what they cannot do', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
  setWritesFailing,
}) => {
  await openApp({ url: '/settings' });
  await pressControl(new RegExp(`^${t('backup.export.title')}`));
  await pressControl(new RegExp(`^${t('backup.export.sets.title')}`));
  await expect(page.getByText(t('backup.export.sets.empty'))).toBeVisible();
  await checkScreen('backup-export-empty');
  await pressControl(t('common.close'));

  await pressControl(new RegExp(`^${t('backup.restore.title')}`));
  await checkScreen('backup-restore');
  await pickFile(page, t('backup.restore.chooseFile'), buildBackupText({ session: [] }));
  await expect(page.getByText(t('backup.problem.unchanged'))).toBeVisible();
  await checkScreen('backup-restore-invalid');

  const damage = [{ type: 'mealLog', month: '2026-11', kind: 'corrupt_key', recordCount: null }];
  await pickFile(
    page,
    t('backup.restore.chooseOtherFile'),
    JSON.stringify({ ...BACKUP_V1, damage }),
  );
  await expect(page.getByText(t('backup.restore.lacks'))).toBeVisible();
  await checkScreen('backup-restore-preview');
  await setWritesFailing(true);
  await pressControl(t('backup.restore.confirmReplace'));
  await expect(page.getByText(t('backup.restore.failed'))).toBeVisible();
  await checkScreen('backup-restore-failed');
});

test('long work shows its progress', async ({ page, t, openApp, checkScreen, pressControl }) => {
  await openApp({ url: '/settings', records: history });
  await pressControl(new RegExp(`^${t('backup.export.title')}`));
  await checkScreen('backup-export');
  await pressControl(t('common.close'));
  await pressControl(new RegExp(`^${t('backup.restore.title')}`));
  // The task stays in progress while the file picker is open.
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(t('backup.restore.chooseFile'));
  await fileChooser;

  await expect(page.getByRole('progressbar', { name: t('backup.restore.checking') })).toBeVisible();
  await checkScreen('backup-progress');
});

test('damage is announced until it is hidden', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
}) => {
  await openApp({
    storageEntries: [
      ['1/mealLog/2027-01', '[{"id":'],
      ['1/setLog/2026-12', '[1,2]'],
    ],
  });
  await checkScreen('damage-today');
  await pressControl(t('backup.damage.details'));
  await checkScreen('damage-details');
  await pressControl(t('backup.damage.dismiss'));
  await expect(page.getByText(t('backup.damage.title'))).toHaveCount(0);

  await page.goto('/settings');
  await page.getByText(t('backup.noBackup')).scrollIntoViewIfNeeded();
  await checkScreen('damage-settings');
  await pressControl(new RegExp(`^${t('backup.save.title')}`));
  await checkScreen('damage-backup');
});

test('settings whose read fails can be left behind', async ({
  page,
  t,
  language,
  openApp,
  checkScreen,
  pressControl,
}) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = function (this: Record<string, string | undefined>, key) {
      if (key === '1/settings') throw new Error(`Reading key "${key}" failed`);
      return this[key] ?? null;
    };
  });
  await openApp();
  await checkScreen('damage-language');
  await pressControl(LANGUAGE_NAMES[language]);
  await pressControl(t('onboarding.understand'));
  await checkScreen('damage-level');
  await pressControl(t('common.continue'));
  await pressControl(t('backup.damage.tryAgain'));
  await checkScreen('damage-failed-read');
  await pressControl(t('backup.damage.continueWithout'));
  await pressControl(t('common.continue'));
  await pressControl(t('onboarding.skip'));

  await expect(page.getByRole('tab', { name: t('common.tabs.today') })).toBeVisible();
});
