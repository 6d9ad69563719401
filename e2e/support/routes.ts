import type { Page } from '@playwright/test';
import { gpxOf, road } from '../../dev/routes/roads';
import { button, chooseFiles, expect, openTab } from './test';

/** Flat and paved for 1.2 km, then flat gravel for 1.8 km. */
export const PAVED_THEN_GRAVEL = road([
  { lengthM: 1200, surface: 'paved' },
  { lengthM: 1800, surface: 'gravel' },
]);

/** A route's card in the Routes tab or the route picker. */
export const routeCard = (scope, name: string) =>
  scope.getByRole('button', { name }).filter({ hasText: '·' });

/** Imports through the Routes tab, and stays there. */
export async function importRoute(page: Page, name: string, points = PAVED_THEN_GRAVEL) {
  await openTab(page, 'Routes');
  await chooseFiles(page, button(page, 'Import GPX'), { name: 'route.gpx', content: gpxOf(name, points) });
  await expect(routeCard(page, name)).toBeVisible();
}

/** Opens Preview, which has "Start indoor", "Start outdoor" and "Rehearse". */
export async function previewRoute(page: Page, name: string) {
  await openTab(page, 'Routes');
  await routeCard(page, name).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

export async function deleteRoute(page: Page, name: string) {
  await previewRoute(page, name);
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(button(page, 'Import GPX')).toBeVisible();
  await expect(routeCard(page, name)).toHaveCount(0);
}
