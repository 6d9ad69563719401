import { gzipSync, strToU8, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { outingOf } from '../dev/routes/outings';
import { gpxRide, rowsOf, tcxRide } from '../dev/routes/rideFiles';
import { button, chooseFiles, expect, expectAccessible, onboard, openTab, stat, test } from './support/test';

const ROWS = rowsOf(outingOf(1, 4000).samples);

async function importRides(page, ...files) {
  await openTab(page, 'Profile');
  await button(page, /Import rides/)
    .last()
    .click();
  await chooseFiles(page, button(page, 'Choose files'), ...files);
}

test('a rider imports a service’s archive, reads the report, and a ride’s exports are known when they come back', async ({
  page,
}) => {
  await onboard(page);
  const archive = zipSync({
    'activities/101.gpx.gz': gzipSync(strToU8(gpxRide('2024-05-04T09:00:00Z', ROWS))),
    'activities/101.tcx': strToU8(tcxRide('2024-05-04T09:00:00Z', ROWS)),
    'activities/102.tcx': strToU8(tcxRide('2024-05-05T09:00:00Z', ROWS, 'Running')),
    'activities/103.fit': new Uint8Array(0),
    'older.zip': zipSync({ '7.tcx': strToU8(tcxRide('2024-05-01T09:00:00Z', ROWS)) }),
    'profile.jpg': strToU8('a photo'),
  });
  await importRides(page, { name: 'export.zip', content: archive });
  await expect(page.getByRole('heading', { name: 'Import finished' })).toBeVisible();
  for (const count of ['Added 2', 'Already there 1', 'Skipped 2'])
    await expect(stat(page, count)).toBeVisible();
  await expect(page.getByText('This is another sport: running.')).toBeVisible();
  await expect(page.getByText('103.fit')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Open History').click();
  await button(page, /Café ride/).click();
  const exported = [];
  for (const format of ['FIT', 'GPX']) {
    await button(page, 'Export').click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, `Export ${format}`).click(),
    ]);
    exported.push({ name: download.suggestedFilename(), content: readFileSync(await download.path()) });
  }
  expect(exported[0].name).toMatch(/^2024-05-0\d Café ride\.fit$/);

  await page.goto('/profile');
  await importRides(page, ...exported);
  await expect(stat(page, 'Already there 2')).toBeVisible();
});
