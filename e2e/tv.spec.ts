import { playDevice } from './support/desktop';
import { listedRides } from './support/history';
import { enterNumber, expectRingOn, select, steerTo } from './support/remote';
import { rideTimer } from './support/ride';
import { importRoute, routeCard } from './support/routes';
import { heading, openDevices, shownDigits, test, typeDigits } from './support/sync';
import { button, expect, expectAccessible, holdClock, onboard, passTime, stat } from './support/test';
import { pairingSheet, setRider } from './support/trainer';

test.use({ viewport: { width: 1920, height: 1080 } });
test.beforeEach(async ({ page }) => {
  await playDevice(page, 'tv');
  await page.goto('/');
});

const tab = (page, name) => page.getByRole('tab', { name });
const back = (page) => page.keyboard.press('Escape');

test('tv: from first launch to a saved indoor ride with four arrows, Select and Back', async ({ page }) => {
  await enterNumber(page, 'Weight', '72.5');
  await enterNumber(page, 'FTP', '250');
  await enterNumber(page, 'Max HR', '190');
  await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue('72.5');
  await expectAccessible(page);
  await select(button(page, 'Continue'));
  await expect(button(page, 'Skip')).toBeVisible();
  await select(button(page, 'Continue'));

  await select(button(page, 'Start indoor'));
  await expect(button(page, 'Start ride')).toBeVisible();
  await back(page);
  await expectRingOn(button(page, 'Start indoor'));
  await expect(button(page, 'Start outdoor')).toHaveCount(0);
  await page.keyboard.press('Enter');

  await setRider(page, { powerW: 200 });
  await select(button(page, 'Start ride'));
  await select(button(pairingSheet(page), 'Pair Smart Trainer Sim'));
  await expect(pairingSheet(page).getByLabel(/^Smart Trainer Sim, Connected/)).toBeVisible();
  await holdClock(page);
  await select(button(pairingSheet(page), 'Done'));
  await steerTo(button(page, 'Lap'));
  await passTime(page, 60);
  await page.keyboard.press('Enter');
  await select(button(page, 'Pause'));
  await expectRingOn(button(page, 'Resume'));
  await passTime(page, 20);
  await page.keyboard.press('Enter');
  await passTime(page, 60);
  await expect(rideTimer(page)).toHaveText(/2:00$/);

  await select(button(page, 'End'));
  const question = page.getByRole('dialog');
  await expect(question).toBeVisible();
  for (const arrow of ['Down', 'Down', 'Down', 'Right', 'Up', 'Up', 'Up', 'Left']) {
    await page.keyboard.press(`Arrow${arrow}`);
    await expect(question.locator('button:focus')).toHaveCount(1);
  }
  await back(page);
  await expectRingOn(button(page, 'End'));
  await page.keyboard.press('Enter');
  await select(button(question, 'End ride'));

  await expect(stat(page, 'NP 200 W')).toBeVisible();
  await select(button(page, 'Save'));
  await expect(listedRides(page)).toHaveCount(1);
  await select(listedRides(page).getByRole('button'));
  await expect(page.getByText(/\bTV\b/).filter({ visible: true })).toBeVisible();
  await expect(button(page, 'Export')).toHaveCount(0);
});

test('tv: a remote links the TV at first launch, and its routes arrive', async ({
  page: tv,
  otherPage: phone,
}) => {
  await onboard(phone);
  await importRoute(phone, 'Tremola');
  await openDevices(phone);
  await select(button(tv, 'I have Cobblewatt on another device'));
  await button(phone, 'Show a code').click();
  const sheet = tv.getByRole('dialog');
  await expect(sheet).toBeVisible();
  await enterNumber(tv, 'Code', await shownDigits(phone, 'Code'));
  await select(button(sheet, 'Continue'));
  await typeDigits(phone, 'Confirmation number', await shownDigits(tv, 'Confirmation number'));
  await select(button(sheet, 'Yes, it says Linked'));

  await select(tab(tv, 'Routes'));
  await select(routeCard(tv, 'Tremola'));
  await expect(heading(tv, 'Tremola')).toBeVisible();
  await steerTo(button(tv, 'Start indoor'));
  await expect(button(tv, /GPX|Start outdoor/)).toHaveCount(0);
});
