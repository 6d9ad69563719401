import { readFileSync } from 'node:fs';
import { button, chooseFiles, expect, expectAccessible, onboard, openTab, test } from './support/test';

async function saveBackup(page) {
  await onboard(page, { weight: '68,5' });
  await openTab(page, 'Profile');
  await button(page, /^Backup/).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save a backup').click(),
  ]);
  return { name: download.suggestedFilename(), content: readFileSync(await download.path()) };
}

async function expectRiderBack(page) {
  await expect(page.getByText('Backup restored')).toBeVisible();
  await page.goto('/profile');
  await expect(page.getByText('68.5 kg · FTP 250 W · max 190 bpm')).toBeVisible();
}

test('a backup brings the rider back after everything was erased', async ({ page }) => {
  const backup = await saveBackup(page);
  await expect(page.getByText(/^Last made on/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Erase all data').click();
  await button(page, 'Erase').click();
  await expect(page.getByLabel('Weight')).toHaveValue('');

  await chooseFiles(page, button(page, 'Restore a backup'), { name: 'notes.txt', content: 'Buy tyres' });
  await expect(page.getByText('This is not a Cobblewatt backup.')).toBeVisible();
  await chooseFiles(page, button(page, 'Restore a backup'), backup);
  await button(page, 'Restore').click();
  await expectRiderBack(page);
});

test('a database that will not open offers Retry and Restore', async ({ page }) => {
  const backup = await saveBackup(page);
  await page.evaluate(() => cobblewatt.app.db.write((tx) => tx.run('PRAGMA user_version = 0')));
  await page.reload();
  await button(page, 'Retry').click();
  await expect(page.getByText('Your rides could not be opened. Nothing has been deleted.')).toBeVisible();
  await chooseFiles(page, button(page, 'Restore a backup'), backup);
  await expectRiderBack(page);
});

test('a database from a newer release asks for an update', async ({ page }) => {
  await onboard(page);
  await page.evaluate(() => cobblewatt.app.db.write((tx) => tx.run('PRAGMA user_version = 999')));
  await page.reload();
  await expect(page.getByText('Update the app to open it. Nothing was changed.')).toBeVisible();
  await expect(button(page, 'Restore a backup')).toBeHidden();
});
