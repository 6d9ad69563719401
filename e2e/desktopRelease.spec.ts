import { once } from 'node:events';
import { createServer } from 'node:http';
import { PRODUCTION_URL } from './support/addresses';
import { makeHideable } from './support/desktop';
import { listedRides } from './support/history';
import { endRide, liveFigure, openSetup, rideTimer, saveRide } from './support/ride';
import { importRoute, routeCard } from './support/routes';
import { button, expect, onboard, openTab, stat, test } from './support/test';
import { pairingSheet } from './support/trainer';
import { supplyWebBluetooth } from './support/webBluetooth';
import { importWorkout } from './support/workouts';

test.use({ baseURL: PRODUCTION_URL, viewport: { width: 1280, height: 800 } });

const storedForOffline = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** The production build at an address of its own, where a test can publish a new release. */
async function hostCopy() {
  let release = 1;
  const server = createServer(async (request, response) => {
    const original = await fetch(PRODUCTION_URL + request.url);
    response.writeHead(original.status, { 'content-type': original.headers.get('content-type') ?? '' });
    response.write(Buffer.from(await original.arrayBuffer()));
    response.end(request.url === '/sw.js' ? `\n// release ${release}` : '');
  }).listen(0, 'localhost');
  await once(server, 'listening');
  return {
    url: `http://localhost:${server.address().port}`,
    publish: () => release++,
    stop: () => server.close().closeAllConnections(),
  };
}

test('desktop: the production build is installable, and reloads offline with its data', async ({
  page,
  context,
}) => {
  await page.addInitScript(() => {
    const { persist } = StorageManager.prototype;
    StorageManager.prototype.persist = function () {
      window.askedToPersist = true;
      return persist.call(this);
    };
  });
  await onboard(page);
  await importRoute(page, 'Tremola');
  await storedForOffline(page);
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
  const browser = await context.newCDPSession(page);
  const { errors, data } = await browser.send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect([errors, manifest.display]).toEqual([[], 'standalone']);

  await browser.send('Network.clearBrowserCache');
  await context.setOffline(true);
  expect((await page.reload()).fromServiceWorker()).toBe(true);
  await expect(routeCard(page, 'Tremola')).toBeVisible();
  await importRoute(page, 'Furka');
  await page.goto('/');
  await openTab(page, 'Routes');
  await expect(routeCard(page, 'Furka')).toBeVisible();
  const fonts = await page.evaluate(() =>
    Promise.all([...document.fonts].map(async (font) => (await font.load()).family)),
  );
  expect(fonts).toEqual(expect.arrayContaining(['Barlow_800ExtraBold', 'ionicons']));

  const stored = await page.evaluate(async () => {
    const [name] = await caches.keys();
    return (await (await caches.open(name)).keys()).map(({ url }) => url);
  });
  expect(stored.filter((url) => !url.startsWith(PRODUCTION_URL))).toEqual([]);
  for (const part of ['.wasm', '/lap.', ...manifest.icons.map(({ src }) => src)])
    expect(stored).toContainEqual(expect.stringContaining(part));
});

test('desktop: a new release waits until the app has closed, and keeps its data', async ({
  page,
  context,
}) => {
  const site = await hostCopy();
  const isWaiting = (window) =>
    window.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);
  try {
    await onboard(page, { url: site.url });
    await importRoute(page, 'Tremola');
    await storedForOffline(page);
    site.publish();
    const running = await page.evaluateHandle(() => navigator.serviceWorker.controller);
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect.poll(() => isWaiting(page)).toBe(true);
    await importRoute(page, 'Furka');
    expect(await running.evaluate((worker) => worker === navigator.serviceWorker.controller)).toBe(true);
  } finally {
    site.stop();
  }

  await page.close();
  const newest = context.serviceWorkers().at(-1);
  await expect.poll(() => newest.evaluate(() => self.serviceWorker.state)).toBe('activated');
  const reopened = await context.newPage();
  await reopened.goto(`${site.url}/routes`);
  await expect(routeCard(reopened, 'Furka')).toBeVisible();
  expect(await isWaiting(reopened)).toBe(false);
});

test('desktop: a workout is ridden through Web Bluetooth, and keeps time in a hidden tab', async ({
  page,
}) => {
  const { rider, writes } = await supplyWebBluetooth(page);
  const setHidden = await makeHideable(page);
  const askedFor = (watts) =>
    expect
      .poll(
        () =>
          writes
            .getState()
            .log.map(({ words }) => words)
            .join(),
        { timeout: 60_000 },
      )
      .toContain(`${watts} W`);
  rider.setState({ powerW: 210, cadenceRpm: 90 });
  await onboard(page);
  await importWorkout(
    page,
    'Three steps',
    `<SteadyState Duration="600" Power="0.6"/>
     <SteadyState Duration="8" Power="0.8"/>
     <SteadyState Duration="600" Power="0.9"/>`,
  );
  await button(page, 'Start indoor').click();
  await button(page, 'Start ride').click();
  await button(pairingSheet(page), 'Add a device').click();
  await expect(pairingSheet(page).getByLabel(/^Smart Trainer Sim, Connected/)).toBeVisible();
  await button(pairingSheet(page), 'Done').click();
  await expect.poll(() => liveFigure(page, 'Power')).toBe(210);
  await askedFor(150);

  await button(page, /^Skip/).click();
  await setHidden(true);
  const hiddenAt = Date.now();
  await askedFor(225);
  const hiddenS = Math.floor((Date.now() - hiddenAt) / 1000);
  await setHidden(false);
  const [seconds, minutes] = (await rideTimer(page).innerText()).split(':').map(Number).reverse();
  expect(minutes * 60 + seconds).toBeGreaterThanOrEqual(hiddenS);

  await endRide(page);
  await saveRide(page);
  await listedRides(page).click();
  await expect(stat(page, 'Avg power 210 W')).toBeVisible();
  await expect(page.getByText('· Desktop')).toBeVisible();
});

test('desktop: a browser without Web Bluetooth says so, and offers a ride without power', async ({
  page,
}) => {
  await page.addInitScript(() => delete Navigator.prototype.bluetooth);
  await onboard(page);
  await openSetup(page, 'indoor');
  await expect(
    page.getByText('This browser cannot reach trainers or sensors. Use Chrome or Edge'),
  ).toBeVisible();
  await button(page, 'Start power-free').click();
  await expect(button(page, 'Lap')).toBeVisible();
});
