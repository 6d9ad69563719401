import { draftOf } from '../dev/testing/ridden';
import { samplesFrom } from '../src/domain/samples';
import { APP_URL } from './support/addresses';
import { addRides, listedRides } from './support/history';
import { button, expect, expectAccessible, onboard, openTab, stat, test } from './support/test';

/** Ten minutes due east and uphill, with a tunnel in the middle. */
const THROUGH_A_TUNNEL = samplesFrom(
  Array.from({ length: 600 }, (_, timeS) => ({
    timeS,
    powerW: timeS < 300 ? 150 : 300,
    elevationM: 400 + timeS / 3,
    trackBreak: timeS === 360,
    ...((timeS < 240 || timeS >= 360) && { lat: 47, lon: 8 + timeS * 1e-4 }),
  })),
);

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragBy(page, locator, pixels: number) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y } = await centreOf(locator);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + pixels, y, { steps: 10 });
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await onboard(page);
  await addRides(page, draftOf('2024-05-04T09:00:00Z', THROUGH_A_TUNNEL));
  await openTab(page, 'History');
});

test('the replay moves one cursor over map and charts, by drag, keys, buttons and Play', async ({ page }) => {
  await listedRides(page).click();
  const scrubber = page.getByRole('slider', { name: 'Replay position' });
  const riderX = async () => (await centreOf(page.getByTestId('map-rider'))).x;
  await expect(page.getByTestId('map-track')).toHaveAttribute('d', /^M[^M]+M[^M]+$/);
  await expect(stat(page, 'Power 150 W')).toBeVisible();
  const startX = await riderX();

  await dragBy(page, scrubber, 100);
  await expect(stat(page, 'Power 300 W')).toBeVisible();
  await expect.poll(riderX).toBeGreaterThan(startX + 140);

  await scrubber.press('Home');
  await scrubber.press('ArrowRight');
  await button(page, 'Forward 15 s').click();
  await expect(scrubber).toHaveAttribute('aria-valuetext', '0:30 of 10:00');
  await expect(stat(page, 'Elevation 410 m')).toBeVisible();
  await expectAccessible(page);

  await dragBy(page, page.getByRole('img', { name: 'Elevation over the ride' }), 120);
  await expect(stat(page, 'Power 300 W')).toBeVisible();
  await button(page, 'Replay speed 10×').click();
  await button(page, 'Play').click();
  await expect(scrubber).toHaveAttribute('aria-valuetext', '10:00 of 10:00');
  await expect(button(page, 'Play')).toBeVisible();
});

test('the map zooms, pans, recentres and follows in 3D, and asks no other site for anything', async ({
  page,
}) => {
  const requested: string[] = [];
  page.on('request', (request) => requested.push(request.url()));
  await listedRides(page).click();
  const map = page.getByRole('img', { name: 'Map of the ride' });
  const riderOffset = async () =>
    Math.round((await centreOf(page.getByTestId('map-rider'))).x - (await centreOf(map)).x);
  await expect(page.getByText('1 km', { exact: true })).toBeVisible();
  const atStart = await riderOffset();

  await button(page, 'Zoom out').click();
  await expect(page.getByText('2 km', { exact: true })).toBeVisible();
  await expect.poll(riderOffset).toBeCloseTo(atStart / 2, -0.5);
  await dragBy(page, map, 80);
  await expect.poll(riderOffset).toBeGreaterThan(atStart / 2 + 50);
  await button(page, 'Recentre').click();
  await expect.poll(riderOffset).toBe(atStart);

  await page.getByRole('checkbox', { name: 'Follow' }).click();
  await page.getByRole('radio', { name: '3D' }).click();
  await expect(page.getByTestId('map-track')).toHaveAttribute('d', /Z$/);
  await expect.poll(riderOffset).toBeCloseTo(0);
  expect(requested.filter((url) => url.startsWith('http') && new URL(url).origin !== APP_URL)).toEqual([]);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('two fingers zoom the map', async ({ page, context }) => {
    await listedRides(page).click();
    const map = page.getByRole('img', { name: 'Map of the ride' });
    await map.scrollIntoViewIfNeeded();
    const { x, y } = await centreOf(map);
    const browser = await context.newCDPSession(page);
    for (let apart = 20; apart <= 90; apart += 5) {
      await browser.send('Input.dispatchTouchEvent', {
        type: apart === 20 ? 'touchStart' : 'touchMove',
        touchPoints: [-apart, apart].map((offset, id) => ({ id, x: x + offset, y })),
      });
    }
    await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(page.getByTestId('map').getByText(/^[25]00\sm$/)).toBeVisible();
  });
});
