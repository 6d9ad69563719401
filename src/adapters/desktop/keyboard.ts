import type { Keyboard } from '../../ports/desktop';
import { isChord, isControl, isTextField, onKeyDown, openOverlay } from './page';

// react-native-web lets Space press only what has the role of a button.
const DEAF_TO_SPACE = '[role="switch"], [role="radio"], [role="checkbox"], [role="tab"]';

function pressWithSpace(event: KeyboardEvent): void {
  if (event.key !== ' ' || !isControl(event.target) || !event.target.matches(DEAF_TO_SPACE)) return;
  event.preventDefault();
  if (!event.repeat) event.target.click();
}

function isSpokenFor(event: KeyboardEvent): boolean {
  if (isChord(event) || isTextField(event.target) || openOverlay()) return true;
  return event.key === ' ' && isControl(event.target);
}

/** A dialog closes when Escape is released, even one that the same press has just opened. */
function swallowRelease(): void {
  const swallow = (event: KeyboardEvent): unknown => event.key === 'Escape' && event.stopPropagation();
  window.addEventListener('keyup', swallow, { capture: true, once: true });
}

export function createKeyboard(): Keyboard {
  onKeyDown(pressWithSpace);
  return {
    bind: (actions) =>
      onKeyDown((event) => {
        // A browser's autofill sends a key event that has no key.
        const action = actions[event.key?.toLowerCase()];
        if (!action || isSpokenFor(event)) return;
        event.preventDefault();
        if (event.repeat) return;
        if (event.key === 'Escape') swallowRelease();
        action();
      }),
  };
}
