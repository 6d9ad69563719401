import { nextInDirection } from './focusGeometry';

const at = (name, left, top, width, height = 48) => ({
  name,
  box: { left, top, right: left + width, bottom: top + height },
});

const FORM = [
  at('tab', 0, 0, 180),
  at('metric', 300, 100, 200),
  at('imperial', 500, 100, 200),
  at('field', 300, 160, 400),
  at('link', 300, 220, 60),
  at('continue', 300, 280, 400),
  at('help', 900, 500, 48),
];

test.each([
  ['metric', 'right', 'imperial'],
  ['imperial', 'down', 'field'],
  ['field', 'up', 'metric'],
  ['field', 'down', 'link'],
  ['continue', 'up', 'link'],
  ['continue', 'down', 'help'],
  ['field', 'left', 'tab'],
  ['tab', 'up', undefined],
  ['help', 'right', undefined],
])('from %s, %s leads to %s', (from, direction, expected) => {
  const { box } = FORM.find(({ name }) => name === from);
  expect(nextInDirection(box, direction, FORM)?.name).toBe(expected);
});
