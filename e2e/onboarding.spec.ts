import { button, expect, expectAccessible, onboard, openTab, test } from './support/test';

test('onboarding explains bad answers, reads a decimal comma and estimates max HR', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('Weight').fill('7');
  await page.getByLabel('FTP').fill('fast');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a value from 25 to 250 kg.',
    'Enter a number in W.',
    'Enter a value.',
  ]);
  await expectAccessible(page);

  await page.getByLabel('Weight').fill(' 72,5 ');
  await page.getByLabel('FTP').clear();
  await button(page, 'Not sure? Estimate it').click();
  await page.getByLabel('Age').fill('40');
  await button(page, 'Continue').click();
  await button(page, 'Skip').click();
  await expect(page.getByText('Connect your trainer')).toBeVisible();
  await button(page, 'Skip').click();
  await expect(page).toHaveURL(/\/today$/);

  await page.goto('/profile');
  await expect(page.getByText('72.5 kg · FTP 145 W (estimated) · max 180 bpm')).toBeVisible();
});

test('Profile edits FTP, units and bikes, and keeps them across a reload', async ({ page }) => {
  await onboard(page);
  await openTab(page, 'Profile');
  await button(page, /^Weight, FTP and heart rate/).click();
  await page.getByRole('textbox', { name: 'FTP' }).fill('265 W');
  await page.getByLabel('Go back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByText('265 W', { exact: true }).filter({ visible: true })).toBeVisible();
  await expectAccessible(page);

  await page.goto('/settings/bikes');
  await button(page, 'Add bike').click();
  await page.getByLabel('Name').fill('<Commuter> & "co"');
  await page.getByRole('switch', { name: 'E-bike' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, /<Commuter> & "co".*E-bike/)).toBeVisible();

  await page.goto('/settings/display');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await page.goto('/profile');
  await expect(page.getByText('165.3 lb · FTP 265 W · max 190 bpm')).toBeVisible();
});

test('desktop: a second tab is told that the app is open elsewhere, and takes over', async ({
  page,
  context,
}) => {
  await onboard(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Cobblewatt is open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('the browser’s SQLite returns the blob of every row intact', async ({ page }) => {
  await onboard(page);
  const blobs = await page.evaluate(() =>
    cobblewatt.app.db.write(async (tx) => {
      await tx.run('CREATE TABLE blobs (bytes BLOB)');
      for (let row = 1; row <= 20; row++)
        await tx.run('INSERT INTO blobs VALUES (?)', [new Uint8Array(5000).fill(row)]);
      return (await tx.all('SELECT bytes FROM blobs')).map(({ bytes }) => [...new Set(bytes)]);
    }),
  );
  expect(blobs).toEqual(Array.from({ length: 20 }, (_, row) => [row + 1]));
});
