import { createFocusKeeper, focusOn, focusedControl, focusScope } from './focusKeeper';
import { nextInDirection, type Direction } from './focusGeometry';
import { controlsIn, isChord, isTextField, onKeyDown } from './page';

const DIRECTIONS: Record<string, Direction> = {
  ArrowLeft: 'left',
  ArrowRight: 'right',
  ArrowUp: 'up',
  ArrowDown: 'down',
};
const SCROLL_STEP_SHARE = 0.6;

const isVertical = (direction: Direction): boolean => direction === 'up' || direction === 'down';

/** A slider uses Left and Right itself, and so does a caret until it reaches the end of its text. */
function usesArrow(control: HTMLElement, direction: Direction): boolean {
  if (!isTextField(control)) return control.role === 'slider' && !isVertical(direction);
  if (isVertical(direction) && control instanceof HTMLInputElement) return false;
  const edge = direction === 'left' || direction === 'up' ? 0 : control.value.length;
  return control.selectionStart !== edge || control.selectionEnd !== edge;
}

const isScroller = (element: Element): boolean =>
  element.scrollHeight > element.clientHeight + 1 && /auto|scroll/.test(getComputedStyle(element).overflowY);

function scrollerAround({ parentElement: parent }: Element): Element | undefined {
  if (!parent) return undefined;
  return isScroller(parent) ? parent : scrollerAround(parent);
}

/** Whether it had any further to go. */
function scrollOn(scroller: Element, direction: Direction): boolean {
  const before = scroller.scrollTop;
  scroller.scrollTop += (direction === 'up' ? -1 : 1) * scroller.clientHeight * SCROLL_STEP_SHARE;
  return scroller.scrollTop !== before;
}

/** How far a control is scrolled out of view. */
function hiddenBy(control: Element): number {
  const frame = scrollerAround(control)?.getBoundingClientRect();
  const { top, bottom } = control.getBoundingClientRect();
  return frame ? Math.max(0, top - frame.bottom, frame.top - bottom) : 0;
}

function nextAmong(controls: HTMLElement[], from: Element, direction: Direction): HTMLElement | undefined {
  const candidates = controls.map((control) => ({ control, box: control.getBoundingClientRect() }));
  return nextInDirection(from.getBoundingClientRect(), direction, candidates)?.control;
}

/** Walks a scrolling page a step at a time, so that text between and beyond its controls can be read. */
function moveWithin(scroller: Element, from: HTMLElement, direction: Direction): boolean {
  const next = nextAmong(controlsIn(scroller), from, direction);
  const isNear = next && hiddenBy(next) < scroller.clientHeight * SCROLL_STEP_SHARE;
  if (!isNear && scrollOn(scroller, direction)) return true;
  if (next) focusOn(next);
  return next !== undefined;
}

/** For a page or sheet that is all text. */
function scrollText(direction: Direction): boolean {
  return [...focusScope().querySelectorAll('div')].some(
    (element) => isScroller(element) && controlsIn(element).length === 0 && scrollOn(element, direction),
  );
}

function move(from: HTMLElement, direction: Direction): void {
  const scroller = scrollerAround(from);
  if (isVertical(direction) && scroller && moveWithin(scroller, from, direction)) return;
  const reachable = controlsIn(focusScope()).filter(
    (each) => scroller?.contains(each) || hiddenBy(each) === 0,
  );
  const next = nextAmong(reachable, from, direction);
  if (next) focusOn(next);
  else if (isVertical(direction)) scrollText(direction);
}

/** Does for a browser what Android does for a remote: the arrows move the focus. */
export function startArrowNavigation(): void {
  const keeper = createFocusKeeper();
  window.addEventListener('pointerdown', keeper.stop, true);
  onKeyDown((event) => {
    const direction = DIRECTIONS[event.key];
    if (!direction || isChord(event) || event.shiftKey || event.isComposing) return;
    const from = focusedControl();
    if (from && usesArrow(from, direction)) return;
    event.preventDefault();
    keeper.start();
    if (from) move(from, direction);
  });
}
