import { RADIANS } from '../geo';
import { clipToView, seenBetween, type Lens, type ScreenPoint, type Seen } from './lens';
import { metresPerUnitAt } from './mercator';

// A road lies flat, so it looks thinner where it runs across the view.
const FORESHORTENING = 0.55;
const MIN_HALF_WIDTH_PX = 0.9;
const TILTED_GRID_REACH = 5;
const MAX_GRID_LINES = 40;
const CHEVRON_PX = 2.6;

const at = (x: number, y: number): string => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

export function linePath(points: readonly ScreenPoint[]): string {
  return `M${points.map(({ x, y }) => at(x, y)).join(' ')}`;
}

/** The outline of a road that narrows with distance. */
export function ribbonPath(points: readonly ScreenPoint[], widthPx: number): string {
  const left: string[] = [];
  const right: string[] = [];
  for (let index = 1; index < points.length; index++) {
    const across = points[index].x - points[index - 1].x;
    const down = (points[index].y - points[index - 1].y) / FORESHORTENING;
    const length = Math.hypot(across, down);
    for (let end = index - 1; length > 0 && end <= index; end++) {
      const { x, y, scale } = points[end];
      const reach = Math.max(MIN_HALF_WIDTH_PX, (widthPx / 2) * scale) / length;
      left.push(at(x + down * reach, y - across * reach * FORESHORTENING));
      right.push(at(x - down * reach, y + across * reach * FORESHORTENING));
    }
  }
  return left.length === 0 ? '' : `M${left.join(' ')} ${right.reverse().join(' ')}Z`;
}

export function footOf({ see, project, camera }: Lens, { x, y, z }: Seen): ScreenPoint {
  return project(see(x, y, Math.min(z, camera.floorM)));
}

/** The wall from a road down to the grid. Each sweep across the view winds alike, so overlaps leave no hole. */
export function wallPath(tops: readonly ScreenPoint[], feet: readonly ScreenPoint[]): string {
  let path = '';
  let start = 0;
  for (let end = 1; end < tops.length; end++) {
    const goesRight = tops[end].x >= tops[end - 1].x;
    if (end + 1 < tops.length && tops[end + 1].x >= tops[end].x === goesRight) continue;
    const outline = [...tops.slice(start, end + 1), ...feet.slice(start, end + 1).reverse()];
    path += `${linePath(goesRight ? outline : outline.reverse())}Z`;
    start = end;
  }
  return path;
}

function marksEvery(
  stepM: number,
  lens: Lens,
  points: readonly Seen[],
  draw: (mark: Seen, from: Seen, to: Seen) => string,
): string {
  let path = '';
  let markM = (Math.floor(points[0].along / stepM) + 1) * stepM;
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    for (; markM <= to.along; markM += stepM) {
      path += draw(seenBetween(lens, from, to, (markM - from.along) / (to.along - from.along)), from, to);
    }
  }
  return path;
}

/** Posts at fixed distances under a road show its height, and its speed as they pass. */
export function postsPath(lens: Lens, points: readonly Seen[], stepM: number): string {
  return marksEvery(stepM, lens, points, (mark) => linePath([lens.project(mark), footOf(lens, mark)]));
}

/** Arrowheads on a line, pointing the way it is ridden. */
export function chevronsPath(lens: Lens, points: readonly Seen[], stepM: number): string {
  return marksEvery(stepM, lens, points, (mark, from, to) => {
    const { x, y } = lens.project(mark);
    const angle = Math.atan2(from.up - to.up, to.right - from.right);
    const [dx, dy] = [CHEVRON_PX * Math.cos(angle), CHEVRON_PX * Math.sin(angle)];
    return `M${at(x - dx - dy, y - dy + dx)} ${at(x, y)} ${at(x - dx + dy, y - dy - dx)}`;
  });
}

/** Squares of `sideM`, counted from a fixed corner so that they stay put as the camera moves. */
export function gridPath(lens: Lens, sideM: number, corner: { x: number; y: number }): string {
  const { focus, unitsPerPx, floorM, pitchDeg, headingDeg } = lens.camera;
  const side = sideM / metresPerUnitAt(corner.y);
  const reachPx = pitchDeg > 0 ? TILTED_GRID_REACH * lens.height : Math.max(lens.width, lens.height) / 2;
  const count = Math.min(MAX_GRID_LINES, Math.ceil((reachPx * unitsPerPx) / side) + 1);
  const reach = count * side;
  const ahead = pitchDeg > 0 ? 0.6 * reach : 0;
  const snap = (value: number, origin: number): number => origin + Math.round((value - origin) / side) * side;
  const x = snap(focus.x + ahead * Math.sin(headingDeg * RADIANS), corner.x);
  const y = snap(focus.y + ahead * Math.cos(headingDeg * RADIANS), corner.y);
  const rule = (fromX: number, fromY: number, toX: number, toY: number): string => {
    const ends = clipToView(lens, lens.see(fromX, fromY, floorM), lens.see(toX, toY, floorM));
    return ends ? linePath(ends.map(lens.project)) : '';
  };
  let path = '';
  for (let line = -count; line <= count; line++) {
    const offset = line * side;
    path += rule(x + offset, y - reach, x + offset, y + reach);
    path += rule(x - reach, y + offset, x + reach, y + offset);
  }
  return path;
}
