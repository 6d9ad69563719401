import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

export { expect };

/** Any error in the browser's console fails the test, unless `allowedErrors` expects it. */
export const test = base.extend<{ allowedErrors: RegExp | null; consoleGuard: void }>({
  allowedErrors: [null, { option: true }],
  consoleGuard: [
    async ({ context, allowedErrors }, run) => {
      const errors: string[] = [];
      context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      context.on('weberror', (failure) => errors.push(String(failure.error().stack)));
      await run();
      expect(errors.filter((text) => !allowedErrors?.test(text))).toEqual([]);
    },
    { auto: true },
  ],
});

export const button = (scope, name: string | RegExp) => scope.getByRole('button', { name, exact: true });

/** A stat tile, by the phrase that a screen reader hears: "NP 200 W". */
export const stat = (scope, phrase: string | RegExp) =>
  scope.getByLabel(phrase, { exact: true }).filter({ visible: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

export async function onboard(page: Page, { url = '/', weight = '75', ftp = '250', maxHr = '190' } = {}) {
  await page.goto(url);
  await page.getByLabel('Weight').fill(weight);
  await page.getByLabel('FTP').fill(ftp);
  await page.getByLabel('Max HR').fill(maxHr);
  await button(page, 'Continue').click();
  const today = page.getByRole('tab', { name: 'Today' });
  await expect(async () => {
    if (await button(page, 'Skip').isVisible()) await button(page, 'Skip').click({ timeout: 1000 });
    await expect(today).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

export async function chooseFiles(
  page: Page,
  opener,
  ...files: { name: string; content: string | Uint8Array }[]
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(
    files.map(({ name, content }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

export async function inDevPanel(page: Page, act) {
  await button(page, 'Dev panel').click();
  const panel = page.getByRole('dialog', { name: 'Dev panel' });
  await act(panel);
  await button(panel, 'Close').click();
}

/** Stops the dev entry's clock, so that time passes only through `passTime`. */
export const holdClock = (page: Page) =>
  page.evaluate(() => cobblewatt.controls.clock.pace.setState({ speed: 0 }));

export const passTime = (page: Page, seconds: number) =>
  page.evaluate((ms) => cobblewatt.controls.clock.advance(ms), seconds * 1000);

export async function expectAccessible(page: Page) {
  // Text that is still fading in would fail the contrast rule.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every((each) => each.playState !== 'running' || each.effect?.getTiming().iterations === Infinity),
  );
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}
