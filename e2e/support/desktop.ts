import type { Page } from '@playwright/test';

/** Call it before the page opens. The dev entry is a phone otherwise. */
export const playDevice = (page: Page, kind: 'desktop' | 'tv') =>
  page.addInitScript((chosen) => localStorage.setItem('dev.deviceKind', chosen), kind);

/** Drags files from the disk over the window, as the operating system would. Gives a way to let go. */
export async function dragFiles(page: Page, files: string[]) {
  const browser = await page.context().newCDPSession(page);
  const drag = (type) =>
    browser.send('Input.dispatchDragEvent', {
      type,
      x: 640,
      y: 400,
      data: { items: [], files, dragOperationsMask: 1 },
    });
  await drag('dragEnter');
  await drag('dragOver');
  return () => drag('drop');
}

/**
 * Call it before the page opens. A browser under test neither hides a tab nor slows it, so the function that
 * this gives does worse: while the page is hidden, none of its own timers or frames run.
 */
export async function makeHideable(page: Page) {
  await page.addInitScript(() => {
    let isHidden = false;
    const due = new Set<() => void>();
    for (const name of ['setTimeout', 'setInterval', 'requestAnimationFrame']) {
      const schedule = window[name].bind(window);
      window[name] = (run, ...rest) =>
        schedule((...values) => (isHidden ? due.add(() => run(...values)) : run(...values)), ...rest);
    }
    Object.defineProperties(document, {
      hidden: { get: () => isHidden },
      visibilityState: { get: () => (isHidden ? 'hidden' : 'visible') },
    });
    window.setHidden = (hides) => {
      isHidden = hides;
      document.dispatchEvent(new Event('visibilitychange'));
      due.forEach((run) => run());
      due.clear();
    };
  });
  return (isHidden: boolean) => page.evaluate((hides) => window.setHidden(hides), isHidden);
}
