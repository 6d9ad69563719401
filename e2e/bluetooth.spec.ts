import { readFileSync } from 'node:fs';
import {
  button,
  expect,
  expectAccessible,
  holdClock,
  inDevPanel,
  onboard,
  openTab,
  passTime,
  test,
} from './support/test';
import { pairingSheet, pairInSheet, setRider, switchTrainer } from './support/trainer';

const choice = (page, group: string, name: string) =>
  page.getByRole('radiogroup', { name: group }).getByRole('radio', { name, exact: true });
const flip = (page, name: string) => inDevPanel(page, (panel) => panel.getByRole('switch', { name }).click());

async function handshakesInLog(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export Bluetooth log').click(),
  ]);
  return readFileSync(await download.path(), 'utf8').match(/trainer < 2AD9 80 00 01/g).length;
}

test.beforeEach(async ({ page }) => {
  await onboard(page);
  await holdClock(page);
  await openTab(page, 'Profile');
  await button(page, /^Trainer and sensors/).click();
});

test('a rider pairs four devices, tunes them, and finds it all again after a reload', async ({ page }) => {
  await setRider(page, { powerW: 210, cadenceRpm: 90, heartRateBpm: 140 });
  await expect(page.getByText('Nothing paired yet')).toBeVisible();
  await button(page, 'Pair devices').click();
  await expect(button(page, 'Pair Heart Strap Sim')).toBeVisible();
  await expectAccessible(page);
  await pairInSheet(page, ['trainer', 'strap', 'powerMeter', 'speedCadence']);
  await expect(page.getByLabel(/^Heart Strap Sim, Connected, Battery 85%, 140\sbpm/)).toBeVisible();
  await expect(page.getByText('Battery low, 12%')).toBeVisible();

  const choices = [
    ['Power source', 'Smart Trainer Sim'],
    ['Gradient difficulty', '50%'],
    ['Road feel', 'Strong'],
  ];
  for (const [group, name] of choices) await choice(page, group, name).click();
  await page.getByLabel('Circumference').fill('21');
  await button(page, 'Save wheel size').click();
  await expect(page.getByText('Enter a value from 900 to 2500 mm.')).toBeVisible();
  await page.getByLabel('Circumference').fill('2 136 mm');
  await button(page, 'Save wheel size').click();
  await button(page, 'Forget Speed Cadence Sim').click();
  await button(page, 'Forget').click();
  await expectAccessible(page);
  expect(await handshakesInLog(page)).toBe(1);

  await page.reload();
  await expect(page.getByLabel(/^Smart Trainer Sim, Connected, FTMS, 210\sW, 90\srpm/)).toBeVisible();
  await expect(page.getByText('Speed Cadence Sim')).toBeHidden();
  for (const [group, name] of [...choices, ['Tyre size', '700 × 28']])
    await expect(choice(page, group, name)).toBeChecked();

  await flip(page, 'Trainer on');
  await expect(page.getByText('Trainer lost')).toBeVisible();
  await switchTrainer(page, true);
  await passTime(page, 3);
  await expect(page.getByText('Trainer lost')).toBeHidden();

  expect(await handshakesInLog(page)).toBe(3);
});

test('the pairing sheet says when Bluetooth is denied or off', async ({ page }) => {
  async function expectBlocked(reason: string) {
    await button(page, 'Pair devices').click();
    await expect(pairingSheet(page).getByText(reason)).toBeVisible();
    await expect(button(page, 'Pair Smart Trainer Sim')).toBeHidden();
    await button(page, 'Done').click();
  }
  await flip(page, 'Deny Bluetooth');
  await expectBlocked('Bluetooth is not allowed');
  await flip(page, 'Deny Bluetooth');
  await flip(page, 'Bluetooth on');
  await expectBlocked('Bluetooth is off');
});
