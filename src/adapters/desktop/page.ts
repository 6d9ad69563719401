const CONTROLS =
  'button, a[href], input, textarea, [role][tabindex="0"]:not([role="none"], [role="presentation"])';

export const isTextField = (target: unknown): target is HTMLInputElement | HTMLTextAreaElement =>
  target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;

export const isControl = (element: unknown): element is HTMLElement =>
  element instanceof HTMLElement &&
  element.matches(CONTROLS) &&
  !element.closest(':disabled, [aria-disabled="true"], [aria-hidden="true"], [inert]') &&
  element.getClientRects().length > 0;

/** The sheet or dialog on top. */
export const openOverlay = (): Element | undefined => [...document.querySelectorAll('[aria-modal]')].at(-1);

export const controlsIn = (scope: Element): HTMLElement[] =>
  [...scope.querySelectorAll(CONTROLS)].filter(isControl);

/** Hears keys before the page does, because react-native-web's fields and buttons stop them. */
export function onKeyDown(listener: (event: KeyboardEvent) => void): () => void {
  window.addEventListener('keydown', listener, true);
  return () => window.removeEventListener('keydown', listener, true);
}

export const isChord = (event: KeyboardEvent): boolean => event.ctrlKey || event.metaKey || event.altKey;
