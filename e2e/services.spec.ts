import { PRODUCTION_URL } from './support/addresses';
import { listedRides } from './support/history';
import { endRide, openSetup, saveRide, startIndoorRide, startRide } from './support/ride';
import { importRoute, previewRoute, routeCard } from './support/routes';
import {
  allowHealthAccess,
  connectServices,
  destination,
  healthWorkouts,
  leaveSignIn,
  openServices,
  openSignIn,
  serviceAccount,
  signIn,
} from './support/services';
import {
  button,
  expect,
  expectAccessible,
  inDevPanel,
  onboard,
  openTab,
  passTime,
  test,
} from './support/test';

// The browser logs each request that fails, and these tests make some fail.
test.use({ allowedErrors: /Failed to load resource/ });

const uploadSwitch = (page, name) => page.getByRole('switch', { name, exact: true });

async function rideToSummary(page, options = {}) {
  await startIndoorRide(page, options);
  await passTime(page, 40);
  await endRide(page);
}

test('acceptance 10: uploads of a ride saved offline are pending, and done after reconnecting', async ({
  page,
  context,
}) => {
  await onboard(page);
  await allowHealthAccess(page);
  await connectServices(page, 'activity_a', 'activity_b');
  await rideToSummary(page);
  await context.setOffline(true);
  for (const name of ['Chainletter', 'Wattledger', 'Health store'])
    await expect(uploadSwitch(page, name)).toBeChecked();
  await saveRide(page, 'In the air');

  await expect(listedRides(page)).toContainText('Upload pending');
  await listedRides(page).click();
  for (const service of ['activity_a', 'activity_b'])
    await expect(destination(page, service)).toContainText(/Offline.*Pending/);
  await expect(destination(page, 'health')).toContainText('Done');
  await expect(destination(page, 'route_service')).toContainText('Off');
  await expectAccessible(page);

  await context.setOffline(false);
  for (const service of ['activity_a', 'activity_b']) {
    await expect(destination(page, service)).toContainText('Done');
    expect((await serviceAccount(page, service)).activities).toMatchObject([{ name: 'In the air' }]);
  }
});

test('a rider signs in, imports a route, rides it, and the upload arrives with its bike and type', async ({
  page,
}) => {
  test.slow();
  await onboard(page);
  await connectServices(page, 'activity_a', 'activity_b');
  await openTab(page, 'Routes');
  await button(page, 'Import from route service').click();
  await signIn(page, 'route_service');
  await page.getByRole('checkbox', { name: 'Millstone Classic' }).click();
  await button(page, 'Show more routes').click();
  await page.getByRole('checkbox', { name: 'Lakeside Commute' }).click();
  await expectAccessible(page);
  await button(page, 'Import 2 routes').click();
  await expect(routeCard(page, 'Millstone Classic')).toContainText('Cobbles');

  await button(page, 'Import from route service').click();
  await expect(page.getByText('Imported', { exact: true })).toBeVisible();
  await button(page, 'Select all').click();
  await button(page, 'Import 3 routes').click();
  await expect(routeCard(page, 'Cobbled Prologue')).toBeVisible();
  await expect(routeCard(page, 'Millstone Classic')).toHaveCount(1);

  await rideToSummary(page, { route: 'Millstone Classic' });
  await page.getByRole('radio', { name: 'Gravel', exact: true }).click();
  await button(page, /^Add (a )?bike/).click();
  await page.getByRole('dialog').getByLabel('Name').fill('Old Faithful');
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(page.getByRole('radio', { name: 'Old Faithful' })).toBeChecked();
  await uploadSwitch(page, 'Wattledger').click();
  await uploadSwitch(page, 'Lanefinder').click();
  await saveRide(page);

  await listedRides(page).click();
  for (const service of ['activity_a', 'route_service']) {
    await expect(destination(page, service)).toContainText('Done');
    expect((await serviceAccount(page, service)).activities).toMatchObject([
      {
        bike_name: 'Old Faithful',
        ride_type: 'gravel',
        sport_type: 'VirtualRide',
        trainer: 'true',
        file: { sport: expect.stringContaining('virtual') },
      },
    ]);
  }
  expect((await serviceAccount(page, 'activity_b')).received).toEqual([]);
  await button(page, 'Allow access, Health store').click();
  await expect(destination(page, 'health')).toContainText('Done');
  expect(await healthWorkouts(page)).toMatchObject([{ isIndoor: true }]);
  await inDevPanel(page, async (panel) => {
    await expect(panel.getByText('Chainletter: 1 uploaded')).toBeVisible();
    await expect(panel.getByText('Health store: 1 written')).toBeVisible();
  });
});

