import { gpxOf, road } from '../dev/routes/roads';
import { shiftDate } from '../src/utils/localDate';
import {
  addSteadyRide,
  appToday,
  becomeRegularRider,
  passUntil,
  pickDate,
  plannedWeeks,
  weekBars,
} from './support/coach';
import {
  button,
  chooseFiles,
  expect,
  expectAccessible,
  holdClock,
  onboard,
  openTab,
  stat,
  test,
} from './support/test';

const heading = (page, name: string | RegExp) => page.getByRole('heading', { name });
const shown = (page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

test('acceptance 1: a fresh install opens on the calibration state and the ramp test', async ({ page }) => {
  await onboard(page);
  await expect(heading(page, 'Ride anything to calibrate')).toBeVisible();
  await expect(heading(page, 'FTP ramp test')).toBeVisible();
  for (const name of ['Start indoor', 'Start outdoor', 'Import rides'])
    await expect(button(page, name)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Start ramp test').click();
  await expect(button(page, 'Start ride')).toBeVisible();
  await expect(shown(page, 'FTP ramp test')).toBeVisible();
});

test('acceptance 11: an A race ten days out gives a taper week with less TSS', async ({ page }) => {
  await onboard(page);
  await holdClock(page);
  await openTab(page, 'Plan');
  const before = await plannedWeeks(page);
  expect(before.map(({ type }) => type)).toEqual(['Build', 'Build', 'Build', 'Recovery']);

  await button(page, 'Add race or trip').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Spring Classic');
  await pickDate(page, 'Start date', shiftDate(await appToday(page), 10));
  await page.getByRole('radio', { name: 'A', exact: true }).click();
  await button(page, 'Save').click();

  await expect(button(page, /Spring Classic.*In 10 days/)).toBeVisible();
  const after = await plannedWeeks(page);
  expect([after[0].type, after[1].type]).toEqual(['Taper', 'Taper']);
  expect(after[0].tss).toBeLessThan(before[0].tss);
  expect(after[1].tss).toBeLessThanOrEqual(0.6 * before[1].tss);
  await expectAccessible(page);
});

test('Today adapts to the rider’s day, keeps it across a reload and rolls over at midnight', async ({
  page,
}) => {
  await onboard(page);
  await openTab(page, 'Profile');
  const tuesday = await becomeRegularRider(page);
  await openTab(page, 'Today');

  await button(page, 'Change block').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'VO2 max' }).click();
  await button(page, 'Start this block').click();
  await expect(page.getByText('VO2 max · Week 1 of 3')).toBeVisible();
  await expect(page.getByText(/^You chose VO2 max for this block/)).toBeVisible();
  await page
    .getByRole('radiogroup', { name: 'Training Focus' })
    .getByRole('radio', { name: 'Threshold' })
    .click();

  await page.getByRole('checkbox', { name: 'I have 45 minutes' }).click();
  await expect(stat(page, 'Duration 45 min')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Swap').click();
  const options = page.getByRole('dialog').getByRole('button', { name: /TSS|off the bike/ });
  await expect(options).toHaveText([/Threshold|Over-unders/, /endurance/, /Recovery spin/]);
  await options.last().click();
  await expect(heading(page, 'Recovery spin')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Recovery spin')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Not feeling well' }).click();
  await expect(heading(page, /^Rest day/)).toBeVisible();
  await expect(button(page, /^Start (in|out)door$/)).toHaveCount(2);

  await passUntil(page, shiftDate(tuesday, 1));
  await expect(page.getByText(/^You felt unwell in the last two days/)).toBeVisible();
  await addSteadyRide(page, shiftDate(tuesday, 1), 55);
  await expect(page.getByText('That is just what today asked for.')).toBeVisible();
  await expect(heading(page, /^Tomorrow: /)).toBeVisible();
  await expect(button(page, /^Start (in|out)door$/)).toHaveCount(2);
});

test('training time holds the plan to each day’s minutes, and Plan says so', async ({ page }) => {
  await onboard(page);
  await openTab(page, 'Profile');
  await becomeRegularRider(page);
  await button(page, /^Training time/).click();
  const minutes = {
    Monday: 0,
    Tuesday: 45,
    Wednesday: 5,
    Thursday: 45,
    Friday: 0,
    Saturday: 120,
    Sunday: 60,
  };
  for (const [day, value] of Object.entries(minutes)) await page.getByLabel(day).fill(String(value));
  await button(page, 'Save').click();
  await expect(page.getByText('Enter 0, or at least 20 minutes.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Wednesday').fill('0');
  await button(page, 'Save').click();
  await expect(page.getByText('Training time saved')).toBeVisible();

  await page.goto('/plan');
  await expect(
    page.getByText('The target is held to what fits your 4 h 30 min of training time.'),
  ).toBeVisible();
  await expect(button(page, /· \d+ TSS$/)).toHaveCount(4);
});

test('a trip is added with its course, rehearsed, and deleted', async ({ page }) => {
  await onboard(page);
  await holdClock(page);
  const start = shiftDate(await appToday(page), 7);
  await openTab(page, 'Plan');
  await button(page, 'Add race or trip').click();
  await page.getByRole('radio', { name: 'Training Trip' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('<Alps> & "friends"');
  await page.getByRole('switch', { name: 'Registered' }).click();
  await pickDate(page, 'Start date', start);
  await pickDate(page, 'End date', shiftDate(start, -1));
  await button(page, 'Save').click();
  await expect(page.getByText('The end date can’t be before the start date.')).toBeVisible();
  await pickDate(page, 'End date', shiftDate(start, 3));

  await button(page, 'Choose course').click();
  const pass = road([
    { lengthM: 3000 },
    { lengthM: 4000, gradePct: 7 },
    { lengthM: 1000, surface: 'gravel' },
  ]);
  await chooseFiles(page, button(page, 'Import GPX'), { name: 'pass.gpx', content: gpxOf('The pass', pass) });
  await expect(heading(page, 'The pass')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(weekBars(page).nth(1)).toHaveAccessibleName(/<Alps> & "friends"/);

  await button(page, /<Alps>.*In 7 days Registered/).click();
  await button(page, 'Race rehearsal').click();
  await expect(stat(page, /^Predicted finish 2\d min$/)).toBeVisible();
  await expect(page.getByText(/^\d+\sW for \d+:\d\d$/)).toHaveCount(2);
  await expectAccessible(page);
  await button(page, /^Ride Climb 1/).click();
  await expect(page).toHaveURL(/fromM=(29|30)\d\d&toM=(69|70)\d\d/);

  await page.goto('/events');
  await button(page, /^<Alps>/).click();
  await button(page, 'Delete event').click();
  await button(page, 'Delete').click();
  await expect(heading(page, 'No races or trips yet')).toBeVisible();
});
