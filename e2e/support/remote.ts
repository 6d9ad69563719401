import type { Locator, Page } from '@playwright/test';
import { button, expect } from './test';

const MAX_PRESSES = 80;

/** Runs in the page. The arrow that points most at the target, of those tried least from here. Null on arrival. */
function arrowTowards(target: Element, tried: Map<string, Record<string, number>>) {
  const focused = document.activeElement;
  if (focused === target) return null;
  const [from, to] = [focused, target].map((element) => element.getBoundingClientRect());
  const gaps = {
    ArrowDown: to.top - from.bottom,
    ArrowUp: from.top - to.bottom,
    ArrowRight: to.left - from.right,
    ArrowLeft: from.left - to.right,
  };
  // An arrow that only scrolls leads to a new place too.
  const place = `${from.left},${from.top}`;
  const counts = tried.get(place) ?? { ArrowDown: 0, ArrowUp: 0, ArrowRight: 0, ArrowLeft: 0 };
  const [arrow] = Object.keys(gaps).sort((a, b) => counts[a] - counts[b] || gaps[b] - gaps[a]);
  tried.set(place, { ...counts, [arrow]: counts[arrow] + 1 });
  return arrow;
}

export async function expectRingOn(target: Locator) {
  await expect(target).toBeFocused();
  await expect(target).toBeInViewport();
  await expect(target).toHaveCSS('outline', 'rgb(255, 255, 255) solid 3px');
}

/** Reaches a control with the four arrows alone. */
export async function steerTo(target: Locator) {
  const page = target.page();
  await expect(target).toBeEnabled();
  const tried = await page.evaluateHandle(() => new Map());
  for (let presses = 0; presses < MAX_PRESSES; presses++) {
    const arrow = await target.evaluate(arrowTowards, tried);
    if (!arrow) break;
    await page.keyboard.press(arrow);
  }
  await expectRingOn(target);
}

export async function select(target: Locator) {
  await steerTo(target);
  await target.page().keyboard.press('Enter');
}

export async function enterNumber(page: Page, field: string, number: string) {
  const name = `Keypad for ${field}`;
  const keypad = page.getByRole('group', { name });
  await expect(button(page, name)).toBeVisible();
  if (!(await keypad.isVisible())) await select(button(page, name));
  for (const key of number) await select(button(keypad, key === '.' ? 'Decimal point' : key));
}