test('a rider gets past a cancelled sign-in, a refusal and an expired sign-in, then disconnects', async ({
  page,
}) => {
  await onboard(page);
  await openServices(page);
  const popup = await openSignIn(page, 'activity_b');
  await popup.getByLabel('Password').fill('wrong');
  await button(popup, 'Sign in').click();
  await expect(popup.getByRole('alert')).toBeVisible();
  await leaveSignIn(popup, 'Cancel');
  await expect(destination(page, 'activity_b')).toContainText('Not connected');
  await page.goBack();

  await connectServices(page, 'activity_b');
  await serviceAccount(page, 'activity_b', { fault: 'refuse' });
  await rideToSummary(page);
  await saveRide(page);
  await expect(listedRides(page)).toContainText('Upload failed');
  await page.reload();
  await listedRides(page).click();
  await expect(destination(page, 'activity_b')).toContainText(/Your account is full.*Failed/);

  await serviceAccount(page, 'activity_b', { fault: 'unauthorized' });
  await button(page, 'Retry, Wattledger').click();
  await signIn(page, 'activity_b');
  await expect(destination(page, 'activity_b')).toContainText('Done');

  await page.goto('/settings/services');
  await button(page, 'Disconnect, Wattledger').click();
  await button(page.getByRole('dialog'), 'Disconnect').click();
  await expect(destination(page, 'activity_b')).toContainText('Not connected');
  expect(await serviceAccount(page, 'activity_b')).toBeNull();
  await expectAccessible(page);
  await button(page, 'What leaves this device').click();
  await expect(page.getByRole('heading', { name: 'Google Maps' })).toBeVisible();
  await expectAccessible(page);
});

test('with nothing connected and no map key, the production build asks no other origin', async ({
  page,
  context,
}) => {
  const origins = new Set();
  const note = (url) => /^(http|ws)/.test(url) && origins.add(new URL(url).origin);
  context.on('request', (request) => note(request.url()));
  page.on('websocket', (socket) => note(socket.url()));
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 47, longitude: 8, accuracy: 5 });

  await onboard(page, { url: PRODUCTION_URL });
  await importRoute(page, 'Quarry Lane');
  await previewRoute(page, 'Quarry Lane');
  await page.goBack();

  await openSetup(page, 'outdoor');
  await startRide(page);
  for (let second = 1; second <= 6; second++) {
    await page.waitForTimeout(1000);
    await context.setGeolocation({ latitude: 47 + second * 0.00008, longitude: 8, accuracy: 5 });
  }
  await endRide(page);
  await saveRide(page);
  await listedRides(page).click();
  await expect(destination(page, 'health')).toContainText('Waiting for a linked phone');
  await page.goBack();

  await openTab(page, 'Plan');
  await openTab(page, 'Profile');
  await expect(page.getByText('There is nothing to buy or unlock.')).toBeVisible();
  await openServices(page);
  await expect(page.getByText('does not include this service')).toHaveCount(3);
  await button(page, 'What leaves this device').click();
  await expect(page.getByRole('heading', { name: 'Google Maps' })).toBeVisible();
  expect([...origins]).toEqual([PRODUCTION_URL]);
});
