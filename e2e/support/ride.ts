import type { Page } from '@playwright/test';
import { routeCard } from './routes';
import { button, expect, openTab, stat } from './test';
import { pairInSheet } from './trainer';

export const rideTimer = (page: Page) => page.getByRole('timer', { name: /^Time \d/ });

/** A banner, a toast or the pause overlay. */
export const notice = (page: Page, words: string | RegExp) =>
  page.getByRole('alert').filter({ hasText: words });

/** The number on a live tile, or NaN for a dash. */
export async function liveFigure(page: Page, label: string) {
  const phrase = await stat(page, new RegExp(`^${label} \\S+ \\S+$`)).getAttribute('aria-label');
  return parseFloat(phrase.slice(label.length).replace('−', '-'));
}

export async function chooseRoute(page: Page, name: string) {
  await button(page, 'Choose a route').click();
  await routeCard(page.getByRole('dialog'), name).click();
  await expect(button(page, 'Remove route')).toBeVisible();
}

/** From any tab to the setup screen, with whatever workout Today recommends. */
export async function openSetup(page: Page, kind: 'indoor' | 'outdoor') {
  await openTab(page, 'Today');
  await button(page, `Start ${kind}`).click();
}

/** From a setup screen to the ride. Pass `pairs` while no trainer is paired. */
export async function startRide(page: Page, { pairs = false } = {}) {
  await button(page, 'Start ride').click();
  if (pairs) await pairInSheet(page, ['trainer', 'strap']);
  await expect(button(page, 'Lap')).toBeVisible();
  // The GPS stand-in starts once it has read the route. Time passed sooner would be ridden without it.
  await page.evaluate(async () => {
    const app = globalThis.cobblewatt?.app;
    const routeId = app?.recording.snapshot()?.setup.routeId;
    if (routeId) await app.routes.course(routeId);
  });
}

export async function startIndoorRide(page: Page, { route = '', pairs = true } = {}) {
  await openSetup(page, 'indoor');
  if (route) await chooseRoute(page, route);
  await startRide(page, { pairs });
}

export async function startOutdoorRide(page: Page, { route = '', type = 'Road' } = {}) {
  await openSetup(page, 'outdoor');
  await page.getByRole('radio', { name: type, exact: true }).click();
  if (route) await chooseRoute(page, route);
  await startRide(page);
}

/** The journal has at most one write under way and one due, and a read queues behind each. */
export async function reloadOnceWritten(page: Page) {
  for (let write = 0; write < 2; write++)
    await page.evaluate(() => cobblewatt.app.db.read(async () => undefined));
  await page.reload();
}

/** From the ride to its summary. */
export async function endRide(page: Page) {
  await button(page, 'End').click();
  await button(page, 'End ride').click();
  await expect(page.getByRole('heading', { name: 'Metrics' })).toBeVisible();
}

/** From the summary to History. */
export async function saveRide(page: Page, name?: string) {
  if (name) await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/history$/);
}
