import { road } from '../dev/routes/roads';
import { PRODUCTION_URL } from './support/addresses';
import { setGps, setLocationPermission } from './support/gps';
import {
  endRide,
  liveFigure,
  notice,
  openSetup,
  rideTimer,
  saveRide,
  startOutdoorRide,
} from './support/ride';
import { importRoute, routeCard } from './support/routes';
import {
  button,
  expect,
  expectAccessible,
  holdClock,
  onboard,
  openTab,
  passTime,
  stat,
  test,
} from './support/test';

const cues = (page) => page.evaluate(() => cobblewatt.controls.cues.getState().played);

test.describe(() => {
  test.beforeEach(async ({ page }) => {
    await onboard(page);
    await holdClock(page);
    await setGps(page, { speedMs: 5 });
  });

  test('acceptance 6: a stop of 3 s pauses with overlay, sound and haptic, and 2.5 m/s resumes', async ({
    page,
  }) => {
    await startOutdoorRide(page);
    await passTime(page, 30);
    await expect(stat(page, 'Speed 18.0 km/h')).toBeVisible();
    await expectAccessible(page);
    await setGps(page, { isStopped: true });
    await passTime(page, 2);
    await expect(notice(page, 'Auto-paused')).toBeHidden();
    await passTime(page, 1);
    await expect(notice(page, 'Auto-paused')).toBeVisible();
    expect(await cues(page)).toEqual(['pause']);
    await passTime(page, 60);
    await expect(rideTimer(page)).toHaveText('0:33');

    await setGps(page, { isStopped: false, speedMs: 2.5 });
    await passTime(page, 3);
    await expect(notice(page, 'Auto-paused')).toBeHidden();
    expect(await cues(page)).toEqual(['pause', 'resume']);

    await setGps(page, { isStopped: true });
    await passTime(page, 5);
    await button(page, 'Stay paused').click();
    await setGps(page, { isStopped: false, speedMs: 5 });
    await passTime(page, 30);
    await expect(notice(page, 'Nothing is recorded until you resume')).toBeVisible();
  });

  test('acceptance 7: in a GPS outage speed reads 0 after 5 s, and no line spans the gap', async ({
    page,
  }) => {
    await startOutdoorRide(page);
    await passTime(page, 15);
    await page.getByRole('radio', { name: '2D' }).click();
    const track = page.getByTestId('map-track');
    await expect(track).toHaveAttribute('d', /^M[^M]+$/);
    await setGps(page, { isOutage: true });
    await passTime(page, 5);
    await expect(stat(page, 'Speed 0.0 km/h')).toBeVisible();
    await passTime(page, 5);
    await expect(notice(page, 'No GPS')).toBeVisible();
    await expect(rideTimer(page)).toHaveText('0:25');

    await setGps(page, { isOutage: false });
    await passTime(page, 10);
    await expect(stat(page, 'Speed 18.0 km/h')).toBeVisible();
    await expect(notice(page, 'No GPS')).toBeHidden();
    await expect(track).toHaveAttribute('d', /^M[^M]+M[^M]+$/);
    expect(await cues(page)).not.toContain('pause');
  });

  test('acceptance 9: three enduro laps are Liaison, Stage, Liaison', async ({ page }) => {
    await startOutdoorRide(page, { type: 'Enduro' });
    await expect(page.getByRole('checkbox', { name: 'Enduro' })).toBeChecked();
    for (const lap of ['Liaison 1', 'Stage 1', 'Liaison 2']) {
      await passTime(page, 20);
      await expect(stat(page, `${lap} 0:20`)).toBeVisible();
      await button(page, 'Lap').click();
    }
    await passTime(page, 10);
    await expect(stat(page, 'Stage 2 0:10')).toBeVisible();
    await endRide(page);
    await expect(button(page, /^(Liaison \d|Stage \d|To finish),/)).toHaveText([
      /^Liaison 1/,
      /^Stage 1/,
      /^Liaison 2/,
      /^To finish/,
    ]);
    await expect(stat(page, /^Stage total 0:20/)).toBeVisible();

    await button(page, /^Liaison 2,/).click();
    await page.getByRole('radio', { name: 'Stage' }).click();
    await expect(stat(page, /^Stage total 0:40/)).toBeVisible();
    await page.getByRole('textbox', { name: 'Name' }).fill('Quarry runs');
    await button(page, 'Make route').click();
    await expect(button(page, 'Make route')).toBeHidden();
    await saveRide(page);
    await page.getByRole('button', { name: 'Quarry runs' }).click();
    await expect(stat(page, /^Stage total 0:40/)).toBeVisible();
    await page.goBack();
    await openTab(page, 'Routes');
    await expect(routeCard(page, 'Quarry runs')).toBeVisible();
  });

  test('a followed route counts down its distance and climbing, and says when it is left', async ({
    page,
  }) => {
    await importRoute(
      page,
      'Long drag',
      road([{ lengthM: 2000 }, { lengthM: 4000, gradePct: 5 }, { lengthM: 2000 }]),
    );
    await startOutdoorRide(page, { route: 'Long drag' });
    await passTime(page, 100);
    await expect(page.getByText(/7\.5\skm to go/)).toBeVisible();
    await expect(page.getByText(/(19\d|200)\sm to climb/)).toBeVisible();
    await setGps(page, { isOffCourse: true });
    await passTime(page, 30);
    await expect(page.getByText('Off course')).toBeVisible();
    await expectAccessible(page);
    await setGps(page, { isOffCourse: false });
    await passTime(page, 45);
    await expect(page.getByText('On course', { exact: true })).toBeVisible();
  });

  test('with location denied, Start is disabled until it is allowed', async ({ page }) => {
    await setLocationPermission(page, 'denied');
    await openSetup(page, 'outdoor');
    await expect(notice(page, /settings/)).toBeVisible();
    await expect(button(page, 'Start ride')).toBeDisabled();
    await setLocationPermission(page, 'granted');
    await passTime(page, 7);
    await expect(page.getByText('GPS good')).toBeVisible();
    await expect(button(page, 'Start ride')).toBeEnabled();
    await expectAccessible(page);
  });
});

test('the production build records a ride from the browser’s own geolocation', async ({ page, context }) => {
  const SPEED_MS = 10;
  const browser = await context.newCDPSession(page);
  const moveTo = (northM: number, speed: number) =>
    browser.send('Emulation.setGeolocationOverride', {
      latitude: 47 + northM / 111_170,
      longitude: 8,
      accuracy: 5,
      altitude: 412,
      heading: 0,
      speed,
    });
  await context.grantPermissions(['geolocation']);
  await moveTo(0, SPEED_MS);
  await onboard(page, { url: PRODUCTION_URL });
  await expect(button(page, 'Dev panel')).toHaveCount(0);
  await startOutdoorRide(page);

  // This build has only the real clock.
  const startedAt = performance.now();
  let northM = 0;
  while (northM < 140) {
    await page.waitForTimeout(1000);
    northM = (SPEED_MS * (performance.now() - startedAt)) / 1000;
    await moveTo(northM, SPEED_MS);
  }
  await expect(stat(page, 'Elevation 412 m')).toBeVisible();
  await expect
    .poll(async () => Math.abs((await liveFigure(page, 'Distance')) * 1000 - northM))
    .toBeLessThan(40);
  await endRide(page);
  await expect(stat(page, 'Max speed 36.0 km/h')).toBeVisible();
  await saveRide(page, 'Real receiver');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Real receiver' })).toBeVisible();
});
