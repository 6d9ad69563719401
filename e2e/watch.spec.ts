import { seededRandom } from '../dev/seededRandom';
import { listedRides } from './support/history';
import { button, expect, expectAccessible, openTab, passTime, stat, test } from './support/test';
import { openWatch, pressControl, saveOnWatch, startOnWatch, turnCrown } from './support/watch';

test.use({ viewport: { width: 780, height: 844 }, hasTouch: true });

const ridesOnPhone = (page) =>
  page.evaluate(async () => {
    const rows = await cobblewatt.app.db.all('SELECT id FROM rides ORDER BY start_at');
    return Promise.all(rows.map(({ id }) => cobblewatt.app.rides.get(id)));
  });

test('watch: a whole enduro ride with a power meter survives a kill and reaches the phone', async ({
  page,
}) => {
  const watch = await openWatch(page);
  await page.evaluate(async () => {
    const { controls } = await cobblewatt.controls.companion.watch();
    controls.bluetooth.rider.setState({ powerW: 200 });
    controls.watch.wrist.setState({ heartRateBpm: 160 });
  });
  await expectAccessible(page);
  await button(watch, 'Ride type: Road').click();
  await watch.getByRole('radio', { name: 'Enduro' }).click();
  await button(watch, 'Sensors').click();
  await watch.getByRole('button', { name: /^Pair/ }).filter({ hasText: 'Power meter' }).click();
  await passTime(page, 3);
  await expect(button(watch, /, Connected$/)).toBeVisible();
  await expectAccessible(page);
  await button(watch, 'Back').click();

  await startOnWatch(page, 40);
  await expect(stat(watch, 'Time 0:40, Liaison 1 · 0:40')).toBeVisible();
  await expect(stat(watch, 'Speed 25.2 km/h')).toBeInViewport();
  await expect(stat(watch, 'Heart rate 160 bpm Z4').first()).toBeInViewport();
  await turnCrown(page, 100);
  await expect(stat(watch, 'Power 200 W Z3')).toBeInViewport();
  await expectAccessible(page);
  await button(watch, 'Lap').click();
  await expect(watch.getByRole('alert')).toContainText('Liaison 1');
  await passTime(page, 20);
  await expect(stat(watch, 'Time 1:00, Stage 1 · 0:20')).toBeVisible();
  await button(watch, 'Lap').click();
  await pressControl(page, 'Pause');
  await passTime(page, 10);
  await expect(stat(watch, 'Time 1:00, Paused')).toBeVisible();

  await page.evaluate(async () => {
    const { launched } = await cobblewatt.controls.companion.watch();
    await launched.store.getState().app.db.read(async () => undefined);
  });
  await page.reload();
  await expect(watch.getByText('Ride recovered')).toBeVisible();
  await button(watch, 'Resume').click();
  await passTime(page, 15);
  await pressControl(page, 'End');
  await expect(stat(watch, 'Duration 1:15')).toBeVisible();
  await expectAccessible(page);
  await button(watch, 'Save').click();

  await openTab(page, 'History');
  await expect(listedRides(page)).toHaveCount(1);
  expect(await ridesOnPhone(page)).toMatchObject([
    {
      ...{ device: 'watch', type: 'enduro', durationS: 75, avgHr: 160, maxPowerW: 200, tssSource: 'power' },
      laps: [{ label: 'liaison' }, { label: 'stage' }],
    },
  ]);
});

test('watch: 500 random touches in Wet Mode change nothing, and the crown unlocks', async ({ page }) => {
  const watch = await openWatch(page);
  await startOnWatch(page, 10);
  await pressControl(page, 'Wet Mode');
  await expect(stat(watch, 'Time 0:10, Lap 1 · 0:10')).toBeVisible();
  const before = await watch.ariaSnapshot();

  const { x, y, width } = await watch.boundingBox();
  const random = seededRandom(9);
  function raindrop() {
    const [radius, angle] = [(Math.sqrt(random.uniform()) * width) / 2, random.uniform(0, 2 * Math.PI)];
    return [{ x: x + width / 2 + radius * Math.cos(angle), y: y + width / 2 + radius * Math.sin(angle) }];
  }
  await watch.evaluate((face) => {
    globalThis.touchCount = 0;
    face.parentElement.addEventListener('touchstart', () => globalThis.touchCount++, true);
  });
  const input = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => input.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (let drop = 0; drop < 500; drop++) {
    const isSwipe = random.uniform() < 0.3;
    await Promise.all([
      touch('touchStart', raindrop()),
      isSwipe && touch('touchMove', raindrop()),
      touch('touchEnd', []),
    ]);
  }
  await expect.poll(() => page.evaluate(() => globalThis.touchCount)).toBe(500);
  expect(await watch.ariaSnapshot()).toBe(before);
  await expect(stat(watch, 'Speed 25.2 km/h')).toBeInViewport({ ratio: 0.9 });
  await passTime(page, 10);
  await expect(stat(watch, 'Time 0:20, Lap 1 · 0:20')).toBeVisible();

  await turnCrown(page, 210);
  await expect(watch.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '50');
  await expectAccessible(page);
  await turnCrown(page, 210);
  await expect(button(watch, 'Lap')).toBeVisible();
  await expect(stat(watch, 'Speed 25.2 km/h')).toBeInViewport({ ratio: 0.9 });
});

test('watch: two rides recorded out of contact arrive once each, though an acknowledgement is lost', async ({
  page,
}) => {
  const watch = await openWatch(page);
  await page.evaluate(() => cobblewatt.app.healthAccess.request());
  const contact = page.getByRole('switch', { name: 'Phone contact' });
  const loss = page.getByRole('switch', { name: 'Lose the next acknowledgement' });
  await contact.click();
  for (const seconds of [20, 30]) {
    await startOnWatch(page, seconds);
    await saveOnWatch(page);
  }
  await page.reload();
  await expect(watch.getByText('2 rides waiting for your phone')).toBeVisible();
  expect(await ridesOnPhone(page)).toEqual([]);

  await loss.click();
  await expect(loss).toBeChecked();
  await contact.click();
  await expect(loss).not.toBeChecked();
  await expect(watch.getByText(/waiting for your phone/)).toBeHidden();
  await openTab(page, 'History');
  await expect(listedRides(page)).toHaveCount(2);
  expect(await ridesOnPhone(page)).toMatchObject([{ durationS: 20 }, { durationS: 30 }]);
  const workouts = await page.evaluate(async () => {
    await cobblewatt.app.deliveries.flush();
    return cobblewatt.controls.deliveries.health.written.getState().workouts;
  });
  expect(workouts).toHaveLength(2);
});

test('watch: it explains a refused location, and takes its units from the phone', async ({ page }) => {
  const watch = await openWatch(page);
  await page.getByRole('switch', { name: 'Deny location' }).click();
  await passTime(page, 7);
  await expect(watch.getByText('Location needed')).toBeVisible();
  await page.getByRole('switch', { name: 'Deny location' }).click();
  await page.getByRole('switch', { name: 'Deny heart rate' }).click();
  await page.evaluate(() => cobblewatt.app.preferences.setState({ units: 'imperial' }));
  await passTime(page, 4);
  await startOnWatch(page, 10);
  await expect(stat(watch, 'Speed 15.7 mph')).toBeVisible();
  await expect(stat(watch, 'Heart rate – bpm').first()).toBeVisible();
});
