import { road } from '../dev/routes/roads';
import { createScratchDatabase } from '../dev/sync/scratchDatabase';
import { startServerProcess } from '../dev/sync/serverProcess';
import { listedRides } from './support/history';
import { endRide, saveRide, startIndoorRide } from './support/ride';
import { deleteRoute, importRoute, previewRoute, routeCard } from './support/routes';
import {
  test,
  confirmLink,
  groupSwitches,
  heading,
  linkPages,
  openDevices,
  shownDigits,
  syncNow,
  typeDigits,
} from './support/sync';
import { button, expect, expectAccessible, onboard, openTab, passTime, stat } from './support/test';

const cleanups = [];
test.afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

async function startRealServer() {
  const database = await createScratchDatabase();
  cleanups.push(database.drop);
  const server = await startServerProcess({ DATABASE_URL: database.url });
  cleanups.push(server.stop);
  return { ...server, dump: database.dump };
}

// The browser logs every request that fails, and these tests make some fail.
test.use({ allowedErrors: /^Failed to load resource/ });

async function chooseServer(page, address) {
  await button(page, /^Sync server/).click();
  await page.getByLabel('Server address').fill(address);
  await button(page, 'Save').click();
}

async function renameRoute(page, name, newName) {
  await previewRoute(page, name);
  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(newName);
  await button(page, 'Save').click();
  await expect(heading(page, newName)).toBeVisible();
}

const setAirplaneMode = (page, isOn) =>
  page.evaluate((state) => cobblewatt.controls.airplaneMode.setState(state), { isOn });

test('two browsers on the real server share a ride and offline edits, and its database can read none of it', async ({
  page: phone,
  otherPage: desktop,
}) => {
  test.slow();
  const realServer = await startRealServer();
  const both = [phone, desktop];
  const start = { lat: 46.558123, lon: 8.561987, elevationM: 2100 };
  await Promise.all(both.map((page) => onboard(page)));
  for (const name of ['Tremola', 'Furka', 'Grimsel'])
    await importRoute(phone, name, road([{ lengthM: 2000 }], { start }));
  for (const page of both) {
    await openDevices(page);
    await chooseServer(page, realServer.url);
  }
  await linkPages(phone, desktop);

  await phone.goBack();
  await startIndoorRide(phone, { route: 'Tremola' });
  await passTime(phone, 70);
  await endRide(phone);
  await saveRide(phone, 'Cobbles before breakfast');
  await openDevices(phone);
  await syncNow(phone, desktop);
  for (const page of both) await page.goBack();
  await openTab(desktop, 'History');
  await expect(listedRides(desktop)).toContainText(['Cobbles before breakfast']);

  for (const page of both) await setAirplaneMode(page, true);
  await renameRoute(desktop, 'Furka', 'Oberalp');
  await renameRoute(desktop, 'Tremola', 'Gotthard');
  await deleteRoute(phone, 'Tremola');
  await renameRoute(phone, 'Grimsel', 'Susten');
  await phone.goBack();
  for (const page of both) await openDevices(page);
  await expect(heading(phone, 'Not synced')).toBeVisible();
  await expect(stat(phone, /^Pending changes [1-9]/)).toBeVisible();

  for (const page of both) await setAirplaneMode(page, false);
  for (const page of both) await expect(heading(page, 'Up to date')).toBeVisible();
  await syncNow(phone, desktop);
  for (const page of both) {
    await page.goBack();
    await openTab(page, 'Routes');
    for (const name of ['Oberalp', 'Susten']) await expect(routeCard(page, name)).toBeVisible();
    for (const name of ['Tremola', 'Gotthard']) await expect(routeCard(page, name)).toHaveCount(0);
    await openTab(page, 'History');
    await expect(listedRides(page)).toContainText(['Cobbles before breakfast']);
  }

  const kept = Buffer.concat([await realServer.dump(), Buffer.from(realServer.output())]);
  const coordinates = [start.lat, start.lon].flatMap((degrees) => [
    String(degrees),
    ...[1e6, 1e7].map((scale) => Buffer.from(Int32Array.of(Math.round(degrees * scale)).buffer)),
  ]);
  expect(kept.length).toBeGreaterThan(4000);
  expect(
    ['Cobbles', 'Tremola', 'Oberalp', '"route"', ...coordinates].filter((planted) => kept.includes(planted)),
  ).toEqual([]);
});

test('a new device links from its first screen, and needs no profile typed', async ({ page, otherPage }) => {
  await Promise.all([onboard(otherPage, { weight: '68' }), page.goto('/')]);
  await openDevices(otherPage);
  await button(otherPage, 'Show a code').click();
  await button(page, 'I have Cobblewatt on another device').click();
  await typeDigits(page, 'Code', await shownDigits(otherPage, 'Code'));
  await confirmLink(otherPage, page);
  await openTab(page, 'Profile');
  await expect(page.getByText(/68.0\skg · FTP 250\sW/)).toBeVisible();
});

test('a rider gets past a wrong code and a wrong number, chooses a profile, and removes a lost device', async ({
  page: phone,
  otherPage: desktop,
}) => {
  await Promise.all([onboard(phone, { weight: '61', ftp: '180' }), onboard(desktop)]);
  for (const page of [phone, desktop]) await openDevices(page);
  await expectAccessible(phone);
  await chooseServer(phone, 'http://sync.invalid');
  await expect(phone.getByText('The address must start with https://')).toBeVisible();
  await button(phone, 'Close').click();
  await button(phone, 'Discard').click();

  await button(desktop, 'Show a code').click();
  const code = await shownDigits(desktop, 'Code');
  await expect(desktop.getByText(/expires in 9:/)).toBeVisible();
  await expectAccessible(desktop);
  await button(phone, 'Enter a code').click();
  const mistyped = (digits) => `${(Number(digits[0]) + 1) % 10}${digits.slice(1)}`;
  await typeDigits(phone, 'Code', mistyped(code));
  await expect(phone.getByText('This code is wrong or has expired')).toBeVisible();
  await expectAccessible(phone);
  await typeDigits(phone, 'Code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await typeDigits(desktop, 'Confirmation number', mistyped(await shownDigits(phone, 'Confirmation number')));
  for (const page of [phone, desktop])
    await expect(page.getByText('The numbers did not match')).toBeVisible();

  await button(desktop, 'Start again').click();
  await typeDigits(phone, 'Code', await shownDigits(desktop, 'Code'));
  await confirmLink(desktop, phone);
  await button(phone, 'Done').click();
  await expect(stat(phone, 'FTP 180 W')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Keep the other device’s').click();
  await expect(heading(phone, 'Up to date')).toBeVisible();

  const flip = await groupSwitches(phone);
  await flip({ fault: 'unavailable' });
  await button(phone, 'Rename this device').click();
  await phone.getByRole('textbox', { name: 'Name' }).fill('Jersey pocket');
  await button(phone, 'Save').click();
  await expect(phone.getByText('The sync server is having trouble.')).toBeVisible();
  await flip({ fault: 'none' });
  await syncNow(phone, desktop);

  await button(desktop, 'Remove Jersey pocket').click();
  await button(desktop, 'Remove device').click();
  await expect(button(phone, 'Link again')).toBeVisible();
  await button(phone, 'Leave the group').click();
  await button(phone, 'Leave').click();
  await expect(heading(phone, 'Your rides on every device')).toBeVisible();
  await phone.goBack();
  await expect(phone.getByText(/75.0\skg · FTP 250\sW/)).toBeVisible();
});
