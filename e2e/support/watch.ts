import type { Page } from '@playwright/test';
import { button, expect, holdClock, onboard, passTime } from './test';

export const watchFace = (page: Page) => page.getByRole('region', { name: 'Watch' });

/** A phone with a rider, and a watch beside it on a clock that stands still. */
export async function openWatch(page: Page) {
  await onboard(page);
  await holdClock(page);
  await button(page, 'Show watch').click();
  await expect(watchFace(page).getByText('GPS good')).toBeVisible();
  return watchFace(page);
}

export async function turnCrown(page: Page, points: number) {
  await watchFace(page).hover();
  await page.mouse.wheel(0, points);
}

export async function startOnWatch(page: Page, seconds: number) {
  await button(watchFace(page), 'Start').click();
  await expect(button(watchFace(page), 'Lap')).toBeVisible();
  await passTime(page, seconds);
}

export async function pressControl(page: Page, name: string) {
  await button(watchFace(page), 'Controls').click();
  await button(watchFace(page), name).click();
}

export async function saveOnWatch(page: Page) {
  await pressControl(page, 'End');
  await button(watchFace(page), 'Save').click();
  await expect(button(watchFace(page), 'Start')).toBeVisible();
}
