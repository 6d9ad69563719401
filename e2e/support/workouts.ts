import type { Page } from '@playwright/test';
import { zwoOf } from '../../dev/workouts/examples';
import { button, chooseFiles, expect, openTab } from './test';

export const targetStrip = (page: Page) => page.getByRole('region', { name: 'Workout target' });

/** A workout's card in the library or the picker. */
export const workoutCard = (scope, name: string) => scope.getByRole('button').filter({ hasText: name });

export async function openWorkouts(page: Page) {
  await openTab(page, 'Profile');
  await button(page, /^Workouts/).click();
}

/** Imports a ZWO file with these blocks, and opens it. */
export async function importWorkout(page: Page, name: string, blocks: string) {
  await openWorkouts(page);
  const content = zwoOf(blocks, `<name>${name}</name>`);
  await chooseFiles(page, button(page, 'Import workout'), { name: 'workout.zwo', content });
  await workoutCard(page, name).filter({ hasText: 'TSS' }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}
