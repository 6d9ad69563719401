export type Box = Pick<DOMRect, 'left' | 'right' | 'top' | 'bottom'>;
export type Direction = 'left' | 'right' | 'up' | 'down';

interface Span {
  from: number;
  to: number;
}

const SIDEWAYS_COST = 2;
const ROUNDING_PX = 1;

/** Where a box lies along the direction of travel, and across it. */
function spansOf({ left, right, top, bottom }: Box, direction: Direction): { along: Span; across: Span } {
  const [x, y] = [
    { from: left, to: right },
    { from: top, to: bottom },
  ];
  const reversed = ({ from, to }: Span): Span => ({ from: -to, to: -from });
  return {
    left: { along: reversed(x), across: y },
    right: { along: x, across: y },
    up: { along: reversed(y), across: x },
    down: { along: y, across: x },
  }[direction];
}

/**
 * The box that an arrow leads to: the nearest one in line, else the nearest one off to a side. Of several that
 * are as near, the first wins.
 */
export function nextInDirection<Candidate extends { box: Box }>(
  origin: Box,
  direction: Direction,
  candidates: readonly Candidate[],
): Candidate | undefined {
  const start = spansOf(origin, direction);
  const ahead = candidates
    .map((candidate) => {
      const { along, across } = spansOf(candidate.box, direction);
      const aside = Math.max(across.from - start.across.to, start.across.from - across.to);
      const gap = along.from - start.along.to;
      return {
        candidate,
        gap,
        isInLine: aside < 0,
        cost: Math.round(gap + SIDEWAYS_COST * Math.max(0, aside)),
      };
    })
    .filter(({ gap }) => gap >= -ROUNDING_PX)
    .sort((a, b) => a.cost - b.cost);
  return (ahead.find(({ isInLine }) => isInLine) ?? ahead.at(0))?.candidate;
}

export function distanceBetween(a: Box, b: Box): number {
  return Math.hypot(a.left + a.right - b.left - b.right, a.top + a.bottom - b.top - b.bottom) / 2;
}
