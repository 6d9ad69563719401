import { distanceBetween, type Box } from './focusGeometry';
import { controlsIn, isControl, openOverlay } from './page';

/** An open sheet keeps the focus to itself. */
export const focusScope = (): Element => openOverlay() ?? document.body;

export function focusedControl(): HTMLElement | undefined {
  const { activeElement } = document;
  return isControl(activeElement) && focusScope().contains(activeElement) ? activeElement : undefined;
}

export function focusOn(control: HTMLElement): void {
  control.focus({ preventScroll: true });
  control.scrollIntoView({ block: 'center', inline: 'nearest' });
}

/**
 * A browser drops the focus when its control goes, which leaves a remote with nothing to press. While started,
 * this returns it to where it was on a screen that is shown again, else to the control nearest the last one.
 */
export function createFocusKeeper(): { start(): void; stop(): void } {
  let last: HTMLElement | undefined;
  let lastBox: Box = { left: 0, right: 0, top: 0, bottom: 0 };
  let leftBehind: HTMLElement[] = [];

  function remember(): boolean {
    const focused = focusedControl();
    if (focused) [last, lastBox] = [focused, focused.getBoundingClientRect()];
    return focused !== undefined;
  }

  function keep(): void {
    if (remember()) return;
    const controls = controlsIn(focusScope());
    const distanceTo = (control: Element): number =>
      distanceBetween(lastBox, control.getBoundingClientRect());
    const known = [...new Set(last ? [last, ...leftBehind] : leftBehind)];
    const heir =
      known.find((control) => controls.includes(control)) ??
      controls.sort((a, b) => distanceTo(a) - distanceTo(b)).at(0);
    leftBehind = known.filter((control) => control.isConnected && !controls.includes(control));
    if (heir) focusOn(heir);
  }

  // A sheet notes which control opened it only after it has appeared, so the focus must not move at once.
  let frame = 0;
  const changes = new MutationObserver(() => {
    frame ||= requestAnimationFrame(() => {
      frame = 0;
      if (openOverlay()?.role !== null) keep();
    });
  });
  document.addEventListener('focusin', remember);

  return {
    start() {
      changes.observe(document.body, { subtree: true, childList: true, attributes: true });
      keep();
    },
    stop: () => changes.disconnect(),
  };
}
