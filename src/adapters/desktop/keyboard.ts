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

export function createKeyboard(): Keyboard {
  onKeyDown(pressWithSpace);
  return {
    bind: (actions) =>
      onKeyDown((event) => {
        // A browser's autofill sends a key event that has no key.
        const action = actions[event.key?.toLowerCase()];
        if (!action || isSpokenFor(event)) return;
        event.preventDefault();
        if (!event.repeat) action();
      }),
  };
}
