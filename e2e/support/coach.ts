import type { Page } from '@playwright/test';
import { draftOf, ridden } from '../../dev/testing/ridden';
import { createFormatter } from '../../src/i18n/formatter';
import { mondayOf, shiftDate } from '../../src/utils/localDate';
import { button, passTime } from './test';

export const appToday = (page: Page): Promise<string> => page.evaluate(() => cobblewatt.app.today());

/** Moves the app's clock on to noon of that date, with no reload. */
export async function passUntil(page: Page, date: string) {
  await page.evaluate((noon) => {
    const { clock } = cobblewatt.controls;
    clock.shiftWallTime(new Date(noon).getTime() - clock.now());
  }, `${date}T12:00`);
  await passTime(page, 31);
}

export async function addSteadyRide(page: Page, date: string, minutes: number) {
  const draft = draftOf(`${date}T07:00Z`, ridden([60 * minutes, { powerW: 170 }]));
  await page.evaluate(async (ride) => void (await cobblewatt.app.rides.add(ride)), draft);
}

/** Four weeks of five rides, and then the Tuesday that opens a cycle, whose date it gives. */
export async function becomeRegularRider(page: Page) {
  const tuesday = shiftDate(mondayOf(await appToday(page)), 8);
  for (const weeksAgo of [4, 3, 2, 1])
    for (const day of [0, 1, 2, 4, 5]) await addSteadyRide(page, shiftDate(tuesday, day - 7 * weeksAgo), 80);
  await passUntil(page, tuesday);
  return tuesday;
}

/** In the event form, for a date within a month of the one shown. */
export async function pickDate(page: Page, field: 'Start date' | 'End date', date: string) {
  const opener = button(page, new RegExp(`^${field}`));
  const shown = Date.parse((await opener.getAttribute('aria-label')).split(', ')[1]);
  await opener.click();
  const sheet = page.getByRole('dialog', { name: field });
  await sheet.waitFor();
  const day = sheet.getByRole('button', { name: createFormatter('metric').date(date) });
  if ((await day.count()) === 0)
    await button(sheet, Date.parse(date) > shown ? 'Next month' : 'Previous month').click();
  await day.click();
}

export const weekBars = (page: Page) => page.getByRole('radio', { name: /^Week of/ });

export async function plannedWeeks(page: Page) {
  await weekBars(page).first().waitFor();
  const labels = await weekBars(page).evaluateAll((bars) => bars.map((bar) => bar.ariaLabel));
  return labels.map((label) => label.split(', ')).map(([, type, tss]) => ({ type, tss: parseInt(tss) }));
}
