import type { Page } from '@playwright/test';
import { SWITCHES_PATH, type Switches } from '../../dev/sync/switches';
import { test as base, button, expect, openTab, stat } from './test';

/** Adds `otherPage`: a second device, with storage of its own and a wide window. */
export const test = base.extend<{ otherPage: Page }>({
  async otherPage({ browser }, run) {
    const context = await browser.newContext({ viewport: { width: 1280, height: 800 } });
    const crashes = [];
    context.on('weberror', (failure) => crashes.push(failure.error()));
    await run(await context.newPage());
    await context.close();
    expect(crashes).toEqual([]);
  },
});

export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

/** From any tab. `page.goBack()` returns to Profile. */
export async function openDevices(page: Page) {
  await openTab(page, 'Profile');
  await button(page, /^Devices/).click();
}

export async function shownDigits(page: Page, name: 'Code' | 'Confirmation number') {
  const spoken = await page.getByRole('img', { name: new RegExp(`^${name} \\d`) }).getAttribute('aria-label');
  return spoken.replace(/\D/g, '');
}

export async function typeDigits(page: Page, name: 'Code' | 'Confirmation number', digits: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(digits);
  await page.keyboard.press('Enter');
}

/** From the joiner's number to its "Yes". */
export async function confirmLink(holder: Page, joiner: Page) {
  await typeDigits(holder, 'Confirmation number', await shownDigits(joiner, 'Confirmation number'));
  await expect(heading(holder, 'Linked')).toBeVisible();
  await button(joiner, 'Yes, it says Linked').click();
  await button(holder, 'Done').click();
}

/** Both must be on Devices, with the same profile and running clocks. They stay there, up to date. */
export async function linkPages(holder: Page, joiner: Page) {
  await button(holder, 'Show a code').click();
  await button(joiner, 'Enter a code').click();
  await typeDigits(joiner, 'Code', await shownDigits(holder, 'Code'));
  await confirmLink(holder, joiner);
  await button(joiner, 'Done').click();
  for (const page of [holder, joiner]) await expect(heading(page, 'Up to date')).toBeVisible();
}

/** On Devices: syncs each in turn, to the end. */
export async function syncNow(...pages: Page[]) {
  for (const page of pages) {
    await Promise.all([page.waitForResponse(/\/sync\/changes/), button(page, 'Sync now').click()]);
    await expect(button(page, 'Sync now')).not.toHaveAttribute('aria-busy', 'true');
    await expect(stat(page, 'Pending changes 0')).toBeVisible();
  }
}

/** On Devices: gives the dev server's switches for this page's group alone, since tests share that server. */
export async function groupSwitches(page: Page) {
  const [request] = await Promise.all([
    page.waitForRequest(/\/sync\/changes/),
    button(page, 'Sync now').click(),
  ]);
  const headers = { authorization: request.headers().authorization };
  return (params: Partial<Switches>) =>
    page.request.put(new URL(SWITCHES_PATH, request.url()).href, { params, headers, failOnStatusCode: true });
}
