import { readFileSync } from 'node:fs';
import { gpxOf, road } from '../dev/routes/roads';
import { deleteRoute, importRoute, previewRoute, routeCard } from './support/routes';
import { button, chooseFiles, expect, expectAccessible, onboard, openTab, stat, test } from './support/test';

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

test.beforeEach(async ({ page }) => {
  await onboard(page);
  await openTab(page, 'Routes');
});

test('acceptance 2: a two-point GPX file becomes a route, and one without points says "No track found"', async ({
  page,
}) => {
  await expect(button(page, 'Import from route service')).toBeVisible();
  await expectAccessible(page);
  await importRoute(page, 'Two points', road([{ lengthM: 1500, gradePct: 4 }], { spacingM: 1500 }));
  await expect(routeCard(page, 'Two points')).toContainText('1.5 km · 60 m gain');

  await chooseFiles(page, button(page, 'Import GPX'), { name: 'blank.gpx', content: gpxOf('Blank', []) });
  await expect(shown(page, 'No track found')).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await expect(routeCard(page, 'Two points')).toBeVisible();
  await expect(routeCard(page, 'Blank')).toHaveCount(0);
});

test('a rider marks surfaces by dragging and by typing, renames the route, exports it and deletes it', async ({
  page,
}) => {
  await importRoute(
    page,
    'Quarry Lane',
    road([
      { lengthM: 5000, gradePct: 4 },
      { lengthM: 5000, gradePct: -2, headingDeg: 80 },
    ]),
  );
  await previewRoute(page, 'Quarry Lane');
  await expect(stat(page, 'Distance 10.0 km')).toBeVisible();

  const profile = page.getByRole('img', { name: /^Elevation profile/ });
  await profile.hover();
  const { x, y, width, height } = await profile.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width + 8, y + height / 2, { steps: 30 });
  await page.mouse.up();
  const [from, to] = ['From', 'To'].map((name) => page.getByLabel(name, { exact: true }));
  await expect(from).toHaveValue(/^4\.\d\d$/);
  await expect(to).toHaveValue('10.00');
  await from.fill('5');
  await button(page, 'Save').click();
  await expect(shown(page, 'Gravel 50%')).toBeVisible();

  await button(page, 'Mark surface').click();
  await from.fill('1,5');
  await to.fill('1');
  await page.getByRole('radio', { name: 'Cobbles' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('End at least 50 m after the start.')).toBeVisible();
  await expectAccessible(page);
  await to.fill('3.5 km');
  await button(page, 'Save').click();
  await expect(shown(page, 'Cobbles 20%')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, 'Unknown 50%')).toBeVisible();

  await button(page, 'Rename').click();
  await page.getByLabel('Name', { exact: true }).fill('Quarry / Mill');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Quarry / Mill' })).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export GPX').click()]);
  expect(download.suggestedFilename()).toBe('Quarry Mill.gpx');

  await page.goBack();
  await deleteRoute(page, 'Quarry / Mill');
  await chooseFiles(page, button(page, 'Import GPX'), {
    name: 'again.gpx',
    content: readFileSync(await download.path()),
  });
  await expect(routeCard(page, 'Quarry / Mill')).toContainText('Gravel 50%');
});

test('a 19 MB file shows its progress, and opens beside the list on a wide screen', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  const points = road([{ lengthM: 800_000 }], { spacingM: 2 }).map((point) => ({
    ...point,
    elevationM: NaN,
  }));
  const content = gpxOf('The long way', points);
  expect(content.length).toBeGreaterThan(19e6);
  await page.evaluate(() => {
    window.progressSeen = new Set();
    new MutationObserver((changes) =>
      changes.forEach(({ target }) => window.progressSeen.add(target.ariaValueNow)),
    ).observe(document.body, { subtree: true, attributeFilter: ['aria-valuenow'] });
  });
  await chooseFiles(page, button(page, 'Import GPX'), { name: 'long.gpx', content });
  await expect(page.getByRole('heading', { name: 'The long way' })).toBeVisible({ timeout: 60_000 });
  await expect(routeCard(page, 'The long way')).toContainText('800.0 km');
  await expect(shown(page, 'No elevation')).toBeVisible();
  expect(await page.evaluate(() => window.progressSeen.size)).toBeGreaterThan(20);
});
