import { draftOf, ridden, type Stretch } from '../dev/testing/ridden';
import { addRides, listedRides, loadSeason } from './support/history';
import { button, expect, expectAccessible, onboard, openTab, stat, test } from './support/test';

const rideOf = (daysAgo: number, facts: object, ...stretches: Stretch[]) =>
  draftOf(new Date(Date.now() - daysAgo * 86_400_000).toISOString(), ridden(...stretches), facts);
const radio = (scope, name: string) => scope.getByRole('radio', { name, exact: true });

test('History starts with an offer to import, then pages, filters and totals the rides', async ({ page }) => {
  await onboard(page);
  await openTab(page, 'History');
  await expect(page.getByText('No rides yet')).toBeVisible();
  await button(page, 'Import rides').click();
  await expect(page).toHaveURL(/import/);
  await page.goBack();

  const year = Number((await page.evaluate(() => cobblewatt.app.today())).slice(0, 4)) - 2;
  const commutes = Array.from({ length: 40 }, (_, day) =>
    draftOf(new Date(Date.UTC(year, 2, 1 + day, 8)).toISOString(), ridden([60, { powerW: 150 }]), {
      name: `Commute no. ${day + 1}.`,
      distanceM: 2000,
    }),
  );
  await addRides(page, ...commutes);
  await loadSeason(page, 'a month');
  await expect(listedRides(page).first()).toContainText(/Duration.*Distance.*TSS/);
  await expectAccessible(page);

  await button(page, 'Filter').click();
  await radio(page, 'Trail bike').click();
  await radio(page, 'Enduro').click();
  await button(page, 'Done').click();
  await expect(listedRides(page)).toHaveText([/Enduro practice/]);
  await button(page, 'Clear filter').click();

  await radio(page, 'Year').click();
  await button(page, 'Previous year').click();
  await button(page, 'Previous year').click();
  await expect(page.getByText('40 rides')).toBeVisible();
  await expect(stat(page, 'Distance 80.0 km')).toBeVisible();
  await expect(listedRides(page).first()).toContainText('Commute no. 40.');
  await expect(async () => {
    await page.getByTestId('ride-list').evaluate((list) => (list.scrollTop += 1500));
    await expect(page.getByText('Commute no. 1.')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await expect.poll(() => listedRides(page).count()).toBeLessThan(40);
});

test('beside the list, a ride is edited, excluded from bests and deleted, and the others follow', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await onboard(page);
  await addRides(
    page,
    rideOf(3, { name: 'Steady hour' }, [3600, { powerW: 200 }]),
    rideOf(2, { name: 'Faulty meter' }, [90, { powerW: 900 }]),
  );
  await openTab(page, 'History');
  await expect(stat(page, '1 min 900 W 90-day best')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Exclude from bests' }).click();
  await expect(stat(page, /^1 min 900 W 12.00/)).toBeVisible();

  await button(page, 'Edit ride').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('  ');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Mud & <gravel>');
  await radio(page, 'Gravel').click();
  await button(page, 'Save').click();
  await expect(listedRides(page).first()).toContainText(/Mud & <gravel>.*Gravel/);

  await button(page, 'Delete ride').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(listedRides(page)).toHaveText([/Steady hour/]);
  await expect(stat(page, '1 min 200 W 90-day best')).toBeVisible();
  await expect(stat(page, 'IF 0.80')).toBeVisible();
});

test('Profile withholds Critical Power until real efforts support it, then shows the whole rider', async ({
  page,
}) => {
  await onboard(page, { ftp: '' });
  await openTab(page, 'Profile');
  await expect(stat(page, 'FTP 150 W estimated')).toBeVisible();
  await expect(page.getByText('Ride 3 min and 12 min all-out')).toBeVisible();

  const rampTest = { name: 'Ramp test', purpose: 'ramp_test', steps: [] };
  await addRides(page, rideOf(9, { workout: rampTest }, [540, { powerW: 220 }], [180, { powerW: 340 }]));
  await expect(page.getByText('Best 5 min')).toBeVisible();
  await expect(page.getByText('Need more data')).toBeVisible();

  await addRides(page, rideOf(7, {}, [3600, { powerW: 200 }]));
  await expect(page.getByText('Ride 3 min all-out')).toBeVisible();
  await button(page, 'Ride the test').click();
  await expect(button(page, 'Start ride')).toBeVisible();
  await page.goBack();

  await addRides(
    page,
    rideOf(200, { name: 'Last summer' }, [300, { powerW: 375 }]),
    rideOf(5, {}, [180, { powerW: 340 }], [600, 'paused'], [5, { powerW: 1300 }]),
    rideOf(3, {}, [720, { powerW: 280 }]),
  );
  await expect(stat(page, 'CP 260 W')).toBeVisible();
  await expect(stat(page, 'W′ 14.4 kJ')).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Set FTP to 190/).click();
  await expect(stat(page, 'FTP 190 W')).toBeVisible();
  await button(page, /^Sprinter/).click();
  await expect(page.getByRole('dialog').getByText('Pursuiter')).toBeVisible();
  await button(page.getByRole('dialog'), 'Close').click();

  await radio(page, 'W/kg').click();
  await button(page, /^All time: 5.00\sW.kg/).click();
  await expect(page.getByRole('heading', { name: 'Last summer' })).toBeVisible();
  await expect(stat(page, '5 min 375 W Best at the time')).toBeVisible();
});
