import { readFileSync } from 'node:fs';
import { ergOf } from '../dev/workouts/examples';
import { endRide, startRide } from './support/ride';
import {
  button,
  chooseFiles,
  expect,
  expectAccessible,
  holdClock,
  onboard,
  passTime,
  stat,
  test,
} from './support/test';
import { setRider, trainerWrites } from './support/trainer';
import { importWorkout, openWorkouts, targetStrip, workoutCard } from './support/workouts';

const TWO_EFFORTS = `
  <Warmup Duration="60" PowerLow="0.4" PowerHigh="0.6"/>
  <IntervalsT Repeat="2" OnDuration="180" OffDuration="60" OnPower="1" OffPower="0.5">
    <textevent timeoffset="0" message="Settle in"/>
  </IntervalsT>`;

const lastWrite = async (page) => (await trainerWrites(page)).at(-1).words;

test('a rider builds a workout, then renames, exports and deletes it', async ({ page }) => {
  await onboard(page);
  await openWorkouts(page);
  await expect(page.getByText('No saved workouts yet')).toBeVisible();
  await chooseFiles(page, button(page, 'Import workout'), {
    name: 'odd.erg',
    content: ergOf('MINUTES WATTS', '5 100\n4 100'),
  });
  await expect(page.getByRole('alert').filter({ hasText: 'odd.erg' })).toContainText(
    'Time runs backwards on line 7.',
  );
  await expectAccessible(page);

  await button(page, 'Build workout').click();
  await page.getByRole('radio', { name: 'Anaerobic' }).click();
  await expect(page.getByText('Short power test instead')).toBeVisible();
  await page.getByRole('radio', { name: 'VO2 max' }).click();
  await button(page, 'More').click();
  await page.getByRole('radio', { name: 'Harder' }).click();
  await expectAccessible(page);
  await button(page, 'Save workout').click();
  await expect(page.getByRole('heading', { name: 'VO2 repeats 7 × 3 min' })).toBeVisible();
  await expect(stat(page, 'Duration 1 h 5 min')).toBeVisible();

  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Tuesday <hills>');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Tuesday <hills>' })).toBeVisible();
  await page.reload();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export FIT').click()]);
  expect(download.suggestedFilename()).toBe('Tuesday hills.fit');
  expect(readFileSync(await download.path()).toString('latin1', 8, 12)).toBe('.FIT');
  await expectAccessible(page);

  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('No saved workouts yet')).toBeVisible();
});

test('the target strip steers the trainer, rescues a rider, and the summary shows what was done', async ({
  page,
}) => {
  await onboard(page);
  await importWorkout(page, 'Two efforts', TWO_EFFORTS);
  await holdClock(page);
  await button(page, 'Start indoor').click();
  await startRide(page, { pairs: true });
  const strip = targetStrip(page);
  await passTime(page, 10);
  await expect(strip).toContainText(/Next: 3 min · 250\sW/);

  await button(strip, 'Skip step').click();
  await passTime(page, 8);
  await expect(strip).toContainText(/Interval 1 of 2.*On target.*Settle in/);
  expect(await lastWrite(page)).toBe('ERG 250 W');
  await expectAccessible(page);

  await button(strip, 'Intensity down').click();
  await button(strip, 'Intensity down').click();
  await button(strip, /^Extend step/).click();
  await passTime(page, 2);
  await expect(strip.getByRole('timer')).toHaveAccessibleName('Time left 3:50');
  expect(await lastWrite(page)).toBe('ERG 225 W');

  await setRider(page, { cadenceRpm: 40 });
  await passTime(page, 6);
  await expect(strip.getByRole('alert')).toContainText('Resistance released');
  expect(await lastWrite(page)).toBe('ERG 30 W');
  await setRider(page, { cadenceRpm: 80 });
  await passTime(page, 16);
  expect(await lastWrite(page)).toBe('ERG 225 W');

  await passTime(page, 210);
  await strip.getByRole('switch', { name: 'ERG' }).click();
  await passTime(page, 3);
  expect(await lastWrite(page)).not.toContain('ERG');

  await endRide(page);
  await expect(page.getByText('Under, intensity 90%')).toBeVisible();
  await expect(page.getByText('Not ridden')).toBeVisible();
});

test('the ramp test notices that the rider is done, and offers the new FTP', async ({ page }) => {
  await onboard(page);
  await importWorkout(page, 'Two efforts', TWO_EFFORTS);
  await holdClock(page);
  await button(page, 'Start indoor').click();
  await button(page, 'Change workout').click();
  await workoutCard(page.getByRole('dialog'), 'FTP ramp test').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await setRider(page, { powerW: 200, cadenceRpm: 90 });
  await startRide(page, { pairs: true });
  await passTime(page, 5);
  await button(page, 'Skip step').click();
  await passTime(page, 240);
  await expect(targetStrip(page)).toContainText('Ramp step 5');
  await passTime(page, 80);
  await expect(targetStrip(page)).toContainText('Test done');

  await endRide(page);
  await button(page, /^Set FTP to 150\sW$/).click();
  await expect(page.getByText(/Your FTP is 150\sW/)).toBeVisible();
  await expectAccessible(page);
});

test('outdoors with no sensors, a workout guides by effort and survives a reload', async ({ page }) => {
  await onboard(page);
  await importWorkout(page, 'Two efforts', TWO_EFFORTS);
  await holdClock(page);
  await button(page, 'Start outdoor').click();
  await startRide(page);
  await passTime(page, 90);
  await expect(stat(page, 'Target Hard')).toBeVisible();
  await expect(targetStrip(page).getByRole('switch')).toHaveCount(0);
  expect(await page.evaluate(() => cobblewatt.controls.cues.getState().played)).toEqual([
    'countdown',
    'countdown',
    'countdown',
    'step',
  ]);

  await page.reload();
  await expect(targetStrip(page)).toContainText('Interval 1 of 2');
});
