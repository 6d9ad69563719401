import type { Page } from '@playwright/test';
import { button, expect, inDevPanel } from './test';

/** Generated rides up to yesterday. A month holds every kind of ride, and loads five times as fast. */
export function loadSeason(page: Page, size: 'a month' | 'a season' | '3,000 rides' = 'a season') {
  return inDevPanel(page, async (panel) => {
    await button(panel, `Load ${size}`).click();
    await expect(panel.getByText('Sample rides added')).toBeVisible({ timeout: 180_000 });
  });
}

/** The rides in History's list, newest first. Each is a button whose name starts with the ride's. */
export const listedRides = (page: Page) => page.getByTestId('listed-ride');

/** Stores rides as an import would. Build them with `draftOf`. */
export const addRides = (page: Page, ...drafts) =>
  page.evaluate(async (all) => {
    await Promise.all(all.map((draft) => cobblewatt.app.rides.add(draft)));
  }, drafts);
