import { writeFileSync } from 'node:fs';
import { outingOf } from '../dev/routes/outings';
import { gpxRide, rowsOf, tcxRide } from '../dev/routes/rideFiles';
import { gpxOf } from '../dev/routes/roads';
import { zwoOf } from '../dev/workouts/examples';
import { dragFiles, playDevice } from './support/desktop';
import { listedRides } from './support/history';
import { endRide, notice, saveRide, startIndoorRide, startRide } from './support/ride';
import { PAVED_THEN_GRAVEL, routeCard } from './support/routes';
import { linkPages, openDevices, test } from './support/sync';
import {
  button,
  expect,
  expectAccessible,
  holdClock,
  onboard,
  openTab,
  passTime,
  stat,
} from './support/test';
import { trainerWrites } from './support/trainer';
import { importWorkout, openWorkouts, targetStrip, workoutCard } from './support/workouts';

const STEADY = '<SteadyState Duration="1200" Power="0.8"/>';

test.use({ viewport: { width: 1280, height: 800 } });
test.beforeEach(async ({ page }) => {
  await playDevice(page, 'desktop');
  await onboard(page);
});

function onDisk(files: Record<string, string>) {
  return Object.entries(files).map(([name, content]) => {
    writeFileSync(test.info().outputPath(name), content);
    return test.info().outputPath(name);
  });
}

test('desktop: keys take a lap, pause and change intensity, but never while typing', async ({ page }) => {
  const ride = () =>
    page.evaluate(() => {
      const { laps, status } = cobblewatt.app.recording.snapshot();
      return {
        status,
        laps: laps.length,
        intensityPct: cobblewatt.app.liveWorkout.getState().workout.intensityPct,
      };
    });
  await importWorkout(page, 'One long effort', STEADY);
  await holdClock(page);
  await button(page, 'Start indoor').click();
  await startRide(page, { pairs: true });
  await expect(page.getByRole('note', { name: 'Keys' })).toHaveText('LLapPPause−+Intensity');
  await passTime(page, 30);
  await expectAccessible(page);

  for (const key of ['l', '+', '=', '+', '-', 'Alt+p']) await page.keyboard.press(key);
  await expect(notice(page, 'Lap 1')).toBeVisible();
  await expect(targetStrip(page)).toContainText('110%');
  await passTime(page, 30);
  expect((await trainerWrites(page)).at(-1).words).toContain('220 W');
  await page.keyboard.press('P');
  await expect(button(page, 'Resume')).toBeVisible();
  await page.keyboard.press('Space');
  expect(await ride()).toEqual({ status: 'riding', laps: 1, intensityPct: 110 });

  await button(page, 'Minimise').click();
  await openTab(page, 'Profile');
  await button(page, /^Theme and units/).click();
  const imperial = page.getByRole('radio', { name: /Imperial/ });
  await imperial.press('Space');
  await expect(imperial).toBeChecked();
  await page.keyboard.press('Escape');
  await button(page, /^Weight, FTP/).click();
  const ftp = page.getByRole('textbox', { name: 'FTP' });
  await ftp.clear();
  await ftp.pressSequentially('lap +');
  await expect(ftp).toHaveValue('lap +');
  await ftp.fill('250');
  await button(page, 'Return to ride').click();
  const erg = page.getByRole('switch', { name: 'ERG' });
  await erg.press('Space');
  await expect(erg).not.toBeChecked();
  expect(await ride()).toEqual({ status: 'riding', laps: 1, intensityPct: 110 });
});

test('desktop: dropped files are each imported as what they are', async ({ page }) => {
  const rows = rowsOf(outingOf(1, 3000).samples);
  const drop = await dragFiles(
    page,
    onDisk({
      'planned.gpx': gpxOf('Tremola', PAVED_THEN_GRAVEL),
      'cut off.gpx': gpxOf('Furka', PAVED_THEN_GRAVEL).slice(0, 900),
      'workout.xml': zwoOf(STEADY, '<name>Steady state</name>'),
      'monday.tcx': tcxRide('2024-05-06T09:00:00Z', rows),
      'saturday.gpx': gpxRide('2024-05-04T09:00:00Z', rows),
      'letter.txt': 'Dear rider',
    }),
  );
  await expect(page.getByText('Drop to import')).toBeVisible();
  await drop();
  const question = page.getByRole('dialog', { name: 'Ride or route?' });
  await expect(question).toContainText('saturday.gpx');
  await expect(stat(page, 'Added 1')).toBeVisible();
  await expectAccessible(page);
  await button(question, /^A route to ride/).click();
  const refusals = page.getByRole('dialog', { name: 'Not imported' });
  await expect(refusals).toContainText(/letter\.txt.*not a route, ride or workout.*cut off\.gpx/);
  await button(refusals, 'Close').click();
  await expect(page.getByText('Drop to import')).toHaveCount(0);
  for (const name of ['Tremola', 'Café ride']) await expect(routeCard(page, name)).toBeVisible();

  await (
    await dragFiles(page, [test.info().outputPath('saturday.gpx')])
  )();
  await button(question, /^A ride that I did/).click();
  await button(page, 'Open History').click();
  await expect(listedRides(page)).toHaveCount(2);
  await openWorkouts(page);
  await expect(workoutCard(page, 'Steady state')).toBeVisible();
});

test('desktop: a ride syncs to a phone, which writes it to its health store', async ({
  page,
  otherPage: phone,
}) => {
  await onboard(phone);
  await phone.evaluate(() => cobblewatt.controls.deliveries.health.permission.request());
  await openDevices(phone);
  await startIndoorRide(page);
  await passTime(page, 60);
  await endRide(page);
  await saveRide(page, 'In the cellar');
  await openDevices(page);
  await linkPages(phone, page);

  await expect
    .poll(() => phone.evaluate(() => cobblewatt.controls.deliveries.health.written.getState().workouts))
    .toMatchObject([{ name: 'In the cellar', isIndoor: true, counts: { route: 0 } }]);
  await phone.goBack();
  await openTab(phone, 'History');
  await listedRides(phone).click();
  await expect(phone.getByText('· Desktop')).toBeVisible();
});
