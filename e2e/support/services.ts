import type { Page } from '@playwright/test';
import { SERVICE_NAMES, type AccountView, type ServiceSwitches } from '../../dev/deliveries/services';
import type { Destination, ServiceId } from '../../src/domain/records/delivery';
import { button, expect, openTab } from './test';

const NAMES = { ...SERVICE_NAMES, health: 'Health store' };

/** A destination's card in Connected services, or its row under a ride's Uploads. */
export const destination = (page: Page, id: Destination) =>
  page.getByRole('group', { name: NAMES[id], exact: true });

/** Presses a Connect or Sign in again button, and gives the pop-up once it shows its test login. */
export async function openSignIn(page: Page, service: ServiceId) {
  const opener = button(page, new RegExp(`^(Connect|Sign in again), ${NAMES[service]}$`));
  const [popup] = await Promise.all([page.waitForEvent('popup'), opener.click()]);
  await expect(popup.getByText('Test login')).toBeVisible();
  return popup;
}

/** The app closes the pop-up as soon as it has the answer, which can be before the click is acknowledged. */
export async function leaveSignIn(popup: Page, choice: 'Sign in' | 'Cancel') {
  await button(popup, choice)
    .click()
    .catch((error) => (popup.isClosed() ? undefined : Promise.reject(error)));
  await expect.poll(() => popup.isClosed(), { timeout: 60_000 }).toBe(true);
}

/** From any screen that offers to connect the service. Each browser context gets an account of its own. */
export async function signIn(page: Page, service: ServiceId) {
  await leaveSignIn(await openSignIn(page, service), 'Sign in');
}

export async function openServices(page: Page) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Connected services' }).click();
}

/** From any tab, ending on Profile. */
export async function connectServices(page: Page, ...services: ServiceId[]) {
  await openServices(page);
  for (const service of services) {
    await signIn(page, service);
    await expect(destination(page, service).getByText('Connected', { exact: true })).toBeVisible();
  }
  await page.goBack();
}

/** What the stand-in holds for this browser's account, after changing its switches. */
export const serviceAccount = (
  page: Page,
  service: ServiceId,
  changes: Partial<ServiceSwitches> = {},
): Promise<AccountView> =>
  page.evaluate(([id, switches]) => cobblewatt.controls.deliveries.account(id, switches), [service, changes]);

export const allowHealthAccess = (page: Page) => page.evaluate(() => cobblewatt.app.healthAccess.request());

export const healthWorkouts = (page: Page) =>
  page.evaluate(() => cobblewatt.controls.deliveries.health.written.getState().workouts);
