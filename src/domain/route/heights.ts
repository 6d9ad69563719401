import type { HeightLine } from './relief';

const MIN_CLIFF_M = 30;

/** Some apps write 0 for a height that they lack. A real sea level is never reached by a cliff. */
function forgetDropouts({ length, elevationM, distanceM, trackBreak }: HeightLine): void {
  const isCliffBefore = (index: number): boolean =>
    trackBreak[index] === 0 &&
    Math.abs(elevationM[index] - elevationM[index - 1]) >
      Math.max(MIN_CLIFF_M, distanceM[index] - distanceM[index - 1]);
  for (let from = elevationM.indexOf(0); from >= 0;) {
    let to = from;
    while (to < length && elevationM[to] === 0) to++;
    if (isCliffBefore(from) || isCliffBefore(to)) elevationM.fill(NaN, from, to);
    from = elevationM.indexOf(0, to);
  }
}

/** Bridges missing heights along the distance, and holds the nearest one at each end. False if none is known. */
export function mendHeights(line: HeightLine): boolean {
  const { length, elevationM, distanceM } = line;
  forgetDropouts(line);
  let known = -1;
  for (let index = 0; index < length; index++) {
    if (Number.isNaN(elevationM[index])) continue;
    if (known < 0) elevationM.fill(elevationM[index], 0, index);
    for (let gap = known + 1; known >= 0 && gap < index; gap++) {
      const share = (distanceM[gap] - distanceM[known]) / (distanceM[index] - distanceM[known]) || 0;
      elevationM[gap] = elevationM[known] + (elevationM[index] - elevationM[known]) * share;
    }
    known = index;
  }
  elevationM.fill(known < 0 ? 0 : elevationM[known], known + 1);
  // Planners without a terrain model write 0 throughout.
  return elevationM.some((height) => height !== 0);
}
