import { TRAINER_MODELS } from '../dev/bluetooth/switches';
import {
  chooseRoute,
  endRide,
  liveFigure,
  notice,
  openSetup,
  reloadOnceWritten,
  rideTimer,
  saveRide,
  startIndoorRide,
  startRide,
} from './support/ride';
import { deleteRoute, importRoute } from './support/routes';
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
import { chooseTrainerModel, setRider, switchTrainer, trainerWrites } from './support/trainer';

const ROUTE = 'Mill lane';
const savedRide = (page, name: string) => page.getByRole('button', { name });

/** Rides second by second until that far along the route, and gives the time. */
const rideTo = (page, metres: number): Promise<number> =>
  page.evaluate(async (targetM) => {
    const { app, controls } = cobblewatt;
    for (let second = 0; second < 600 && app.recording.snapshot().indoor.routeM < targetM; second++)
      await controls.clock.advance(1000);
    return controls.clock.now();
  }, metres);

test.beforeEach(async ({ page }) => {
  await onboard(page);
  await holdClock(page);
});

test('a newcomer rides a route from first launch, and finds it in History after a reload', async ({
  page,
}) => {
  await importRoute(page, ROUTE);
  await openSetup(page, 'indoor');
  await chooseRoute(page, ROUTE);
  await expectAccessible(page);
  await startRide(page, { pairs: true });
  await passTime(page, 60);
  await expect(rideTimer(page)).toHaveText('1:00');
  for (const label of ['Power', 'Cadence', 'Heart rate', 'Speed', 'Distance'])
    expect(await liveFigure(page, label)).toBeGreaterThan(0);
  await expect(stat(page, 'Grade 0.0 %')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('radio', { name: '2D' })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Lap').click();
  await button(page, 'Minimise').click();
  await openTab(page, 'Plan');
  await passTime(page, 30);
  await expect(button(page, 'Return to ride')).toContainText('1:30');
  await button(page, 'Return to ride').click();
  await expect(stat(page, 'Lap 2 0:30')).toBeVisible();

  await button(page, 'Pause').click();
  await expect(notice(page, 'Paused')).toBeVisible();
  await passTime(page, 20);
  await expectAccessible(page);
  await button(page, 'Resume').click();
  await passTime(page, 10);
  await endRide(page);
  await expect(stat(page, 'Duration 1:40')).toBeVisible();
  await expect(page.getByText('To finish')).toBeVisible();
  await page.getByRole('radio', { name: 'Gravel' }).click();
  await expectAccessible(page);
  await saveRide(page);
  await page.reload();
  await expect(savedRide(page, ROUTE)).toContainText('Gravel');
});

for (const model of TRAINER_MODELS) {
  test(`acceptance 3: gravel reaches the trainer within 2 s of the surface change (${model})`, async ({
    page,
  }) => {
    await chooseTrainerModel(page, model);
    await setRider(page, { powerW: 400 });
    await importRoute(page, ROUTE);
    await startIndoorRide(page, { route: ROUTE });
    await expect(stat(page, 'Surface Paved')).toBeVisible();
    const crossedAt = await rideTo(page, 1200);
    await passTime(page, 3);
    await expect(stat(page, 'Surface Gravel')).toBeVisible();
    const writes = await trainerWrites(page);
    const firstAt = (crr: string) => writes.find(({ words }) => words.endsWith(`Crr ${crr}`))?.atMs;
    expect(firstAt('0.004')).toBeLessThan(crossedAt - 60_000);
    expect(firstAt('0.008') - crossedAt).toBeGreaterThanOrEqual(-1000);
    expect(firstAt('0.008') - crossedAt).toBeLessThanOrEqual(1000);
  });

  test(`acceptance 5: a lost trainer holds the route while heart rate records (${model})`, async ({
    page,
  }) => {
    await chooseTrainerModel(page, model);
    await setRider(page, { powerW: 200, heartRateBpm: 130 });
    await importRoute(page, ROUTE);
    await startIndoorRide(page, { route: ROUTE });
    await passTime(page, 30);
    await switchTrainer(page, false);
    await passTime(page, 2);
    await expect(notice(page, 'Trainer lost')).toBeVisible();
    const heldKm = await liveFigure(page, 'Distance');
    await setRider(page, { heartRateBpm: 171 });
    await passTime(page, 20);
    await expect(stat(page, 'Heart rate 171 bpm')).toBeVisible();
    await expect(stat(page, 'Power – W')).toBeVisible();
    expect(await liveFigure(page, 'Distance')).toBe(heldKm);

    await setRider(page, { heartRateBpm: 130 });
    await passTime(page, 3);
    await switchTrainer(page, true);
    await passTime(page, 20);
    await expect(notice(page, 'Trainer lost')).toBeHidden();
    expect(await liveFigure(page, 'Distance')).toBeGreaterThan(heldKm);
    await endRide(page);
    await expect(stat(page, 'Peak HR 171 bpm')).toBeVisible();
  });
}

test('acceptance 4: an ERG workout crosses onto gravel with no Crr write', async ({ page }) => {
  await importRoute(page, ROUTE);
  await openSetup(page, 'indoor');
  await chooseRoute(page, ROUTE);
  await button(page, 'Choose a workout').click();
  await page.getByRole('dialog').getByRole('button', { name: /TSS/ }).first().click();
  await expect(button(page, 'Remove workout')).toBeVisible();
  await startRide(page, { pairs: true });
  await rideTo(page, 1250);
  await expect(stat(page, 'Surface Gravel')).toBeVisible();
  const words = (await trainerWrites(page)).map((write) => write.words);
  expect(words).toContainEqual(expect.stringMatching(/^ERG \d+ W/));
  expect(words.filter((write) => write.includes('Crr'))).toEqual([]);
  await expectAccessible(page);

  for (const [width, height] of [
    [360, 640],
    [740, 360],
    [1280, 720],
    [1920, 1080],
  ]) {
    await page.setViewportSize({ width, height });
    for (const essential of [
      rideTimer(page),
      stat(page, /^Power \d+ W$/),
      button(page, 'Lap'),
      button(page, 'End'),
    ])
      await expect(essential).toBeInViewport({ ratio: 0.99 });
  }
});

test('acceptance 8: an hour at 200 W with FTP 250 gives NP 200, IF 0.80 and TSS 64', async ({ page }) => {
  await setRider(page, { powerW: 200 });
  await startIndoorRide(page);
  // The hour passes sooner with no screen to repaint.
  await button(page, 'Minimise').click();
  await passTime(page, 3600);
  await button(page, 'Return to ride').click();
  await endRide(page);
  // The figures then come from the hour's 900 journal entries, as they would after a crash.
  await reloadOnceWritten(page);
  for (const phrase of ['Duration 1:00:00', 'NP 200 W', 'IF 0.80', 'TSS 64', /^Z3 Tempo, .*100%$/])
    await expect(stat(page, phrase)).toBeVisible();
});

test('acceptance 12: a ride outlives its route, without the link', async ({ page }) => {
  await importRoute(page, ROUTE);
  await startIndoorRide(page, { route: ROUTE });
  await passTime(page, 40);
  await endRide(page);
  await saveRide(page, 'Tuesday spin');
  await savedRide(page, 'Tuesday spin').click();
  await expect(page.getByRole('button', { name: ROUTE })).toBeVisible();
  await page.goBack();
  await deleteRoute(page, ROUTE);
  await openTab(page, 'History');
  await savedRide(page, 'Tuesday spin').click();
  await expect(stat(page, 'Duration 0:40')).toBeVisible();
  await expect(page.getByRole('button', { name: ROUTE })).toHaveCount(0);
});

test('a ride survives a reload while riding, while paused and on its summary', async ({ page }) => {
  await startIndoorRide(page);
  await passTime(page, 60);
  await button(page, 'Lap').click();
  await reloadOnceWritten(page);
  await expect(notice(page, 'Ride recovered')).toBeVisible();
  await expect(rideTimer(page)).toHaveText('1:00');
  await button(page, 'Resume').click();
  await passTime(page, 30);
  await expect(stat(page, /^Power \d+ W$/)).toBeVisible();

  await button(page, 'Pause').click();
  await button(page, 'Minimise').click();
  await expect(page).toHaveURL(/\/today$/);
  await reloadOnceWritten(page);
  const offer = page.getByRole('dialog', { name: 'Ride recovered' });
  await expect(stat(offer, 'Time 1:30')).toBeVisible();
  await expect(button(offer, 'Resume')).toBeVisible();
  await button(offer, 'Finish and save').click();

  await page.getByRole('textbox', { name: 'Name' }).fill('Kept through it all');
  await reloadOnceWritten(page);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Kept through it all');
  await expect(stat(page, 'Duration 1:30')).toBeVisible();
  await expect(page.getByText('Lap 1', { exact: true })).toBeVisible();
  await saveRide(page);
  await expect(savedRide(page, 'Kept through it all')).toHaveCount(1);

  for (const [path, tab] of [
    ['indoor', 'today'],
    ['outdoor', 'today'],
    ['summary', 'history'],
  ]) {
    await page.goto(`/ride/${path}`);
    await expect(page).toHaveURL(new RegExp(`/${tab}$`));
  }
});

test('with Bluetooth denied a ride is power-free, and Discard asks first', async ({ page }) => {
  await page.evaluate(() => cobblewatt.controls.bluetooth.permission.store.setState({ state: 'denied' }));
  await openSetup(page, 'indoor');
  await expect(page.getByText('Bluetooth is not allowed')).toBeVisible();
  await button(page, 'Start power-free').click();
  await expect(rideTimer(page)).toHaveText('0:00');
  await passTime(page, 45);
  await expect(rideTimer(page)).toHaveText('0:45');
  await endRide(page);
  await expect(stat(page, /^TSS \d+ estimated$/)).toBeVisible();
  await expect(stat(page, /^NP/)).toHaveCount(0);

  await button(page, 'Discard').click();
  await button(page, 'Keep ride').click();
  await button(page, 'Resume').click();
  await endRide(page);
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(page.getByText('Ride anything to calibrate')).toBeVisible();
  await expect(button(page, 'Save your ride')).toHaveCount(0);
});
